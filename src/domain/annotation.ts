/** Fractions (0 to 1) of the page as displayed, from its top left corner. */
export type PagePoint = [x: number, y: number];

/** The top left and bottom right corners. */
export type PageRectangle = [PagePoint, PagePoint];

export interface AnnotationContent {
  /** Numbered from 1. */
  page: number;
  kind: 'ink' | 'highlight' | 'note';
  /** A stroke's vertices, a highlight's opposite corners (one pair a line), or a note's centre. */
  points: PagePoint[];
  /** As #RRGGBB. */
  color: string;
  text: string | null;
  /** The width of an ink stroke in PDF points. */
  strokeWidth: number | null;
}

export interface Annotation extends AnnotationContent {
  /** Unique within a document. */
  id: string;
}

export interface TextLine {
  rectangle: PageRectangle;
  /** The direction in which the line is read on the displayed page. */
  direction: 'right' | 'left' | 'down' | 'up';
}

export const INK_COLORS = {
  Black: '#0F172A',
  Red: '#DC2626',
  Blue: '#2563EB',
  Green: '#059669',
  Yellow: '#FACC15',
};

export const STROKE_WIDTHS = { Thin: 1.5, Medium: 3, Thick: 6 };

export const HIGHLIGHT_OPACITY = 0.4;

export const MAX_NOTE_LENGTH = 2000;

export function getBoundingRectangle(points: PagePoint[]): PageRectangle {
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  return [
    [Math.min(...xValues), Math.min(...yValues)],
    [Math.max(...xValues), Math.max(...yValues)],
  ];
}

export function listHighlightRectangles(points: PagePoint[]): PageRectangle[] {
  return Array.from({ length: Math.floor(points.length / 2) }, (_, index) =>
    getBoundingRectangle(points.slice(index * 2, index * 2 + 2)),
  );
}

/** Returns the indexes of the PagePoint coordinates along and across a line. */
export function getLineAxes({ direction }: TextLine): { mainAxis: 0 | 1; crossAxis: 0 | 1 } {
  const isHorizontal = direction === 'right' || direction === 'left';
  return isHorizontal ? { mainAxis: 0, crossAxis: 1 } : { mainAxis: 1, crossAxis: 0 };
}

export function getNoteCenter({ points: [center], page }: AnnotationContent): PagePoint {
  if (!center) throw new RangeError(`points is empty for a note on page ${page}`);
  return center;
}
