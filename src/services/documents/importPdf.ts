import type { PdfSummary } from '@/bridge/engine/pdfOperations';
import { hasErrorCode } from '@/domain/errors';
import { UNKNOWN_PAGE_COUNT } from '@/domain/formatDocument';
import type { LibraryDocument } from '@/domain/library';
import { throwIfCancelled, type TaskOptions } from '@/domain/task';
import { copyVerifiedFile } from '@/storage/verifiedFiles';

import type { Services } from '../Services';
import { runInTemporaryDirectory } from '../temporaryFiles';
import { saveDocument } from './saveDocument';

interface ImportPdfRequest {
  /** The file is copied, and remains the caller's. */
  uri: string;
  name: string;
  /** Defaults to `name`. */
  sourceRef?: string;
  jobId?: string;
}

async function summarizePdf(
  { engine }: Services,
  uri: string,
  task: TaskOptions,
): Promise<PdfSummary> {
  try {
    return await engine.runOperation('inspectPdf', { uri }, task);
  } catch (error) {
    if (!hasErrorCode(error, 'passwordRequired')) throw error;
    return { pageCount: UNKNOWN_PAGE_COUNT, isEncrypted: true };
  }
}

/** Adds an existing PDF to the library unchanged. An encrypted PDF needs no password for this. */
export async function importPdf(
  services: Services,
  { uri, name, sourceRef = name, jobId }: ImportPdfRequest,
  task: TaskOptions = {},
): Promise<LibraryDocument> {
  const { pageCount, isEncrypted } = await summarizePdf(services, uri, task);
  return runInTemporaryDirectory(services, async (directoryUri) => {
    const temporaryUri = `${directoryUri}import.pdf`;
    await copyVerifiedFile(services.fileSystem, uri, temporaryUri);
    throwIfCancelled(task.signal);
    return saveDocument(services, {
      temporaryUri,
      title: name.replace(/\.pdf$/i, ''),
      sourceType: 'import',
      sourceRef,
      pageCount,
      encrypted: isEncrypted,
      jobId,
    });
  });
}
