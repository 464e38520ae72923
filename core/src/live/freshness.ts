export const STALE_AFTER_MS = 5 * 60_000;
export const SCORES_DELAYED = 'Live scores delayed';

export interface LiveSignal {
  status: string;
  /** When the server last heard this match's score. */
  scoreAt: string | null;
}

/**
 * Judged match by match, so one silent court says nothing of the others. A phone that hears nothing
 * keeps an ageing `scoreAt`, so this covers a lost connection too. `now` is the server's time.
 */
export const scoresDelayed = ({ status, scoreAt }: LiveSignal, now: number): boolean =>
  status === 'live' && scoreAt !== null && now - Date.parse(scoreAt) > STALE_AFTER_MS;
