import type { PlayerNames } from './format';
import type { MatchState } from './replay';
import { gamesText, resultHeadline } from './resultText';
import { matchFigures } from './statistics';

export const ralliesText = (count: number): string =>
  `${count} ${count === 1 ? 'rally' : 'rallies'}`;

/** A result to paste into a message. */
export function shareText(state: MatchState, names: PlayerNames, label: string | null): string {
  const { rallies, durationMs } = matchFigures(state);
  const minutes = Math.max(1, Math.round(durationMs / 60_000));
  return [
    label,
    resultHeadline(state, names),
    gamesText(state),
    rallies > 0 && `${ralliesText(rallies)} in ${minutes} min`,
  ]
    .filter(Boolean)
    .join('\n');
}
