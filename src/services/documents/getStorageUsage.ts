import type { Services } from '../Services';

export interface StorageUsage {
  documentCount: number;
  documentBytes: number;
  /** The size of the thumbnails. */
  previewBytes: number;
  /** The size of the imported files and editor texts that are kept for Retry. */
  sourceBytes: number;
}

export async function getStorageUsage(services: Services): Promise<StorageUsage> {
  const { documents, files, fileSystem } = services;
  const { documentCount, sizeBytes, thumbnailBytes } = await documents.getTotals();
  let sourceBytes = 0;
  for (const jobId of await files.listSourceJobIds()) {
    sourceBytes += (await fileSystem.getFileSize(files.getSourceUri(jobId))) ?? 0;
  }
  return { documentCount, documentBytes: sizeBytes, previewBytes: thumbnailBytes, sourceBytes };
}
