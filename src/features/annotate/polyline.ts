import type { PagePoint, PageRectangle } from '@/domain/annotation';

/** Returns points along `vertices` that are at most `stepX` and `stepY` apart. */
export function samplePolyline(vertices: PagePoint[], [stepX, stepY]: PagePoint): PagePoint[] {
  return vertices.flatMap(([x, y], index) => {
    const [startX, startY] = vertices[index - 1] ?? [x, y];
    const distance = Math.max(Math.abs(x - startX) / stepX, Math.abs(y - startY) / stepY);
    const stepCount = Math.max(1, Math.ceil(distance));
    return Array.from({ length: stepCount }, (_, stepIndex): PagePoint => {
      const fraction = (stepIndex + 1) / stepCount;
      return [startX + (x - startX) * fraction, startY + (y - startY) * fraction];
    });
  });
}

export function containsPoint(
  [[left, top], [right, bottom]]: PageRectangle,
  [x, y]: PagePoint,
  [paddingX, paddingY]: PagePoint,
): boolean {
  return (
    x >= left - paddingX && x <= right + paddingX && y >= top - paddingY && y <= bottom + paddingY
  );
}

export function scalePoint([x, y]: PagePoint, factor: number): PagePoint {
  return [x * factor, y * factor];
}
