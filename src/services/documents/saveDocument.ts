import { toDocumentTitle } from '@/domain/fileName';
import type { LibraryDocument } from '@/domain/library';
import type { NewDocument } from '@/storage/insertDocument';
import { moveVerifiedFile } from '@/storage/verifiedFiles';

import type { Services } from '../Services';
import { runBestEffort, deleteOrphanFiles } from './cleanup';

export interface SaveDocumentRequest extends Omit<NewDocument, 'id' | 'filePath' | 'sizeBytes'> {
  /** A complete PDF, which is moved into the library, or deleted if the save fails. */
  temporaryUri: string;
}

type PendingDocument = SaveDocumentRequest & Pick<NewDocument, 'id' | 'filePath'>;

async function commitDocuments(
  services: Services,
  pendingDocuments: PendingDocument[],
): Promise<LibraryDocument[]> {
  await services.orphanFiles.addRecords(pendingDocuments);
  const newDocuments: NewDocument[] = [];
  for (const { temporaryUri, ...document } of pendingDocuments) {
    const documentUri = services.files.getDocumentUri(document);
    const sizeBytes = await moveVerifiedFile(services.fileSystem, temporaryUri, documentUri);
    newDocuments.push({ ...document, sizeBytes });
  }
  return services.documents.insertDocuments(newDocuments);
}

async function discardFiles(
  services: Services,
  pendingDocuments: PendingDocument[],
): Promise<void> {
  for (const { temporaryUri } of pendingDocuments) {
    await services.fileSystem.deleteFile(temporaryUri);
  }
  // A commit can take effect and still report an error; its files then have no orphan record.
  const pendingIds = new Set(pendingDocuments.map(({ id }) => id));
  const orphanFiles = await services.orphanFiles.listOrphanFiles();
  const unsavedFiles = orphanFiles.filter(({ id }) => pendingIds.has(id));
  await deleteOrphanFiles(services, unsavedFiles);
}

async function deleteJobSources(
  { fileSystem, files }: Services,
  requests: SaveDocumentRequest[],
): Promise<void> {
  for (const { jobId } of requests) {
    if (jobId) await fileSystem.deleteFile(files.getSourceUri(jobId));
  }
}

/** Adds all of the documents to the library, or none. */
export async function saveDocuments(
  services: Services,
  requests: SaveDocumentRequest[],
): Promise<LibraryDocument[]> {
  const pendingDocuments = requests.map((request) => {
    const id = services.createId();
    const filePath = services.files.getDocumentPath(id);
    return { ...request, id, filePath, title: toDocumentTitle(request.title) };
  });
  try {
    const documents = await commitDocuments(services, pendingDocuments);
    await runBestEffort(() => deleteJobSources(services, requests));
    return documents;
  } catch (error) {
    await runBestEffort(() => discardFiles(services, pendingDocuments));
    throw error;
  }
}

export async function saveDocument(
  services: Services,
  request: SaveDocumentRequest,
): Promise<LibraryDocument> {
  const [document] = await saveDocuments(services, [request]);
  if (!document) throw new Error(`saveDocuments returned no document for ${request.temporaryUri}`);
  return document;
}
