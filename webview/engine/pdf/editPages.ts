import { degrees, type PDFPage } from 'pdf-lib';

import type { EngineRequest, ProgressReporter } from '@/bridge/engine/engineApi';
import type { PdfSummary } from '@/bridge/engine/pdfOperations';
import type { CropBox } from '@/domain/pageEdit';

import { loadPdf, savePdf } from './editablePdf';
import { createRectangle, getPageRotation, normalizeRotation, toUserSpace } from './pageSpace';

function clampFraction(fraction: number): number {
  return Math.min(Math.max(fraction, 0), 1);
}

function cropPage(page: PDFPage, cropBox: CropBox): void {
  const { x, y, width, height } = cropBox;
  const box = createRectangle(
    toUserSpace(page, [clampFraction(x), clampFraction(y)]),
    toUserSpace(page, [clampFraction(x + width), clampFraction(y + height)]),
  );
  if (box.width === 0 || box.height === 0) {
    throw new RangeError(`cropBox ${JSON.stringify(cropBox)} covers no part of the page`);
  }
  page.setCropBox(box.x, box.y, box.width, box.height);
}

export async function editPages(
  request: EngineRequest<'editPages'>,
  reportProgress: ProgressReporter,
): Promise<PdfSummary> {
  const pdf = await loadPdf(request);
  reportProgress(0.5);
  for (const { pageNumber, rotation, cropBox } of request.edits) {
    const page = pdf.document.getPage(pageNumber - 1);
    if (cropBox) cropPage(page, cropBox);
    page.setRotation(degrees(normalizeRotation(getPageRotation(page) + rotation)));
  }
  return savePdf(pdf, request.outputUri);
}
