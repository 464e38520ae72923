import { LRUCache } from 'lru-cache';
import Supercluster from 'supercluster';
import type { VenueFilter } from '@squash/core/venues/api';
import {
  boundsAround,
  MAX_MAP_ZOOM,
  TILE_PIXELS,
  type Bounds,
  type MapView,
  type Pin,
} from '@squash/core/venues/map';
import type { Club } from '@squash/core/venues/venue';
import type { VenueDirectory } from './directory';

export const MAX_PINS = 200;
const MAX_VENUES_AT_ONE_SPOT = 20;
/** Leaves room for a thumb between pins. */
const CLUSTER_PIXELS = 46;
const MOST_VENUES_KEPT_CLUSTERED = 60_000;

type Clusters = Supercluster<{ venue: Club }, Pick<Pin, 'city'>>;
type Spot = ReturnType<Clusters['getClusters']>[number];

interface Chart {
  clusters: Clusters;
  bounds: Bounds | null;
}

/** A directory is replaced when venues change, and its charts go with it. */
const charts = new WeakMap<VenueDirectory, LRUCache<string, Chart>>();

function chartOf(directory: VenueDirectory, { city, type, country, q }: VenueFilter): Chart {
  const kept =
    charts.get(directory) ?? new LRUCache({ max: 200, maxSize: MOST_VENUES_KEPT_CLUSTERED });
  charts.set(directory, kept);
  const key = JSON.stringify([city, type, country, q]);
  const known = kept.get(key);
  if (known) return known;

  const venues = directory.find({ city, type, country, q });
  const clusters: Clusters = new Supercluster({
    radius: CLUSTER_PIXELS,
    extent: TILE_PIXELS,
    maxZoom: MAX_MAP_ZOOM,
    map: ({ venue }) => ({ city: venue.city }),
    reduce(cluster, { city }) {
      if (cluster.city !== city) cluster.city = null;
    },
  });
  clusters.load(
    venues.map((venue) => ({
      type: 'Feature',
      properties: { venue },
      geometry: { type: 'Point', coordinates: [venue.lng, venue.lat] },
    })),
  );
  const chart = { clusters, bounds: boundsAround(venues) };
  kept.set(key, chart, { size: venues.length + 1 });
  return chart;
}

function toPin(clusters: Clusters, { properties, geometry }: Spot): Pin {
  const [lng = 0, lat = 0] = geometry.coordinates;
  if (!('cluster_id' in properties)) {
    const { venue } = properties;
    return { id: venue.id, lat, lng, count: 1, city: venue.city, splitsAt: null, venues: [venue] };
  }
  const { cluster_id: id, point_count: count, city } = properties;
  const splitsAt = clusters.getClusterExpansionZoom(id);
  const cluster = { id: `${count}@${lat},${lng}`, lat, lng, count, city };
  if (splitsAt <= MAX_MAP_ZOOM) return { ...cluster, splitsAt, venues: [] };
  const together = clusters.getLeaves(id, MAX_VENUES_AT_ONE_SPOT);
  return { ...cluster, splitsAt: null, venues: together.map((leaf) => leaf.properties.venue) };
}

/** A view that would hold too many pins is clustered as if from further out, so none is left out. */
export function pinsInView(
  directory: VenueDirectory,
  query: VenueFilter & MapView,
): { pins: Pin[]; bounds: Bounds | null } {
  const { clusters, bounds } = chartOf(directory, query);
  const at = (zoom: number): Spot[] =>
    clusters.getClusters([query.west, query.south, query.east, query.north], zoom);
  let zoom = Math.min(Math.floor(query.zoom), MAX_MAP_ZOOM);
  let spots = at(zoom);
  while (spots.length > MAX_PINS && zoom > 0) spots = at(--zoom);
  return { pins: spots.map((spot) => toPin(clusters, spot)), bounds };
}
