import {
  BlendMode,
  createPicture,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
  type SkPath,
  type SkPicture,
} from '@shopify/react-native-skia';

import {
  HIGHLIGHT_OPACITY,
  listHighlightRectangles,
  STROKE_WIDTHS,
  type Annotation,
  type PagePoint,
} from '@/domain/annotation';
import type { Size } from '@/domain/geometry';
import { formatStrokePath } from '@/domain/strokePath';

// Adding one stroke to a full page must not compute the paths of all the others again.
const strokePathCache = new WeakMap<Annotation, SkPath | null>();

export function formatPageStrokePath(points: PagePoint[], { width, height }: Size): string {
  'worklet';
  return formatStrokePath(points.map(([x, y]) => [x * width, y * height]));
}

function drawInk(canvas: SkCanvas, paint: SkPaint, ink: Annotation, pageSize: Size): void {
  const path =
    strokePathCache.get(ink) ??
    Skia.Path.MakeFromSVGString(formatPageStrokePath(ink.points, pageSize));
  strokePathCache.set(ink, path);
  paint.setColor(Skia.Color(ink.color));
  paint.setStrokeWidth(ink.strokeWidth ?? STROKE_WIDTHS.Medium);
  if (path) canvas.drawPath(path, paint);
}

function drawHighlight(canvas: SkCanvas, highlight: Annotation, { width, height }: Size): void {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(highlight.color));
  paint.setAlphaf(HIGHLIGHT_OPACITY);
  paint.setBlendMode(BlendMode.Multiply);
  for (const [[left, top], [right, bottom]] of listHighlightRectangles(highlight.points)) {
    const rectangle = Skia.XYWHRect(
      left * width,
      top * height,
      (right - left) * width,
      (bottom - top) * height,
    );
    canvas.drawRect(rectangle, paint);
  }
}

/** Records a page's strokes and highlights once, so that each frame replays one picture. */
export function recordAnnotations(annotations: Annotation[], pageSize: Size): SkPicture {
  const inkPaint = Skia.Paint();
  inkPaint.setStyle(PaintStyle.Stroke);
  inkPaint.setStrokeCap(StrokeCap.Round);
  inkPaint.setStrokeJoin(StrokeJoin.Round);
  return createPicture((canvas) => {
    for (const annotation of annotations) {
      if (annotation.kind === 'ink') drawInk(canvas, inkPaint, annotation, pageSize);
      if (annotation.kind === 'highlight') drawHighlight(canvas, annotation, pageSize);
    }
  }, pageSize);
}
