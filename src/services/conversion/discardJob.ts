import type { Services } from '../Services';

/**
 * Ends a job that the user left. A first attempt disappears from the history; an abandoned retry
 * returns to its earlier failure and keeps its source.
 */
export async function discardJob(services: Services, jobId: string): Promise<void> {
  const job = await services.jobs.getJob(jobId);
  if (!job || job.state === 'done' || job.state === 'failed') return;
  if (job.error !== null) {
    await services.jobs.updateJob(jobId, { state: 'failed' });
    return;
  }
  await services.jobs.deleteJob(jobId);
  await services.fileSystem.deleteFile(services.files.getSourceUri(jobId));
}
