import { pinLabel, type Pin, type TownLabel } from '@squash/core/venues/map';
import L from 'leaflet';
import { colors, TOUCH_TARGET } from '../../../theme/theme';

const DOT = 20;
const CLUSTER = 34;
const GAP = 4;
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

const diameterOf = ({ count }: Pin): number => (count > 1 ? CLUSTER : DOT);

function pinFace(pin: Pin): HTMLElement {
  const cluster = pin.count > 1;
  const size = `${diameterOf(pin)}px`;
  const face = element('', { inset: '0', fontWeight: '700', lineHeight: `${LINE_HEIGHT}px` });
  const disc = element(cluster ? `${pin.count}` : '', {
    ...centred,
    minWidth: size,
    height: size,
    lineHeight: size,
    borderRadius: size,
    border: `2px solid ${colors.page}`,
    background: colors.accent,
    color: colors.onAccent,
  });
  face.append(disc);
  const caption = cluster ? pin.city : pinLabel(pin);
  if (!caption) return face;
  const name = element(caption, {
    ...centred,
    width: 'max-content',
    maxWidth: `${NAME_WIDTH}px`,
    maxHeight: `${2 * LINE_HEIGHT}px`,
    overflow: 'hidden',
    padding: '0 4px',
    borderRadius: '6px',
    background: colors.page,
    color: colors.text,
  });
  name.className = 'pin-name';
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

/** Puts each pin's name on a side that is free, then makes the town names that still fit. */
export function placeLabels(
  map: L.Map,
  pins: Pin[],
  markers: Map<string, L.Marker>,
  towns: TownLabel[],
): L.Marker[] {
  const screen = L.bounds([0, 0], map.getSize());
  const taken = pins.map((pin) =>
    boxAround(map.latLngToContainerPoint(pin), diameterOf(pin), diameterOf(pin)),
  );
  const claim = (box: L.Bounds): boolean => {
    const free = screen.contains(box) && !taken.some((other) => other.overlaps(box));
    if (free) taken.push(box);
    return free;
  };

  for (const pin of pins) {
    const name = markers.get(pin.id)?.getElement()?.querySelector<HTMLElement>('.pin-name');
    if (!name) continue;
    const { offsetWidth: width, offsetHeight: height } = name;
    const down = (diameterOf(pin) + height) / 2 + GAP;
    const across = (diameterOf(pin) + width) / 2 + GAP;
    const sides = [L.point(0, down), L.point(0, -down), L.point(across, 0), L.point(-across, 0)];
    const centre = map.latLngToContainerPoint(pin);
    const side = sides.find((offset) => claim(boxAround(centre.add(offset), width, height)));
    name.style.visibility = side ? 'visible' : 'hidden';
    if (side) name.style.margin = `${side.y}px 0 0 ${side.x}px`;
  }
  return towns
    .filter((town) => {
      if (pins.some(({ count, city }) => count > 1 && city === town.name)) return false;
      const width = (town.name.length + 3) * LETTER_WIDTH;
      return claim(boxAround(map.latLngToContainerPoint(town), width, 2 * LINE_HEIGHT));
    })
    .map(townMarker);
}
