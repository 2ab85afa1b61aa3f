import type { DocumentFile } from '@/storage/FileStore';

import type { Services } from '../Services';

/** Runs a step that is repeated later if it fails, so its failure does not fail the caller. */
export async function runBestEffort(runStep: () => Promise<void>): Promise<void> {
  try {
    await runStep();
  } catch (error) {
    console.warn('A best-effort storage step failed', error);
  }
}

export async function deleteOrphanFiles(services: Services, files: DocumentFile[]): Promise<void> {
  if (files.length === 0) return;
  for (const file of files) await services.files.deleteDocumentFiles(file);
  await services.orphanFiles.removeRecords(files);
}

/** Deletes the kept sources of jobs that are done or no longer exist. */
export async function deleteUnusedSources({ files, fileSystem, jobs }: Services): Promise<void> {
  const sourceJobIds = await files.listSourceJobIds();
  const incompleteJobIds = new Set(await jobs.listIncompleteJobIds());
  for (const jobId of sourceJobIds) {
    if (!incompleteJobIds.has(jobId)) await fileSystem.deleteFile(files.getSourceUri(jobId));
  }
}
