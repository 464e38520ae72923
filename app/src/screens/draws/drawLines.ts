import type { DrawMatch, DrawPlayer } from '@squash/core/draws/drawMatch';
import { courtText, namesOf, outcomeText, playerOn, whenText } from '@squash/core/draws/wording';
import type { PlayerKey } from '@squash/core/scoring/format';
import { countGamesWon, scoreOf } from '@squash/core/scoring/game';
import type { BracketCell, BracketLine } from '../../components/BracketBox';

export function lineOf(match: DrawMatch, side: PlayerKey): BracketLine {
  const player = playerOn(match, side);
  const counted = match.status === 'live' || match.ending === 'played';
  return {
    name: namesOf(match)[side],
    vacant: !player,
    seed: player?.seed,
    score: counted ? scoreOf(countGamesWon(match.games), side) : null,
    won: match.winner === side,
  };
}

function noteOn(match: DrawMatch): string {
  if (match.ending === 'bye') return '';
  const place = [whenText(match), match.court && courtText(match.court)]
    .filter(Boolean)
    .join(' · ');
  return outcomeText(match) || place;
}

export const cellOf = (match: DrawMatch, ownEntryIds: readonly (string | null)[]): BracketCell => ({
  id: match.id,
  round: match.roundNumber,
  slot: match.slot,
  lines: [lineOf(match, 'A'), lineOf(match, 'B')],
  note: noteOn(match),
  highlighted: ownEntryIds.includes(match.playerAId) || ownEntryIds.includes(match.playerBId),
});

/** The federation's page for its players, and a local player's profile. */
export function playerPath({ federationPlayerId, userId }: DrawPlayer): string | null {
  if (federationPlayerId) return `/federation/players/${federationPlayerId}`;
  return userId && `/players/${userId}`;
}
