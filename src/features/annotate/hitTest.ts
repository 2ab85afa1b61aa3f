import {
  getBoundingRectangle,
  listHighlightRectangles,
  type Annotation,
  type PagePoint,
  type PageRectangle,
} from '@/domain/annotation';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

import { containsPoint, samplePolyline, scalePoint } from './polyline';

/** In screen points. */
export const ERASER_RADIUS = 10;

// The eraser tests every annotation of the page on each move of the finger.
const boundsCache = new WeakMap<Annotation, PageRectangle>();

function getBounds(annotation: Annotation): PageRectangle {
  const bounds = boundsCache.get(annotation) ?? getBoundingRectangle(annotation.points);
  boundsCache.set(annotation, bounds);
  return bounds;
}

function isTouched(annotation: Annotation, point: PagePoint, screenUnit: PagePoint): boolean {
  const radius = annotation.kind === 'note' ? MIN_TARGET_SIZE / 2 : ERASER_RADIUS;
  const padding = scalePoint(screenUnit, radius);
  if (!containsPoint(getBounds(annotation), point, padding)) return false;
  switch (annotation.kind) {
    case 'note':
      return true;
    case 'highlight':
      return listHighlightRectangles(annotation.points).some((rectangle) =>
        containsPoint(rectangle, point, padding),
      );
    case 'ink':
      return samplePolyline(annotation.points, padding).some((sample) =>
        containsPoint([sample, sample], point, padding),
      );
  }
}

/**
 * Returns the annotations under a finger that moved along `path`. `screenUnit` is the width and
 * height of one screen point as fractions of the page.
 */
export function findTouchedAnnotations(
  annotations: Annotation[],
  path: PagePoint[],
  screenUnit: PagePoint,
): Annotation[] {
  const samples = samplePolyline(path, scalePoint(screenUnit, ERASER_RADIUS));
  return annotations.filter((annotation) =>
    samples.some((sample) => isTouched(annotation, sample, screenUnit)),
  );
}
