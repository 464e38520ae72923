import type { FixtureRef } from '@squash/core/matches/match';
import type { MatchFormat } from '@squash/core/scoring/format';
import { navigationRef } from '../../navigation/navigate';
import { resumeOrStartMatch } from '../../services/scoring/actions';
import type { MatchSetUp } from '../../services/scoring/phoneMatch';

export interface ConsoleRequest {
  players: MatchSetUp['players'];
  format: MatchFormat;
  /** Such as "Girls U15 quarter-final". */
  label: string;
  /** Locks the players, and resumes this phone's unfinished match for it. */
  fixture?: FixtureRef;
}

/** The way into the console from a draw match, a rubber or a challenge. It works offline. */
export async function openConsole({ fixture, ...setUp }: ConsoleRequest): Promise<void> {
  const id = await resumeOrStartMatch({ ...setUp, firstServer: 'A', fixture: fixture ?? null });
  navigationRef.navigate('MarkedMatch', { id });
}
