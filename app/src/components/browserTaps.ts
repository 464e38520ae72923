// A browser sends a dozen events before a tap's click. A `Tappable` needs none of them, so they are
// stopped at the window: React would look for listeners to each before the press could be drawn.

const LEADING_EVENTS = [
  'pointerover',
  'pointerdown',
  'gotpointercapture',
  'pointermove',
  'pointerup',
  'lostpointercapture',
  'pointerout',
  'touchstart',
  'touchmove',
  'touchend',
  'touchcancel',
  'mouseover',
  'mousedown',
  'mousemove',
  'mouseup',
  'mouseout',
];

/** A drag that began on the map or the tab bar must hear its end, wherever that is. */
let beganElsewhere = false;
/** A touch that became a scroll has no pointerup, so it never gets here. */
let liftedFrom: HTMLElement | null = null;

function liftsWithin(event: PointerEvent, control: HTMLElement): boolean {
  const { left, right, top, bottom } = control.getBoundingClientRect();
  const { clientX: x, clientY: y, pointerType, isPrimary } = event;
  return pointerType === 'touch' && isPrimary && x >= left && x <= right && y >= top && y <= bottom;
}

/** The browser's own click comes later, and after a long press not at all. */
function pressOnLift(event: Event, control: HTMLElement): void {
  if (event.type === 'pointerup' && liftsWithin(event as PointerEvent, control))
    liftedFrom = control;
  if (event.type !== 'touchend') return;
  // Cancelling the touch cancels its click. One that cannot be cancelled is left to that click.
  if (liftedFrom === control && event.cancelable) {
    event.preventDefault();
    control.click();
  }
  liftedFrom = null;
}

function follow(event: Event): void {
  const control = (event.target as Partial<Element>).closest?.<HTMLElement>('[data-tappable]');
  if (event.type === 'pointerdown' && (event as PointerEvent).isPrimary) beganElsewhere = !control;
  if (!control || beganElsewhere) return;
  event.stopPropagation();
  if ('instant' in control.dataset) pressOnLift(event, control);
}

export function listenForTaps(): void {
  for (const type of LEADING_EVENTS) {
    window.addEventListener(type, follow, { capture: true, passive: type !== 'touchend' });
  }
}
