import type { Position } from '@squash/core/venues/map';

const KM_PER_DEGREE = 111.2;

/** As the crow flies. Exact enough up to a few hundred kilometres. */
export function kmBetween(one: Position, other: Position): number {
  const across = 180 - Math.abs(180 - Math.abs(one.lng - other.lng));
  const narrowing = Math.cos(((one.lat + other.lat) / 2) * (Math.PI / 180));
  return KM_PER_DEGREE * Math.hypot(one.lat - other.lat, across * narrowing);
}

/** Sorts things into squares of the map. The look-up gives those in and around a position's square. */
export function inSquares<Item>(
  items: readonly Item[],
  positionOf: (item: Item) => Position,
  degrees: number,
): (position: Position) => Item[] {
  const squareOf = ({ lat, lng }: Position, north = 0, east = 0): string =>
    `${Math.floor(lat / degrees) + north} ${Math.floor(lng / degrees) + east}`;
  const squares = new Map<string, Item[]>();
  for (const item of items) {
    const square = squareOf(positionOf(item));
    if (!squares.has(square)) squares.set(square, []);
    squares.get(square)?.push(item);
  }
  const steps = [-1, 0, 1];
  return (position) =>
    steps.flatMap((north) =>
      steps.flatMap((east) => squares.get(squareOf(position, north, east)) ?? []),
    );
}
