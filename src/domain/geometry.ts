export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the largest size with `aspectRatio` (width / height) that fits in `bounds`. */
export function fitSize(aspectRatio: number, bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** `degrees` is a multiple of 90. */
export function rotateSize(size: Size, degrees: number): Size {
  return degrees % 180 === 0 ? size : { width: size.height, height: size.width };
}
