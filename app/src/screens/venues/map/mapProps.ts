import type { Bounds, MapView, Pin, TownLabel } from '@squash/core/venues/map';
import type { Club } from '@squash/core/venues/venue';

/** What the phone's map and the browser's have in common. */
export interface PinMapProps {
  /** What it shows first. Later values do not move it. */
  start: Bounds;
  pins: Pin[];
  /** For a map that has no place names of its own. */
  towns: TownLabel[];
  onMove: (view: MapView) => void;
  onOpen: (venues: Club[]) => void;
}
