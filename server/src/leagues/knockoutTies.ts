import { randomUUID } from 'node:crypto';
import { eq, inArray } from 'drizzle-orm';
import { entrantOf } from '@squash/core/draws/bracket';
import { drawKnockouts, type KnockoutLines } from '@squash/core/leagues/knockouts';
import { KNOCKOUT_NAMES, KNOCKOUTS, type Knockout } from '@squash/core/leagues/league';
import { raiseAlerts, type NewAlert } from '../alerts/alerts';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { addTies, type NewTie } from './fixtureList';
import { everyPlayer, leagueAlerts, playersOfTie } from './leagueAlerts';
import { leagueLink, opponentsText, tieLink, tieTitle } from './presentation';
import { bracketOf, groupTables, isDecided, loadSeason, teamOf, type Season } from './season';
import { leagues, ties, type TeamRow } from './tables';

/** Cup and Plate are redrawn together or not at all, or a team could end up in both. */
function currentLines(season: Season): KnockoutLines | null {
  const redraw = season.ties.every((tie) => (tie.stage === 'group' ? isDecided(tie) : !tie.begun));
  return redraw ? drawKnockouts(groupTables(season)) : season.league.knockoutLines;
}

const dueTies = (season: Season): NewTie[] =>
  KNOCKOUTS.flatMap((stage) =>
    bracketOf(season, stage).flatMap(({ round, slot, a, b }) => {
      const [homeTeamId, awayTeamId] = [entrantOf(a), entrantOf(b)];
      return homeTeamId && awayTeamId
        ? [{ id: randomUUID(), stage, round, slot, homeTeamId, awayTeamId }]
        : [];
    }),
  );

const missingFrom =
  (others: NewTie[]) =>
  (tie: NewTie): boolean =>
    !others.some((other) =>
      (['stage', 'round', 'slot', 'homeTeamId', 'awayTeamId'] as const).every(
        (key) => other[key] === tie[key],
      ),
    );

export function championOf(season: Season, knockout: Knockout): TeamRow | null {
  const final = bracketOf(season, knockout).at(-1);
  const id = final && entrantOf(final.through);
  return id ? teamOf(season, id) : null;
}

function knockoutNews(season: Season, added: NewTie[], dropped: NewTie[]): NewAlert[] {
  const { league } = season;
  const about = (tie: NewTie, text: string, link: string): NewAlert[] =>
    leagueAlerts(league, { to: playersOfTie(season, tie), text, link });
  return [
    ...dropped.flatMap((tie) =>
      about(
        tie,
        `${opponentsText(season, tie)} is off, because a result was corrected.`,
        leagueLink(league),
      ),
    ),
    ...added.flatMap((tie) =>
      about(tie, `the ${tieTitle(season, tie)} is ${opponentsText(season, tie)}.`, tieLink(tie)),
    ),
    ...KNOCKOUTS.flatMap((knockout) => {
      const champion = championOf(season, knockout);
      if (!champion) return [];
      return leagueAlerts(league, {
        to: everyPlayer(season),
        text: `${champion.name} won the ${KNOCKOUT_NAMES[knockout]}.`,
        link: `${leagueLink(league)}?tab=${knockout}`,
        key: `league-champion:${knockout}:${champion.id}`,
      });
    }),
  ];
}

/** Brings the Cup and Plate into line with the results, whether one was added, corrected or removed. */
export async function followResults(context: Context, leagueId: string): Promise<void> {
  const before = await loadSeason(context, leagueId);
  const knockoutLines = currentLines(before);
  if (!knockoutLines) return;
  const season = { ...before, league: { ...before.league, knockoutLines } };

  const held = season.ties.filter((tie) => tie.stage !== 'group');
  const due = dueTies(season);
  const [added, dropped] = [due.filter(missingFrom(held)), held.filter(missingFrom(due))];
  const underWay = dropped.findLast((tie) => tie.begun);
  if (underWay) {
    throw new Refusal(
      409,
      `This would change who plays the ${tieTitle(season, underWay)}, which has begun. Clear its results first.`,
    );
  }
  await context.db.delete(ties).where(
    inArray(
      ties.id,
      dropped.map(({ id }) => id),
    ),
  );
  await addTies(context, season.league, added);
  const finished = added.length + dropped.length === 0 && season.ties.every(isDecided);
  await context.db.update(leagues).set({ knockoutLines, finished }).where(eq(leagues.id, leagueId));
  await raiseAlerts(context, knockoutNews(season, added, dropped));
}
