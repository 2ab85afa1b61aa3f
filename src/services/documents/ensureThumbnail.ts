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

/** Documents whose rendering stopped the engine. They are tried again only after the next launch. */
const unrenderableDocumentIds = new Set<string>();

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

async function hasThumbnail({ fileSystem }: Services, thumbnailUri: string): Promise<boolean> {
  return Boolean(await fileSystem.getFileSize(thumbnailUri));
}

/**
 * Returns the URI of the first page's image, which is rendered on first use, or null if the
 * document is encrypted or has stopped the engine. `signal` cancels only a render that is queued.
 */
export async function ensureThumbnail(
  services: Services,
  document: LibraryDocument,
  signal?: AbortSignal,
): Promise<string | null> {
  const thumbnailUri = services.files.getThumbnailUri(document);
  if (thumbnailUri === null || (await hasThumbnail(services, thumbnailUri))) return thumbnailUri;

  return enqueueRender(async () => {
    throwIfCancelled(signal);
    if (unrenderableDocumentIds.has(document.id)) return null;
    if (await hasThumbnail(services, thumbnailUri)) return thumbnailUri;
    try {
      await renderThumbnail(services, document, thumbnailUri);
      return thumbnailUri;
    } catch (error) {
      if (hasErrorCode(error, 'engineCrashed') || hasErrorCode(error, 'operationTimeout')) {
        unrenderableDocumentIds.add(document.id);
      }
      throw error;
    }
  });
}
