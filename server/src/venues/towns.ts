import { isInView, type Bounds, type Position, type TownLabel } from '@squash/core/venues/map';
import { townsLargestFirst, type Town } from '../places/cities';
import { inSquares, kmBetween } from './grid';

const TOWNS_LABELLED = 80;
const BORDERLAND_KM = 40;

/** The largest towns in view, which stand in for streets on a map with no tiles. */
export function townsInView(view: Bounds): TownLabel[] {
  const labels: TownLabel[] = [];
  for (const { city } of townsLargestFirst()) {
    if (labels.length === TOWNS_LABELLED) break;
    if (isInView(city, view)) labels.push(city);
  }
  return labels;
}

let squares: ((position: Position) => Town[]) | undefined;

function townsAround(position: Position): (Town & { km: number })[] {
  squares ??= inSquares(townsLargestFirst(), ({ city }) => city, 1);
  return squares(position).map((town) => ({ ...town, km: kmBetween(position, town.city) }));
}

/** A rough radius by population: 4 km for 20,000 people, 17 km for three million. */
const reachOf = ({ thousands }: Town): number => 3 + Math.sqrt(thousands) / 4;

/** The largest town of a country that spreads as far as a position. */
export const townAt = (position: Position, countryCode: string): string | null =>
  townsAround(position)
    .filter((town) => town.city.countryCode === countryCode && town.km <= reachOf(town))
    .sort((a, b) => b.thousands - a.thousands)[0]?.city.name ?? null;

/** The expected country, unless the towns around a position all belong to others. */
export function countryAt(position: Position, expected: string): string {
  const towns = townsAround(position).sort((a, b) => a.km - b.km);
  const [nearest] = towns;
  if (!nearest) return expected;
  const plausible = towns.some(
    ({ city, km }) => city.countryCode === expected && km <= nearest.km + BORDERLAND_KM,
  );
  return plausible ? expected : nearest.city.countryCode;
}
