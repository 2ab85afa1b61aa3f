import pLimit from 'p-limit';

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

/**
 * Returns the URI of the first page's image, which is rendered on first use, or null for an
 * encrypted document. `signal` cancels a render only while it is queued.
 */
export async function ensureThumbnail(
  services: Services,
  document: LibraryDocument,
  signal?: AbortSignal,
): Promise<string | null> {
  const thumbnailUri = services.files.getThumbnailUri(document);
  if (thumbnailUri === null) return null;
  const hasThumbnail = async (): Promise<boolean> =>
    Boolean(await services.fileSystem.getFileSize(thumbnailUri));
  if (await hasThumbnail()) return thumbnailUri;

  await enqueueRender(async () => {
    throwIfCancelled(signal);
    if (!(await hasThumbnail())) await renderThumbnail(services, document, thumbnailUri);
  });
  return thumbnailUri;
}
