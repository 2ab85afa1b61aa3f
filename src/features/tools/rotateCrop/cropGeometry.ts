import { clampValue, type Point, type Size } from '@/domain/geometry';
import type { CropBox } from '@/domain/pageEdit';

/** The positions of a crop's edges, as fractions of the page from its top left corner. */
export interface CropRect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type CropEdge = keyof CropRect;

export const FULL_PAGE_RECT: CropRect = { left: 0, top: 0, right: 1, bottom: 1 };

export function isFullPage({ left, top, right, bottom }: CropRect): boolean {
  return left === 0 && top === 0 && right === 1 && bottom === 1;
}

export function toCropBox({ left, top, right, bottom }: CropRect): CropBox {
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function normalizeRotation(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns where `rect` lies after the page turns clockwise by `degrees`, a multiple of 90. */
export function rotateRect(rect: CropRect, degrees: number): CropRect {
  if (normalizeRotation(degrees) === 0) return rect;
  const { left, top, right, bottom } = rect;
  return rotateRect({ left: 1 - bottom, top: left, right: 1 - top, bottom: right }, degrees - 90);
}

/** Moves `edges` by `delta`, within the page, and shrinks `rect` no further than `minSize`. */
export function resizeRect(
  rect: CropRect,
  edges: CropEdge[],
  delta: Point,
  minSize: Size,
): CropRect {
  'worklet';
  const { left, top, right, bottom } = rect;
  const maxInsetX = Math.max(0, right - left - minSize.width);
  const maxInsetY = Math.max(0, bottom - top - minSize.height);
  return {
    left: edges.includes('left') ? clampValue(left + delta.x, 0, left + maxInsetX) : left,
    top: edges.includes('top') ? clampValue(top + delta.y, 0, top + maxInsetY) : top,
    right: edges.includes('right') ? clampValue(right + delta.x, right - maxInsetX, 1) : right,
    bottom: edges.includes('bottom') ? clampValue(bottom + delta.y, bottom - maxInsetY, 1) : bottom,
  };
}

/** Moves `rect` by `delta`, within the page. */
export function translateRect({ left, top, right, bottom }: CropRect, delta: Point): CropRect {
  'worklet';
  const x = clampValue(delta.x, -left, 1 - right);
  const y = clampValue(delta.y, -top, 1 - bottom);
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}
