import { clampValue, type Point, type Size } from '@/domain/geometry';
import { spacing } from '@/theme/metrics';

/** The screen position of the page's top left corner, and the screen points per PDF point. */
export interface Viewport extends Point {
  scale: number;
}

export interface ViewportBounds {
  /** In screen points. */
  canvasSize: Size;
  /** In PDF points. */
  pageSize: Size;
}

export type TouchPair = [Point, Point];

const GUTTER = spacing.md;
const MAX_ZOOM = 6;

function getFitScale({ canvasSize, pageSize }: ViewportBounds): number {
  'worklet';
  return Math.min(
    (canvasSize.width - 2 * GUTTER) / pageSize.width,
    (canvasSize.height - 2 * GUTTER) / pageSize.height,
  );
}

/** Centres a page that fits on this axis, and keeps a larger one over the whole canvas. */
function clampOffset(offset: number, pageLength: number, canvasLength: number): number {
  'worklet';
  const minOffset = canvasLength - GUTTER - pageLength;
  return minOffset >= GUTTER
    ? (canvasLength - pageLength) / 2
    : clampValue(offset, minOffset, GUTTER);
}

function clampViewport(
  { x, y, scale }: Viewport,
  { canvasSize, pageSize }: ViewportBounds,
): Viewport {
  'worklet';
  return {
    scale,
    x: clampOffset(x, pageSize.width * scale, canvasSize.width),
    y: clampOffset(y, pageSize.height * scale, canvasSize.height),
  };
}

export function getFitViewport(bounds: ViewportBounds): Viewport {
  return clampViewport({ x: 0, y: 0, scale: getFitScale(bounds) }, bounds);
}

function measureTouchPair([first, second]: TouchPair): Point & { distance: number } {
  'worklet';
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    distance: Math.max(1, Math.hypot(first.x - second.x, first.y - second.y)),
  };
}

/** Pans and zooms so that the part of the page between two fingers stays between them. */
export function applyPinch(
  viewport: Viewport,
  previousTouches: TouchPair,
  touches: TouchPair,
  bounds: ViewportBounds,
): Viewport {
  'worklet';
  const previous = measureTouchPair(previousTouches);
  const current = measureTouchPair(touches);
  const fitScale = getFitScale(bounds);
  const requestedScale = (viewport.scale * current.distance) / previous.distance;
  const scale = clampValue(requestedScale, fitScale, fitScale * MAX_ZOOM);
  const ratio = scale / viewport.scale;
  const x = current.x - (previous.x - viewport.x) * ratio;
  const y = current.y - (previous.y - viewport.y) * ratio;
  return clampViewport({ x, y, scale }, bounds);
}
