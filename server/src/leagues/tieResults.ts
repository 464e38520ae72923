import { organises, type Viewer } from '@squash/core/leagues/league';
import { objectionTo } from '@squash/core/leagues/permissions';
import { decideTie, otherSide, type TieSide } from '@squash/core/leagues/tally';
import type { RubberDetail, RubberEntry, TieDetail } from '@squash/core/leagues/tie';
import { pairRubber, topOfRoster } from '@squash/core/leagues/tieSheet';
import { isSameResult } from '@squash/core/matches/result';
import { gamesText } from '@squash/core/scoring/resultText';
import {
  confirmFixtureResult,
  enterFixtureResult,
  removeFixtureResult,
} from '../matches/fixtureResults';
import { possibleResult } from '../matches/lifecycle';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import { changeTie, refuseOn, rubberOf, saveTie, tieOfRubber, type OpenTie } from './openTie';
import { noteOnRubber, rubberRef } from './rubberFixtures';
import { settleTie } from './settleTie';

async function changeRubber(
  context: Context,
  id: string,
  change: (context: Context, tie: OpenTie, rubber: RubberDetail) => Promise<void>,
): Promise<TieDetail> {
  const tieId = found(await tieOfRubber(context, id), 'Rubber');
  return changeTie(context, tieId, (context, tie) => change(context, tie, rubberOf(tie, id)));
}

export function enterRubberResult(
  context: Context,
  user: Viewer,
  id: string,
  entry: RubberEntry,
): Promise<TieDetail> {
  return changeRubber(context, id, async (context, { sheet, now }, rubber) => {
    const result = possibleResult(entry.result, sheet.league.bestOf);
    const { state, playerAId, playerBId, result: held } = pairRubber(sheet, rubber, now);
    const { players, replaces } = entry;
    const samePlayers = !players || (players.A === playerAId && players.B === playerBId);
    const repeat = samePlayers && held !== null && isSameResult(held, result);
    // A late copy of what was entered anyway is no correction, even after the tie is finalised.
    refuseOn(objectionTo.enterResults(repeat ? { ...sheet, finalised: false } : sheet, user));
    if (repeat) return;
    if (state === 'unpaired')
      throw new Refusal(409, 'Results can be entered once both line-ups are set or the tie starts');
    if (state === 'forfeited' || !samePlayers)
      throw new Refusal(409, 'The line-ups no longer put these two players in this rubber');
    if (held && replaces && !replaces.some((known) => isSameResult(known, held)))
      throw new Refusal(409, `Someone entered a different result first: ${gamesText(held, 'A')}`);
    await enterFixtureResult(context, rubberRef(rubber.id), { result, by: user });
  });
}

/** Also forgets a console match that was started by mistake. */
export async function wipeRubber(context: Context, id: string): Promise<void> {
  await removeFixtureResult(context, rubberRef(id));
  await noteOnRubber(context, id, { matchId: null, result: null });
}

export function clearRubberResult(context: Context, user: Viewer, id: string): Promise<TieDetail> {
  return changeRubber(context, id, async (context, { sheet }, rubber) => {
    refuseOn(objectionTo.enterResults(sheet, user));
    await wipeRubber(context, rubber.id);
  });
}

export function finaliseTie(context: Context, user: Viewer, id: string): Promise<TieDetail> {
  return changeTie(context, id, async (context, tie) => {
    const { sheet, now } = tie;
    refuseOn(objectionTo.finalise(sheet, user, now));
    if (sheet.finalised) return;
    await saveTie(context, tie, { finalisedAt: new Date(now) });
    for (const rubber of sheet.rubbers) await confirmFixtureResult(context, rubberRef(rubber.id));
    await settleTie(context, id);
  });
}

/** An empty line-up forfeits every rubber, so nobody's history gains a match that was never played. */
export function concedeTie(
  context: Context,
  user: Viewer,
  id: string,
  side: TieSide,
): Promise<TieDetail> {
  return changeTie(context, id, async (context, tie) => {
    refuseOn(objectionTo.concede(tie.sheet, user, side));
    const winner = otherSide(side);
    await saveTie(context, tie, {
      [`${side}LineUp`]: [],
      [`${winner}LineUp`]: tie.sheet[winner].lineUp ?? topOfRoster(tie.sheet, winner),
      finalisedAt: new Date(tie.now),
    });
    await settleTie(context, id);
  });
}

export function awardTie(
  context: Context,
  user: Viewer,
  id: string,
  awardedTo: TieSide,
): Promise<TieDetail> {
  return changeTie(context, id, async (context, tie) => {
    const { league, row } = tie;
    if (!organises(league, user))
      throw new Refusal(403, 'Only the organiser can decide a level tie');
    if (!row.finalisedAt || decideTie(row.stage, row.tally, awardedTo)?.by !== 'organiser')
      throw new Refusal(
        409,
        'Only a finalised knockout tie that is level on points can be awarded',
      );
    await saveTie(context, tie, { awardedTo });
    await settleTie(context, id);
  });
}
