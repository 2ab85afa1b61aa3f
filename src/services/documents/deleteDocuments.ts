import type { Services } from '../Services';
import { runBestEffort, deleteOrphanFiles } from './cleanup';

/** Deletes documents with their files, thumbnails and annotations. Derived documents remain. */
export async function deleteDocuments(services: Services, documentIds: string[]): Promise<void> {
  const deletedDocuments = await services.documents.deleteDocumentRows(documentIds);
  await runBestEffort(() => deleteOrphanFiles(services, deletedDocuments));
}
