import type { Services } from '../Services';
import { runBestEffort, deleteUnusedSources } from './cleanup';
import { deleteDocuments } from './deleteDocuments';

/** Deletes every conversion job with its kept source. Folders, labels and the draft remain. */
export async function clearHistory(
  services: Services,
  { deletesDocuments }: { deletesDocuments: boolean },
): Promise<void> {
  await services.jobs.deleteAllJobs();
  await runBestEffort(() => deleteUnusedSources(services));
  if (!deletesDocuments) return;
  const documents = await services.documents.searchDocuments();
  const documentIds = documents.map(({ id }) => id);
  await deleteDocuments(services, documentIds);
}
