import { useEffect } from 'react';
import { CONSOLE_KEYS } from './consoleKeys';
import type { OnMark } from './useMarker';

export function useConsoleKeys(onMark: OnMark, enabled: boolean): void {
  useEffect(() => {
    if (!enabled) return undefined;
    const press = (event: KeyboardEvent): void => {
      const mark = CONSOLE_KEYS[event.key.toLowerCase()];
      if (!mark || event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      onMark(mark);
    };
    window.addEventListener('keydown', press);
    return () => window.removeEventListener('keydown', press);
  }, [onMark, enabled]);
}
