import { eq } from 'drizzle-orm';
import type { Viewer } from '@squash/core/leagues/league';
import { objectionTo } from '@squash/core/leagues/permissions';
import { otherSide, type TieSide } from '@squash/core/leagues/tally';
import type { TieDetail, TieSchedule } from '@squash/core/leagues/tie';
import { eligiblePlayers, lineUpProblem, pairRubber } from '@squash/core/leagues/tieSheet';
import { raiseAlerts } from '../alerts/alerts';
import { enterFixtureResult } from '../matches/fixtureResults';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import { clubs } from '../venues/tables';
import { leagueAlerts, playersOfTie, timeInLeague } from './leagueAlerts';
import { requireNameable } from './leagueSetUp';
import { changeTie, refuseOn, saveTie, type OpenTie } from './openTie';
import { opponentsText, tieLink } from './presentation';
import { rubberRef } from './rubberFixtures';
import { venueColumns } from './season';
import { settleTie } from './settleTie';
import { wipeRubber } from './tieResults';

export function scheduleTie(
  context: Context,
  user: Viewer,
  id: string,
  schedule: TieSchedule,
): Promise<TieDetail> {
  return changeTie(context, id, async (context, tie) => {
    const { league, row, sheet } = tie;
    refuseOn(objectionTo.schedule(sheet, user));
    const { venueId } = schedule;
    const scheduledAt = schedule.scheduledAt ? new Date(schedule.scheduledAt) : null;
    if (scheduledAt?.getTime() === row.scheduledAt?.getTime() && venueId === row.venueId) return;
    const venue =
      venueId &&
      found(
        (await context.db.select(venueColumns).from(clubs).where(eq(clubs.id, venueId)))[0],
        'Venue',
      );
    await saveTie(context, tie, { scheduledAt, venueId });
    const when = scheduledAt ? `is on ${timeInLeague(league, scheduledAt)}` : 'has no date for now';
    await raiseAlerts(
      context,
      leagueAlerts(league, {
        to: [...playersOfTie(tie, row), ...row.refereeIds],
        except: user.id,
        text: `${opponentsText(tie, row)} ${when}${venue ? `, at ${venue.name}` : ''}.`,
        link: tieLink(row),
      }),
    );
  });
}

export function nameReferees(
  context: Context,
  user: Viewer,
  id: string,
  named: string[],
): Promise<TieDetail> {
  return changeTie(context, id, async (context, tie) => {
    const { league, row, sheet } = tie;
    refuseOn(objectionTo.nameReferees(sheet, user));
    const refereeIds = [...new Set(named)];
    const added = refereeIds.filter((refereeId) => !row.refereeIds.includes(refereeId));
    await requireNameable(context, user, added);
    await saveTie(context, tie, { refereeIds });
    await raiseAlerts(
      context,
      leagueAlerts(league, {
        to: added,
        except: user.id,
        text: `you are named as a referee for ${opponentsText(tie, row)}.`,
        link: tieLink(row),
        key: `tie-referee:${row.id}`,
      }),
    );
  });
}

export interface LineUp {
  side: TieSide;
  playerIds: string[];
}

async function saveLineUp(
  context: Context,
  tie: OpenTie,
  { side, playerIds }: LineUp,
): Promise<void> {
  const { sheet, league } = tie;
  const problem = lineUpProblem(playerIds, eligiblePlayers(sheet[side]), league.rubbersPerTie);
  if (problem) throw new Refusal(400, problem);
  if (playerIds.some((id) => sheet[otherSide(side)].lineUp?.includes(id)))
    throw new Refusal(400, 'A player cannot play for both teams in one tie');
  await saveTie(context, tie, { [`${side}LineUp`]: playerIds });
}

export function submitLineUp(
  context: Context,
  user: Viewer,
  id: string,
  lineUp: LineUp,
): Promise<TieDetail> {
  return changeTie(context, id, async (context, tie) => {
    const { league, row, sheet, now } = tie;
    refuseOn(objectionTo.setLineUp(sheet, user, lineUp.side, now));
    await saveLineUp(context, tie, lineUp);
    const [was, is] = [sheet[lineUp.side].lineUp ?? [], lineUp.playerIds];
    const moved = [...new Set([...was, ...is])].filter(
      (player) => was.indexOf(player) !== is.indexOf(player),
    );
    await raiseAlerts(
      context,
      moved.flatMap((player) => {
        const part = is.includes(player)
          ? `play rubber ${is.indexOf(player) + 1}`
          : 'no longer play';
        const text = `you ${part} in ${opponentsText(tie, row)}.`;
        return leagueAlerts(league, { to: [player], except: user.id, text, link: tieLink(row) });
      }),
    );
  });
}

/** Each rubber keeps its scores, which pass to the players who are now named for it. */
export function correctLineUp(
  context: Context,
  user: Viewer,
  id: string,
  lineUp: LineUp,
): Promise<TieDetail> {
  return changeTie(context, id, async (context, tie) => {
    const { sheet, now } = tie;
    refuseOn(objectionTo.correctLineUp(sheet, user, now));
    await saveLineUp(context, tie, lineUp);
    const corrected = {
      ...sheet,
      [lineUp.side]: { ...sheet[lineUp.side], lineUp: lineUp.playerIds },
    };
    for (const rubber of sheet.rubbers.filter(({ matchId }) => matchId)) {
      const { state, result } = pairRubber(corrected, rubber, now);
      if (state === 'forfeited') await wipeRubber(context, rubber.id);
      else if (result)
        await enterFixtureResult(context, rubberRef(rubber.id), { result, by: user });
    }
    await settleTie(context, id);
  });
}
