import { startTransition, useEffect, useState } from 'react';

/** Time for a slow phone to finish a frame, and too short for anyone to see as a wait. */
const PAINT_MS = 50;

/** Runs `work` once the next frame is on screen. Returns a function that calls it off. */
export function afterPaint(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work, PAINT_MS)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** `value`, once its change is on screen. `useDeferredValue` would start while the frame is being drawn. */
export function useTrailing<Value>(value: Value): Value {
  const [trailing, setTrailing] = useState(() => value);
  useEffect(() => {
    if (trailing === value) return undefined;
    return afterPaint(() => startTransition(() => setTrailing(() => value)));
  }, [trailing, value]);
  return trailing;
}
