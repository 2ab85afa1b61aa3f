import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNumber,
  PDFString,
  type PDFObject,
  type PDFPage,
} from 'pdf-lib';

import { getBoundingRectangle, type AnnotationContent, type PagePoint } from '@/domain/annotation';

import { ANNOTATION_NAME_PREFIX, ANNOTATION_SUBTYPES, formatHexColor } from './annotationFormat';
import { getPageRotation, toUserSpace } from '../pdf/pageSpace';

type Geometry = Pick<AnnotationContent, 'kind' | 'points' | 'strokeWidth'>;

const CORNERS_PER_LINE = 4;

function getEntry(object: PDFObject | undefined, key: string): PDFObject | undefined {
  return object instanceof PDFDict ? object.lookup(PDFName.of(key)) : undefined;
}

function readText(object: PDFObject | undefined): string | null {
  return object instanceof PDFString || object instanceof PDFHexString ? object.decodeText() : null;
}

function readNumbers(object: PDFObject | undefined): number[] {
  const items = object instanceof PDFArray ? object.asArray() : [object];
  return items.filter((item) => item instanceof PDFNumber).map((item) => item.asNumber());
}

function splitIntoGroups<Item>(items: Item[], groupSize: number): Item[][] {
  return Array.from({ length: Math.floor(items.length / groupSize) }, (_, index) =>
    items.slice(index * groupSize, (index + 1) * groupSize),
  );
}

/** Reads x and y pairs, and applies the inverse of toUserSpace. */
function readPoints(page: PDFPage, object: PDFObject | undefined): PagePoint[] {
  const topLeft = toUserSpace(page, [0, 0]);
  const bottomRight = toUserSpace(page, [1, 1]);
  const isSideways = getPageRotation(page) % 180 !== 0;
  return splitIntoGroups(readNumbers(object), 2).map(([x = 0, y = 0]) => {
    const xFraction = (x - topLeft.x) / (bottomRight.x - topLeft.x);
    const yFraction = (y - topLeft.y) / (bottomRight.y - topLeft.y);
    return isSideways ? [yFraction, xFraction] : [xFraction, yFraction];
  });
}

function readGeometry(page: PDFPage, annotation: PDFObject | undefined): Geometry | null {
  switch (getEntry(annotation, 'Subtype')) {
    case PDFName.of(ANNOTATION_SUBTYPES.ink): {
      const strokes = getEntry(annotation, 'InkList');
      if (!(strokes instanceof PDFArray) || strokes.size() !== 1) return null;
      const [strokeWidth = null] = readNumbers(getEntry(getEntry(annotation, 'BS'), 'W'));
      return { kind: 'ink', points: readPoints(page, strokes.lookup(0)), strokeWidth };
    }
    case PDFName.of(ANNOTATION_SUBTYPES.highlight): {
      const corners = readPoints(page, getEntry(annotation, 'QuadPoints'));
      const points = splitIntoGroups(corners, CORNERS_PER_LINE).flatMap(getBoundingRectangle);
      return { kind: 'highlight', points, strokeWidth: null };
    }
    case PDFName.of(ANNOTATION_SUBTYPES.note): {
      const [corner, oppositeCorner] = readPoints(page, getEntry(annotation, 'Rect'));
      if (!corner || !oppositeCorner) return null;
      const center: PagePoint = [
        (corner[0] + oppositeCorner[0]) / 2,
        (corner[1] + oppositeCorner[1]) / 2,
      ];
      return { kind: 'note', points: [center], strokeWidth: null };
    }
    default:
      return null;
  }
}

/** Returns null for another app's annotation, and for one that another app has restructured. */
export function parseAnnotation(
  page: PDFPage,
  entry: PDFObject,
): Omit<AnnotationContent, 'page'> | null {
  const annotation = page.doc.context.lookup(entry);
  const isOwn = readText(getEntry(annotation, 'NM'))?.startsWith(ANNOTATION_NAME_PREFIX);
  if (!isOwn || getEntry(annotation, 'Popup')) return null;

  const geometry = readGeometry(page, annotation);
  const colorComponents = readNumbers(getEntry(annotation, 'C'));
  if (!geometry?.points.length || colorComponents.length !== 3) return null;
  const text = readText(getEntry(annotation, 'Contents'));
  return { ...geometry, color: formatHexColor(colorComponents), text };
}
