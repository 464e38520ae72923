import { MAX_MAP_ZOOM, type Bounds, type Pin, type TownLabel } from '@squash/core/venues/map';
import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { colors } from '../../../theme/theme';
import { landOutlines } from './land';
import type { PinMapProps } from './mapProps';
import { pinMarker, placeLabels } from './markers';

/** Closer than this, the coarse coast would put seaside venues in the sea. */
const LAST_COAST_ZOOM = 7;
const CLOSEST_START_ZOOM = 13;
const ROOM_FOR_NAMES = 64;
const WORLD_MARGIN = 20;
const CREDIT = 'Land: Natural Earth · Towns: GeoNames';

export interface OutlineMap {
  show: (pins: Pin[], towns: TownLabel[]) => void;
  zoomBy: (levels: number) => void;
  remove: () => void;
}

/** Faint squares, so that a drag can be seen where there is no coast. */
class Squares extends L.GridLayer {
  protected override createTile(): HTMLElement {
    const square = document.createElement('div');
    square.style.outline = `1px solid ${colors.cardEdge}`;
    return square;
  }
}

/** The browser's map. Everything on it is bundled or comes from our own server: it has no tiles. */
export function createOutlineMap(
  frame: HTMLElement,
  { west, south, east, north }: Bounds,
  { onMove, onOpen }: Pick<PinMapProps, 'onMove' | 'onOpen'>,
): OutlineMap {
  const map = L.map(frame, {
    zoomControl: false,
    // Leaflet throws when a map is removed while its zoom is being animated.
    zoomAnimation: false,
    zoomSnap: 0.25,
    minZoom: 0,
    maxZoom: MAX_MAP_ZOOM,
    maxBounds: L.latLngBounds([-85, -220], [85, 220]),
  });
  map.attributionControl.setPrefix(CREDIT);
  L.control.scale({ imperial: false, position: 'topleft' }).addTo(map);
  const land = L.polygon(landOutlines(), {
    stroke: false,
    fillColor: colors.raised,
    fillOpacity: 1,
    interactive: false,
  });
  const squares = new Squares({ tileSize: 64 });
  const townLayer = L.layerGroup().addTo(map);
  const markers = new Map<string, L.Marker>();
  let shown: [Pin[], TownLabel[]] = [[], []];
  let started = false;

  function press({ lat, lng, splitsAt, venues }: Pin): void {
    if (splitsAt === null) onOpen(venues);
    else map.setView([lat, lng], Math.max(splitsAt, map.getZoom() + 1));
  }

  /** Markers that stay are kept, and with them the keyboard's focus. */
  function draw(): void {
    const [pins, towns] = shown;
    for (const [id, marker] of markers) {
      if (pins.some((pin) => pin.id === id)) continue;
      marker.remove();
      markers.delete(id);
    }
    for (const pin of pins.filter(({ id }) => !markers.has(id))) {
      const marker = pinMarker(pin, () => press(shown[0].find(({ id }) => id === pin.id) ?? pin));
      markers.set(pin.id, marker.addTo(map));
    }
    townLayer.clearLayers();
    for (const label of placeLabels(map, pins, markers, towns)) townLayer.addLayer(label);
  }

  map.on('moveend', () => {
    const close = map.getZoom() > LAST_COAST_ZOOM;
    frame.style.background = close ? colors.raised : colors.page;
    map.removeLayer(close ? land : squares).addLayer(close ? squares : land);
    draw();
    const view = map.getBounds().pad(0.1);
    onMove({
      west: view.getWest(),
      south: view.getSouth(),
      east: view.getEast(),
      north: view.getNorth(),
      zoom: Math.floor(map.getZoom()),
    });
  });

  // A screen under another has no size, so the first view waits until there is one.
  const sizeWatcher = new ResizeObserver(() => {
    if (frame.clientHeight === 0) return;
    if (started) return void map.invalidateSize();
    started = true;
    const corners = L.latLngBounds([south, west], [north, east]);
    const margin = east - west > 180 ? WORLD_MARGIN : ROOM_FOR_NAMES;
    map.fitBounds(corners, { padding: [margin, margin], maxZoom: CLOSEST_START_ZOOM });
  });
  sizeWatcher.observe(frame);

  return {
    show(...latest) {
      shown = latest;
      if (started) draw();
    },
    zoomBy: (levels) => void map.zoomIn(levels),
    remove() {
      sizeWatcher.disconnect();
      map.off('moveend').remove();
    },
  };
}
