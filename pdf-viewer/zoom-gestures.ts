import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { clamp } from 'es-toolkit/math/clamp';
import { subscribeToTaps } from './taps';
import { applyZoom, calculateDistance, getPreviewStyle, type Point, type ZoomChange } from './zoom';

/** Zoom levels are multiples of the scale that fits the screen's width. */
const MAX_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 2.5;
const ZOOM_DURATION_MS = 180;

function measurePinch({ touches }: TouchEvent): { center: Point; distance: number } | null {
  const [first, second] = Array.from(touches, ({ clientX: x, clientY: y }) => ({ x, y }));
  if (!first || !second) return null;
  return {
    center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    distance: Math.max(calculateDistance(first, second), 1),
  };
}

export function enablePinchZoom(viewer: PDFViewer, getFitScale: () => number): void {
  const { style } = viewer.viewer as HTMLElement;
  let start: ReturnType<typeof measurePinch> = null;
  let change: ZoomChange | null = null;

  function updatePinch(event: TouchEvent): void {
    const pinch = measurePinch(event);
    if (!pinch) return;
    if (event.cancelable) event.preventDefault();
    start ??= pinch;
    const requestedScale = (viewer.currentScale * pinch.distance) / start.distance;
    // A large sheet, such as a sewing pattern, can always reach its printed size.
    const maxScale = Math.max(getFitScale() * MAX_ZOOM, 1);
    const scale = clamp(requestedScale, getFitScale(), maxScale);
    change = { factor: scale / viewer.currentScale, origin: start.center, target: pinch.center };
    Object.assign(style, getPreviewStyle(viewer, change));
  }

  function finishPinch(): void {
    if (!change) return;
    style.transform = '';
    applyZoom(viewer, change);
    start = null;
    change = null;
  }

  viewer.container.addEventListener('touchstart', updatePinch, { passive: false });
  viewer.container.addEventListener('touchmove', updatePinch, { passive: false });
  viewer.container.addEventListener('touchend', finishPinch);
  viewer.container.addEventListener('touchcancel', finishPinch);
}

export function enableDoubleTapZoom(viewer: PDFViewer, getFitScale: () => number): void {
  async function toggleZoom(point: Point): Promise<void> {
    const fitFactor = getFitScale() / viewer.currentScale;
    const isFitted = Math.abs(fitFactor - 1) < 0.05;
    const change = { factor: isFitted ? DOUBLE_TAP_ZOOM : fitFactor, origin: point, target: point };
    const endStyle = getPreviewStyle(viewer, change);
    const duration = matchMedia('(prefers-reduced-motion)').matches ? 0 : ZOOM_DURATION_MS;
    const keyframes = [{ ...endStyle, transform: 'none' }, endStyle];
    await viewer.viewer?.animate(keyframes, { duration, easing: 'ease-out' }).finished;
    applyZoom(viewer, change);
  }

  subscribeToTaps(viewer.container, { onDoubleTap: (tap) => void toggleZoom(tap) });
}
