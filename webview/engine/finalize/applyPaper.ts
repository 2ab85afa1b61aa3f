import {
  clip,
  concatTransformationMatrix,
  endPath,
  PDFName,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  type PDFDocument,
} from 'pdf-lib';

import type { LayoutSettings } from '@/domain/layout';
import {
  getContentSize,
  getEffectiveMargins,
  getPaperSize,
  POINTS_PER_MM,
} from '@/domain/pageGeometry';

import { transformPageObjects, type PageTransform } from './transformPageObjects';
import type { UserRectangle } from '../pdf/pageSpace';

const SECONDARY_BOX_NAMES = ['CropBox', 'BleedBox', 'TrimBox', 'ArtBox'];

/** The printer rounds its page size, so the scale comes from the size that it really produced. */
function getContentTransform(printedBox: UserRectangle, layout: LayoutSettings): PageTransform {
  const { top, left } = getEffectiveMargins(layout);
  const { widthMm, heightMm } = getContentSize(layout);
  const scale = POINTS_PER_MM * Math.min(widthMm / printedBox.width, heightMm / printedBox.height);
  const contentTop = (getPaperSize(layout).heightMm - top) * POINTS_PER_MM;
  return {
    scale,
    offsetX: left * POINTS_PER_MM - printedBox.x * scale,
    offsetY: contentTop - (printedBox.y + printedBox.height) * scale,
  };
}

/** Gives each printed page the paper's size, and moves its content inside the margins. */
export function applyPaper(document: PDFDocument, layout: LayoutSettings): void {
  const { context } = document;
  const { widthMm, heightMm } = getPaperSize(layout);
  const printedBox = document.getPage(0).getMediaBox();
  const transform = getContentTransform(printedBox, layout);
  const { scale, offsetX, offsetY } = transform;

  const prefixStream = context.contentStream([
    pushGraphicsState(),
    concatTransformationMatrix(scale, 0, 0, scale, offsetX, offsetY),
    rectangle(printedBox.x, printedBox.y, printedBox.width, printedBox.height),
    clip(),
    endPath(),
  ]);
  const prefixRef = context.register(prefixStream);
  const suffixRef = context.register(context.contentStream([popGraphicsState()]));

  for (const page of document.getPages()) {
    page.node.normalize();
    page.node.wrapContentStreams(prefixRef, suffixRef);
    page.setMediaBox(0, 0, widthMm * POINTS_PER_MM, heightMm * POINTS_PER_MM);
    for (const name of SECONDARY_BOX_NAMES) page.node.delete(PDFName.of(name));
  }
  transformPageObjects(document, transform);
}
