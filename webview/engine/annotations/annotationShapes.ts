import {
  degrees,
  drawSvgPath,
  fill,
  LineCapStyle,
  LineJoinStyle,
  rectangle,
  rgb,
  setFillingColor,
  setGraphicsState,
  setLineJoin,
  type Color,
  type PDFOperator,
  type PDFPage,
} from 'pdf-lib';

import {
  getNoteCenter,
  HIGHLIGHT_OPACITY,
  listHighlightRectangles,
  STROKE_WIDTHS,
  type Annotation,
  type PagePoint,
} from '@/domain/annotation';
import { NOTE_MARKER } from '@/domain/noteMarker';
import { formatStrokePath } from '@/domain/strokePath';

import { parseHexColor } from './annotationFormat';
import { createRectangle, getPageRotation, toUserSpace, type UserPoint } from '../pdf/pageSpace';

export const HIGHLIGHT_STATE_NAME = 'Highlight';

const NOTE_SIZE_PT = 24;

/** The part of an annotation that depends on its kind, in the page's user space. */
interface AnnotationShape {
  /** Left, bottom, right and top. */
  bounds: number[];
  appearance: PDFOperator[];
  entries: Record<string, string | number | number[] | number[][] | Record<string, number>>;
}

type PathStyle = Partial<Parameters<typeof drawSvgPath>[1]>;

function getBounds(points: UserPoint[], padding: number): number[] {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  return [
    Math.min(...xValues) - padding,
    Math.min(...yValues) - padding,
    Math.max(...xValues) + padding,
    Math.max(...yValues) + padding,
  ];
}

function flattenPoints(points: UserPoint[]): number[] {
  return points.flatMap(({ x, y }) => [x, y]).map((value) => Number(value.toFixed(2)));
}

function toPdfColor(color: string): Color {
  return rgb(...parseHexColor(color));
}

/** The y axis of `path` points down, as in SVG. */
function drawPath(path: string, style: PathStyle): PDFOperator[] {
  const defaults = {
    x: 0,
    y: 0,
    scale: 1,
    color: undefined,
    borderColor: undefined,
    borderWidth: 0,
  };
  return [
    setLineJoin(LineJoinStyle.Round),
    ...drawSvgPath(path, { ...defaults, borderLineCap: LineCapStyle.Round, ...style }),
  ];
}

function createInkShape(
  page: PDFPage,
  { points, color, strokeWidth }: Annotation,
): AnnotationShape {
  const borderWidth = strokeWidth ?? STROKE_WIDTHS.Medium;
  const vertices = points.map((point) => toUserSpace(page, point));
  const path = formatStrokePath(vertices.map(({ x, y }) => [x, -y]));
  return {
    bounds: getBounds(vertices, borderWidth),
    appearance: drawPath(path, { borderColor: toPdfColor(color), borderWidth }),
    entries: { InkList: [flattenPoints(vertices)], BS: { W: borderWidth } },
  };
}

function createHighlightShape(page: PDFPage, { points, color }: Annotation): AnnotationShape {
  const lines = listHighlightRectangles(points);
  // Readers expect the corners in this order, although the standard describes another.
  const corners = lines
    .flatMap(([[left, top], [right, bottom]]): PagePoint[] => [
      [left, top],
      [right, top],
      [left, bottom],
      [right, bottom],
    ])
    .map((corner) => toUserSpace(page, corner));
  const boxes = lines.map(([topLeft, bottomRight]) =>
    createRectangle(toUserSpace(page, topLeft), toUserSpace(page, bottomRight)),
  );
  return {
    bounds: getBounds(corners, 0),
    appearance: [
      setGraphicsState(HIGHLIGHT_STATE_NAME),
      setFillingColor(toPdfColor(color)),
      ...boxes.map(({ x, y, width, height }) => rectangle(x, y, width, height)),
      fill(),
    ],
    entries: { QuadPoints: flattenPoints(corners), CA: HIGHLIGHT_OPACITY },
  };
}

function createNoteShape(page: PDFPage, note: Annotation): AnnotationShape {
  const center = toUserSpace(page, getNoteCenter(note));
  const placement = {
    ...center,
    scale: NOTE_SIZE_PT / NOTE_MARKER.size,
    rotate: degrees(getPageRotation(page)),
  };
  return {
    bounds: getBounds([center], NOTE_SIZE_PT / 2),
    appearance: [
      ...drawPath(NOTE_MARKER.backgroundPath, { ...placement, color: toPdfColor(note.color) }),
      ...drawPath(NOTE_MARKER.symbolPath, {
        ...placement,
        borderColor: toPdfColor(NOTE_MARKER.symbolColor),
        borderWidth: NOTE_MARKER.symbolStrokeWidth,
      }),
    ],
    entries: { Name: 'Note' },
  };
}

export const SHAPE_FACTORIES = {
  ink: createInkShape,
  highlight: createHighlightShape,
  note: createNoteShape,
};
