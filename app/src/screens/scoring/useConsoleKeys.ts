import type { OnMark } from './useMarker';

/** Keys are for the browser. */
export const useConsoleKeys: (onMark: OnMark, enabled: boolean) => void = () => undefined;
