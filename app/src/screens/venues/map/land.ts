import type { LatLngTuple } from 'leaflet';
import { feature } from 'topojson-client';
import atlas from 'world-atlas/land-110m.json';

type Land = GeoJSON.FeatureCollection<GeoJSON.MultiPolygon>;

const ANTARCTIC = -60;

/** The outlines are drawn on a globe. On a flat map, one that crosses the date line must run on. */
function flattened(ring: number[][]): LatLngTuple[] {
  let previous = ring[0]?.[0] ?? 0;
  const points = ring.map(([lng = 0, lat = 0]): LatLngTuple => {
    previous = lng + 360 * Math.round((previous - lng) / 360);
    return [lat, previous];
  });
  const middle = points.reduce((sum, [, lng]) => sum + lng, 0) / points.length;
  const shift = 360 * Math.round(middle / 360);
  return points.map(([lat, lng]) => [lat, lng - shift]);
}

/** Natural Earth's coastlines as polygons, with no country borders. */
export function landOutlines(): LatLngTuple[][][] {
  const topology = atlas as unknown as Parameters<typeof feature>[0];
  const land = feature(topology, 'land') as unknown as Land;
  return land.features
    .flatMap(({ geometry }) => geometry.coordinates)
    .map((rings) => rings.map(flattened))
    .filter(([coast]) => coast?.some(([lat]) => lat > ANTARCTIC));
}
