import { useRef, type PointerEvent, type TouchEvent } from 'react';

interface ReleaseHandlers {
  onPointerUp: (event: PointerEvent) => void;
  onTouchEnd: (event: TouchEvent) => void;
}

function liesWithin({ clientX: x, clientY: y, currentTarget }: PointerEvent): boolean {
  const { left, right, top, bottom } = currentTarget.getBoundingClientRect();
  return x >= left && x <= right && y >= top && y <= bottom;
}

/**
 * Handlers that press as the finger lifts. A browser's click comes later, and after a long press
 * not at all. Cancelling the touch cancels that click; one that cannot be cancelled is left to it.
 */
export function usePressOnRelease(onPress: () => void): ReleaseHandlers {
  // A touch that became a scroll has no pointerup.
  const lifted = useRef(false);
  return {
    onPointerUp(event) {
      lifted.current = event.pointerType === 'touch' && event.isPrimary && liesWithin(event);
    },
    onTouchEnd(event) {
      const pressed = lifted.current && event.cancelable;
      lifted.current = false;
      if (!pressed) return;
      event.preventDefault();
      onPress();
    },
  };
}
