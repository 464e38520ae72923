import { useEffect, useState } from 'react';

/** The time, read afresh each second. Nothing is counted, so time in the background is not lost. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const ticks = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(ticks);
  }, []);
  return now;
}
