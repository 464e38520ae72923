import { drawSize, seedOrder } from '../draws/bracket';
import type { Knockout } from './league';
import { difference, type Standing } from './standings';

/** Each knockout's first round from the top down, as team IDs. Null is a bye. */
export type KnockoutLines = Record<Knockout, (string | null)[]>;

/** The higher of the two group places that qualify, counted from 0. */
const FIRST_PLACE: Record<Knockout, number> = { cup: 0, plate: 2 };

/** The places of one group's table that go into a knockout. */
export const qualifiersFor = <Row>(knockout: Knockout, table: readonly Row[]): Row[] =>
  table.slice(FIRST_PLACE[knockout], FIRST_PLACE[knockout] + 2);

/** Groups can differ in size, so teams from different groups are compared by the tie. */
function byMerit(one: Standing, other: Standing): number {
  const gap = (measure: (row: Standing) => number): number =>
    measure(other) / (other.played || 1) - measure(one) / (one.played || 1);
  return (
    gap((row) => row.points) ||
    gap((row) => difference(row.rubbers)) ||
    gap((row) => difference(row.games))
  );
}

/**
 * The two teams of a group go into opposite halves, so they can meet again only in the final.
 * Within a half, the higher places are seeded first and take the byes. One team makes no knockout.
 */
function crossGroups(knockout: Knockout, tables: readonly Standing[][]): (string | null)[] {
  const groups = tables
    .map((table) => qualifiersFor(knockout, table))
    .flatMap(([higher, lower]) => (higher ? [{ higher, lower }] : []))
    .sort((one, other) => byMerit(one.higher, other.higher));
  // Groups that send one team come last, so that they too alternate and the halves stay level.
  const dealt = [...groups.filter(({ lower }) => lower), ...groups.filter(({ lower }) => !lower)];
  const halves = [0, 1].map((half) => [
    ...dealt
      .filter((_, index) => index % 2 === half)
      .map(({ higher }) => higher)
      .sort(byMerit),
    ...dealt
      .flatMap(({ lower }, index) => (lower && index % 2 !== half ? [lower] : []))
      .sort(byMerit),
  ]);
  const entrants = halves.flat().length;
  if (entrants < 2) return [];
  const linesPerHalf = drawSize(entrants) / 2;
  const seeds = seedOrder(linesPerHalf).slice(0, linesPerHalf);
  return halves.flatMap((half) => seeds.map((seed) => half[seed - 1]?.team.id ?? null));
}

export const drawKnockouts = (tables: readonly Standing[][]): KnockoutLines => ({
  cup: crossGroups('cup', tables),
  plate: crossGroups('plate', tables),
});

/** How many ties a knockout will take, which the sizes of the groups tell before it is drawn. */
export const knockoutTieCount = (knockout: Knockout, tables: readonly unknown[][]): number =>
  Math.max(0, tables.flatMap((table) => qualifiersFor(knockout, table)).length - 1);
