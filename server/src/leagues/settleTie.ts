import { isDeepStrictEqual } from 'node:util';
import { decideTie, type TieSide, type TieTally } from '@squash/core/leagues/tally';
import { hasBegun, lineUpAt, openRubbers, sheetTally } from '@squash/core/leagues/tieSheet';
import { scoreText } from '@squash/core/scoring/game';
import { raiseAlerts, type NewAlert } from '../alerts/alerts';
import type { Context } from '../platform/context';
import { followResults } from './knockoutTies';
import { leagueAlerts, playersOfTie } from './leagueAlerts';
import { loadTie, saveTie, type OpenTie } from './openTie';
import { opponentsText, tieLink } from './presentation';
import { tellViewers } from './season';

function resultNews(tie: OpenTie, tally: TieTally, winner: TieSide | null): NewAlert[] {
  const { league, row, sheet } = tie;
  const level = !winner && row.stage !== 'group';
  const outcome = winner
    ? `${sheet[winner].name} won`
    : level
      ? 'The organiser decides it'
      : 'A draw';
  return leagueAlerts(league, {
    to: [...playersOfTie(tie, row), ...(level ? [league.organiserId] : [])],
    text: `${opponentsText(tie, row)} finished ${scoreText(tally.rubbers)}. ${outcome}.`,
    link: tieLink(row),
    key: `tie-result:${row.id}:${scoreText(tally.rubbers)}:${winner}`,
  });
}

/**
 * Works out all that follows from a tie's rubbers, after any change to them, under the league's
 * lock. A finalised tie that has lost a result is reopened.
 */
export async function settleTie(context: Context, id: string): Promise<void> {
  const tie = await loadTie(context, id);
  const { row, sheet, now } = tie;
  const finalised = sheet.finalised && openRubbers(sheet, now).length === 0;
  const begun = hasBegun({ ...sheet, finalised });
  const tally = sheetTally(sheet, now);
  const awardedTo = finalised && isDeepStrictEqual(tally, row.tally) ? row.awardedTo : null;
  const winner = (finalised && decideTie(row.stage, tally, awardedTo)?.winner) || null;
  await saveTie(context, tie, {
    begun,
    tally,
    winner,
    awardedTo,
    ...(!finalised && { finalisedAt: null }),
    // Written down now, so that a later change of roster cannot alter who played.
    ...(begun && {
      homeLineUp: lineUpAt(sheet, 'home', now),
      awayLineUp: lineUpAt(sheet, 'away', now),
    }),
  });
  if (finalised) await raiseAlerts(context, resultNews(tie, tally, winner));
  if (sheet.finalised || (row.begun && !begun)) await followResults(context, row.leagueId);
  tellViewers(context, row.leagueId);
}
