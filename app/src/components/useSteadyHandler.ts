import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function that always calls the latest `handler`, so that a memoised part can stay as it is. */
export function useSteadyHandler<Args extends unknown[]>(
  handler: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
