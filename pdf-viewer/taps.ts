import { calculateDistance } from './zoom';

const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_MAX_DISTANCE = 40;

interface TapHandlers {
  /** Called once no second tap can follow. */
  onSingleTap?(tap: PointerEvent): void;
  onDoubleTap?(tap: PointerEvent): void;
}

export function subscribeToTaps(
  element: HTMLElement,
  { onSingleTap, onDoubleTap }: TapHandlers,
): void {
  let previousTap: PointerEvent | null = null;
  let singleTapTimer: number | undefined;
  let isPinching = false;

  element.addEventListener('pointerdown', ({ isPrimary }) => {
    isPinching = !isPrimary;
  });
  // A touch that scrolls ends in `pointercancel`, so `pointerup` marks a tap.
  element.addEventListener('pointerup', (tap) => {
    if (!tap.isPrimary || isPinching) return;
    const isDoubleTap =
      previousTap !== null &&
      tap.timeStamp - previousTap.timeStamp < DOUBLE_TAP_TIMEOUT_MS &&
      calculateDistance(tap, previousTap) < DOUBLE_TAP_MAX_DISTANCE;
    previousTap = isDoubleTap ? null : tap;
    clearTimeout(singleTapTimer);
    if (isDoubleTap) onDoubleTap?.(tap);
    else singleTapTimer = window.setTimeout(() => onSingleTap?.(tap), DOUBLE_TAP_TIMEOUT_MS);
  });
}
