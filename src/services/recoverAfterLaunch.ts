import { AppError } from '@/domain/errors';

import { runBestEffort, deleteOrphanFiles, deleteUnusedSources } from './documents/cleanup';
import type { Services } from './Services';
import { purgeTemporaryFiles } from './temporaryFiles';

/**
 * Completes what the previous process left unfinished. The steps that free space come first, and
 * no failed step prevents the launch, so the library also opens on a full disk.
 */
export async function recoverAfterLaunch(services: Services): Promise<void> {
  const { fileSystem, jobs, orphanFiles } = services;
  await runBestEffort(() => purgeTemporaryFiles(fileSystem));
  await runBestEffort(async () => deleteOrphanFiles(services, await orphanFiles.listOrphanFiles()));
  await runBestEffort(() => deleteUnusedSources(services));
  await runBestEffort(() =>
    jobs.failActiveJobs(new AppError('interrupted', 'the process ended during the job')),
  );
}
