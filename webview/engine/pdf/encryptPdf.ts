import type { EngineRequest, ProgressReporter } from '@/bridge/engine/engineApi';
import type { PdfSummary } from '@/bridge/engine/pdfOperations';

import { loadPdf, savePdf } from './editablePdf';

/** pdf-lib rewrites the file first: from a faulty trailer, the cipher alone would lose metadata. */
export async function encryptPdf(
  request: EngineRequest<'encryptPdf'>,
  reportProgress: ProgressReporter,
): Promise<PdfSummary> {
  const pdf = await loadPdf(request);
  reportProgress(0.3);
  const restrictions = pdf.encryption?.restrictions ?? [];
  const encryption = { password: request.newPassword, restrictions };
  return savePdf({ ...pdf, encryption }, request.outputUri);
}
