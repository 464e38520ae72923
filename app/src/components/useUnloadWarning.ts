/** Only a browser can ask before its page closes. */
export const useUnloadWarning: (unsaved: boolean) => void = () => undefined;
