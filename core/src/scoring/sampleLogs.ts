import type { Outcome, RallyEvent } from './events';
import { DEFAULT_FORMAT, type MatchFormat, type PlayerKey } from './format';
import { replayMatch, type MatchState } from './replay';

/** An outcome, or a choice of server and box. */
export type Tap = Outcome | Pick<RallyEvent, 'server' | 'side'>;

const FIRST_SERVE = Date.UTC(2027, 0, 9, 10);
const RALLY_MS = 20_000;

/** Numbers taps into a log, for tests and benchmarks. */
export const logOf = (taps: readonly Tap[]): RallyEvent[] =>
  taps.map((tap, index) => ({
    seq: index + 1,
    at: new Date(FIRST_SERVE + index * RALLY_MS).toISOString(),
    ...(typeof tap === 'string' ? { outcome: tap } : { outcome: 'serve', ...tap }),
  }));

/** Points that lead from love-all to `a`–`b`: level for as long as they can be, then the leader's. */
export function pointsTo(a: number, b: number): Outcome[] {
  const level = Array.from({ length: Math.min(a, b) }, (): Outcome[] => ['pointA', 'pointB']);
  const lead = Array<Outcome>(Math.abs(a - b)).fill(a > b ? 'pointA' : 'pointB');
  return [...level.flat(), ...lead];
}

export const stateAfter = (
  taps: readonly Tap[],
  format: Partial<MatchFormat> = {},
  firstServer: PlayerKey = 'A',
): MatchState =>
  replayMatch({ format: { ...DEFAULT_FORMAT, ...format }, firstServer }, logOf(taps));
