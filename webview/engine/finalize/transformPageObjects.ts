import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFStream,
  type PDFDocument,
  type PDFObject,
} from 'pdf-lib';

/** A uniform scale followed by a translation, in points. */
export interface PageTransform {
  scale: number;
  offsetX: number;
  offsetY: number;
}

const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];
const MATRIX_KEY = PDFName.of('Matrix');
const XYZ_DESTINATION = PDFName.of('XYZ');

/** Scales the numbers from `startIndex` on, and adds one of `offsets` to each. */
function transformNumbers(array: PDFArray, scale: number, offsets: number[], startIndex = 0): void {
  offsets.forEach((offset, index) => {
    const value = array.lookup(startIndex + index);
    if (!(value instanceof PDFNumber)) return;
    array.set(startIndex + index, PDFNumber.of(value.asNumber() * scale + offset));
  });
}

/** Transforms the annotation rectangles and `[page /XYZ x y zoom]` destinations in `object`. */
function transformLinks(object: PDFObject, transform: PageTransform): void {
  const { scale, offsetX, offsetY } = transform;
  if (object instanceof PDFDict) {
    const rectangle = object.lookup(PDFName.of('Rect'));
    if (object.has(PDFName.of('Subtype')) && rectangle instanceof PDFArray) {
      transformNumbers(rectangle, scale, [offsetX, offsetY, offsetX, offsetY]);
    }
    object.values().forEach((value) => transformLinks(value, transform));
  } else if (object instanceof PDFArray) {
    if (object.get(1) === XYZ_DESTINATION) transformNumbers(object, scale, [offsetX, offsetY], 2);
    else object.asArray().forEach((value) => transformLinks(value, transform));
  }
}

/** Replaces each pattern with a moved copy, because a form XObject may use the original. */
function transformPatterns(patterns: PDFDict, { scale, offsetX, offsetY }: PageTransform): void {
  const { context } = patterns;
  for (const name of patterns.keys()) {
    const pattern = patterns.lookup(name)?.clone(context);
    const dictionary = pattern instanceof PDFStream ? pattern.dict : pattern;
    if (!pattern || !(dictionary instanceof PDFDict)) continue;
    const matrix =
      dictionary.lookupMaybe(MATRIX_KEY, PDFArray)?.clone() ?? context.obj(IDENTITY_MATRIX);
    transformNumbers(matrix, scale, [0, 0, 0, 0, offsetX, offsetY]);
    dictionary.set(MATRIX_KEY, matrix);
    patterns.set(name, context.register(pattern));
  }
}

/** Moves what a content stream's matrix does not affect: links, destinations and patterns. */
export function transformPageObjects(document: PDFDocument, transform: PageTransform): void {
  for (const [, object] of document.context.enumerateIndirectObjects()) {
    transformLinks(object, transform);
  }
  const patternDictionaries = new Set(
    document
      .getPages()
      .flatMap((page) => page.node.Resources()?.lookupMaybe(PDFName.of('Pattern'), PDFDict) ?? []),
  );
  patternDictionaries.forEach((patterns) => transformPatterns(patterns, transform));
}
