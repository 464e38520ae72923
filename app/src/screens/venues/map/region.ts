import { TILE_PIXELS, type Bounds, type MapView } from '@squash/core/venues/map';
import type { Region } from 'react-native-maps';

const MARGIN = 1.3;
/** About a neighbourhood, for a single venue. */
const LEAST_DEGREES = 0.03;
/** A region is given by its middle, which the projection shifts, so views are read generously. */
const OVERSCAN = 0.6;

export const regionAround = ({ west, south, east, north }: Bounds): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: Math.min(
    Math.max((north - south) * MARGIN, LEAST_DEGREES),
    180 - Math.abs(south + north),
  ),
  longitudeDelta: Math.min(Math.max((east - west) * MARGIN, LEAST_DEGREES), 359),
});

export function viewOf(region: Region, widthInPixels: number): MapView {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  // Across the date line the span comes out negative.
  const span = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return {
    west: longitude - span * OVERSCAN,
    south: Math.max(latitude - latitudeDelta * OVERSCAN, -90),
    east: longitude + span * OVERSCAN,
    north: Math.min(latitude + latitudeDelta * OVERSCAN, 90),
    zoom: Math.max(Math.floor(Math.log2((360 * widthInPixels) / (TILE_PIXELS * span))), 0),
  };
}
