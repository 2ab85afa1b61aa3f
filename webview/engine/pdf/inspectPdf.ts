import type { PdfSource, PdfSummary } from '@/bridge/engine/pdfOperations';

import { runWithReader } from './reader/runWithReader';

export function inspectPdf(source: PdfSource): Promise<PdfSummary> {
  return runWithReader(source, async ({ document, isEncrypted }) => {
    // pdf.js also opens a file whose pages cannot be read.
    await document.getPage(1);
    return { pageCount: document.numPages, isEncrypted };
  });
}
