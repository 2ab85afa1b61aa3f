import type { LibraryDocument } from '@/domain/library';
import { throwIfCancelled, type TaskOptions } from '@/domain/task';
import { copyVerifiedFile } from '@/storage/verifiedFiles';

import type { Services } from '../Services';
import { runInTemporaryDirectory } from '../temporaryFiles';
import { saveDocument } from './saveDocument';
import { summarizePdf } from './summarizePdf';

interface ImportPdfRequest {
  /** The file is copied, and remains the caller's. */
  uri: string;
  name: string;
  /** Defaults to `name`. */
  sourceRef?: string;
  jobId?: string;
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
