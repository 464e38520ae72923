// In a browser, a control marked `data-instant` is pressed as the finger lifts. The browser's own
// click comes later, and after a long press not at all.

const TOUCH_EVENTS = [
  'pointerover',
  'pointerdown',
  'touchstart',
  'gotpointercapture',
  'pointermove',
  'touchmove',
  'pointerup',
  'lostpointercapture',
  'pointerout',
  'touchend',
  'touchcancel',
];

/** A touch that became a scroll has no pointerup, so it never gets here. */
let liftedFrom: HTMLElement | null = null;

function liftsWithin(event: PointerEvent, control: HTMLElement): boolean {
  const { left, right, top, bottom } = control.getBoundingClientRect();
  const { clientX: x, clientY: y, pointerType, isPrimary } = event;
  return pointerType === 'touch' && isPrimary && x >= left && x <= right && y >= top && y <= bottom;
}

function follow(event: Event): void {
  const control = (event.target as Partial<Element>).closest?.<HTMLElement>('[data-instant]');
  if (!control) return;
  // React would look for listeners to each of these before the press could be drawn.
  event.stopPropagation();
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

export function listenForInstantTouches(): void {
  for (const type of TOUCH_EVENTS) {
    window.addEventListener(type, follow, { capture: true, passive: type !== 'touchend' });
  }
}
