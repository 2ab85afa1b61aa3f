import { clampValue } from '@/domain/geometry';

/** The height of the band at each end of the viewport in which a drag scrolls. */
const EDGE_HEIGHT = 72;
const MAX_POINTS_PER_MS = 1.6;

/** Returns the scroll velocity, in points per millisecond, for a drag at `touchY` in the viewport. */
export function getAutoScrollVelocity(touchY: number, viewportHeight: number): number {
  'worklet';
  const topDepth = clampValue(1 - touchY / EDGE_HEIGHT, 0, 1);
  const bottomDepth = clampValue(1 - (viewportHeight - touchY) / EDGE_HEIGHT, 0, 1);
  return (bottomDepth ** 2 - topDepth ** 2) * MAX_POINTS_PER_MS;
}
