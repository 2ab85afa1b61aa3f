import pLimit from 'p-limit';

import { hasErrorCode } from '@/domain/errors';
import type { LibraryDocument } from '@/domain/library';
import { throwIfCancelled } from '@/domain/task';
import { moveVerifiedFile } from '@/storage/verifiedFiles';

import type { Services } from '../Services';
import { runInTemporaryDirectory } from '../temporaryFiles';

/** Sharp at the widest list thumbnail on a 3x screen. */
const THUMBNAIL_WIDTH_PX = 144;

// One render at a time bounds the engine's memory, and lets rows that scrolled away drop out.
const enqueueRender = pLimit(1);

function renderThumbnail(
  services: Services,
  document: LibraryDocument,
  thumbnailUri: string,
): Promise<void> {
  const { documents, engine, files, fileSystem } = services;
  return runInTemporaryDirectory(services, async (directoryUri) => {
    const uri = files.getDocumentUri(document);
    const outputUri = `${directoryUri}thumbnail.jpg`;
    await engine.runOperation('renderThumbnail', { uri, outputUri, widthPx: THUMBNAIL_WIDTH_PX });
    const sizeBytes = await moveVerifiedFile(fileSystem, outputUri, thumbnailUri);
    const isDocumentDeleted = (await documents.getDocument(document.id)) === null;
    if (isDocumentDeleted) await fileSystem.deleteFile(thumbnailUri);
    else await documents.setThumbnailSize(document.id, sizeBytes);
  });
}

async function createThumbnailFile(
  services: Services,
  document: LibraryDocument,
  thumbnailUri: string,
): Promise<void> {
  try {
    await renderThumbnail(services, document, thumbnailUri);
  } catch (error) {
    if (!hasErrorCode(error, 'engineCrashed') && !hasErrorCode(error, 'operationTimeout'))
      throw error;
    // An empty file records the failure, so the document does not stop the engine at every display.
    await services.fileSystem.writeText(thumbnailUri, '');
  }
}

/**
 * Returns the URI of the first page's image, which is rendered on first use, or null if the
 * document is encrypted or too complex to render. `signal` cancels a render only while it is queued.
 */
export async function ensureThumbnail(
  services: Services,
  document: LibraryDocument,
  signal?: AbortSignal,
): Promise<string | null> {
  const thumbnailUri = services.files.getThumbnailUri(document);
  if (thumbnailUri === null) return null;
  const getThumbnailSize = (): Promise<number | null> =>
    services.fileSystem.getFileSize(thumbnailUri);

  let sizeBytes = await getThumbnailSize();
  sizeBytes ??= await enqueueRender(async () => {
    throwIfCancelled(signal);
    if ((await getThumbnailSize()) === null)
      await createThumbnailFile(services, document, thumbnailUri);
    return getThumbnailSize();
  });
  return sizeBytes ? thumbnailUri : null;
}
