import type { PdfSummary } from '@/bridge/engine/pdfOperations';
import { hasErrorCode } from '@/domain/errors';
import { UNKNOWN_PAGE_COUNT } from '@/domain/formatDocument';
import type { TaskOptions } from '@/domain/task';

import type { Services } from '../Services';

/** Needs no password: an encrypted PDF is reported with an unknown page count. */
export async function summarizePdf(
  { engine }: Services,
  uri: string,
  task?: TaskOptions,
): Promise<PdfSummary> {
  try {
    return await engine.runOperation('inspectPdf', { uri }, task);
  } catch (error) {
    if (!hasErrorCode(error, 'passwordRequired')) throw error;
    return { pageCount: UNKNOWN_PAGE_COUNT, isEncrypted: true };
  }
}
