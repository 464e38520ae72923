import { pinLabel, type Pin, type TownLabel } from '@squash/core/venues/map';
import L from 'leaflet';
import { colors, TOUCH_TARGET } from '../../../theme/theme';

const DOT = 20;
const NAME_WIDTH = 112;
const LINE_HEIGHT = 15;
/** A generous width for a letter, to tell whether labels would touch. */
const LETTER_WIDTH = 7;

/** Text goes in as text: Leaflet would read a string as HTML. */
function element(text: string, style: Partial<CSSStyleDeclaration>): HTMLElement {
  const made = document.createElement('div');
  made.textContent = text;
  Object.assign(made.style, { position: 'absolute', textAlign: 'center' }, style);
  return made;
}

const centred = { left: '50%', top: '50%', transform: 'translate(-50%, -50%)' };

function pinFace(pin: Pin): HTMLElement {
  const cluster = pin.count > 1;
  const size = `${cluster ? TOUCH_TARGET - 8 : DOT}px`;
  const face = element('', { inset: '0', fontWeight: '700', lineHeight: `${LINE_HEIGHT}px` });
  face.append(
    element(cluster ? `${pin.count}` : '', {
      ...centred,
      minWidth: size,
      height: size,
      lineHeight: size,
      borderRadius: size,
      border: `2px solid ${colors.page}`,
      background: colors.accent,
      color: colors.onAccent,
    }),
  );
  if (cluster) return face;
  const name = element(pinLabel(pin), {
    left: '50%',
    top: `${(TOUCH_TARGET + DOT) / 2 + 4}px`,
    transform: 'translateX(-50%)',
    width: 'max-content',
    maxWidth: `${NAME_WIDTH}px`,
    maxHeight: `${2 * LINE_HEIGHT}px`,
    overflow: 'hidden',
    padding: '0 4px',
    borderRadius: '6px',
    background: colors.page,
    color: colors.text,
  });
  name.className = 'venue-name';
  face.append(name);
  return face;
}

export function pinMarker(pin: Pin, onPress: () => void): L.Marker {
  const iconSize: L.PointTuple = [TOUCH_TARGET, TOUCH_TARGET];
  const marker = L.marker(pin, {
    icon: L.divIcon({ html: pinFace(pin), className: '', iconSize }),
  });
  return marker
    .on('add', () => marker.getElement()?.setAttribute('aria-label', pinLabel(pin)))
    .on('click', onPress)
    .on('keyup', ({ originalEvent }) => originalEvent.key === ' ' && onPress())
    .on('keypress', ({ originalEvent }) => originalEvent.key === 'Enter' && onPress());
}

function townMarker(town: TownLabel): L.Marker {
  const html = element(town.name, { ...centred, whiteSpace: 'nowrap', color: colors.quiet });
  html.ariaHidden = 'true';
  const icon = L.divIcon({ html, className: '', iconSize: [0, 0] });
  return L.marker(town, { icon, interactive: false, keyboard: false });
}

const boxAround = (centre: L.Point, width: number, height: number): L.Bounds =>
  L.bounds(centre.subtract([width / 2, height / 2]), centre.add([width / 2, height / 2]));

/** Shows the venue names, then makes the town names, that fit without covering one another. */
export function placeLabels(
  map: L.Map,
  pins: Pin[],
  markers: Map<string, L.Marker>,
  towns: TownLabel[],
): L.Marker[] {
  const taken = pins.map((pin) => {
    const size = pin.count > 1 ? TOUCH_TARGET : DOT;
    return boxAround(map.latLngToContainerPoint(pin), size, size);
  });
  const claim = (box: L.Bounds): boolean => {
    const free = !taken.some((other) => other.overlaps(box));
    if (free) taken.push(box);
    return free;
  };

  for (const pin of pins) {
    const name = markers.get(pin.id)?.getElement()?.querySelector<HTMLElement>('.venue-name');
    if (!name) continue;
    const { offsetWidth: width, offsetHeight: height } = name;
    const centre = map.latLngToContainerPoint(pin).add([0, DOT / 2 + 4 + height / 2]);
    name.style.visibility = claim(boxAround(centre, width, height)) ? 'visible' : 'hidden';
  }
  return towns
    .filter((town) => {
      const width = (town.name.length + 3) * LETTER_WIDTH;
      return claim(boxAround(map.latLngToContainerPoint(town), width, 2 * LINE_HEIGHT));
    })
    .map(townMarker);
}
