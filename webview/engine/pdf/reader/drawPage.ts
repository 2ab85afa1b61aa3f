import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { PageImage, SizePt } from '@/bridge/engine/pdfOperations';

import { getMaxCanvasScale, runWithCanvas, scaleToPixels } from '../canvas';

const JPEG_QUALITY = 0.85;

export function getPageSize(page: PDFPageProxy): SizePt {
  const { width, height } = page.getViewport({ scale: 1 });
  return { widthPt: width, heightPt: height };
}

/** Draws `page` at `requestedScale` pixels a point, or at the largest scale that fits a canvas. */
export function drawPage(
  page: PDFPageProxy,
  requestedScale: number,
  mimeType: 'image/jpeg' | 'image/png',
): Promise<PageImage & { scale: number }> {
  const { widthPt, heightPt } = getPageSize(page);
  const scale = Math.min(requestedScale, getMaxCanvasScale(widthPt, heightPt));
  const size = scaleToPixels(widthPt, heightPt, scale);
  return runWithCanvas(size, async ({ canvas }) => {
    await page.render({ canvas, viewport: page.getViewport({ scale }) }).promise;
    page.cleanup();
    // toBlob waits for an idle period, which a hidden web view may not get for seconds.
    return { dataUri: canvas.toDataURL(mimeType, JPEG_QUALITY), ...size, widthPt, heightPt, scale };
  });
}
