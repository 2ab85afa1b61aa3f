import type { ConversionJob } from '@/domain/conversionJob';
import { assertFreeSpace, translateWriteError } from '@/storage/freeSpace';

import type { Services } from '../Services';
import { discardJob } from './discardJob';

type JobSource = Pick<ConversionJob, 'sourceType' | 'source'> & { entryPath?: string | null };

/** Stores a pending job with the user's default mode and layout. */
export async function createJob(
  services: Services,
  { sourceType, source, entryPath = null }: JobSource,
): Promise<ConversionJob> {
  const { defaultMode, defaultLayout } = services.settings.getSettings();
  const job: ConversionJob = {
    id: services.createId(),
    sourceType,
    source,
    entryPath,
    mode: defaultMode,
    selectionRules: [],
    layout: defaultLayout,
    state: 'pending',
    error: null,
    errorCode: null,
    documentId: null,
    createdAt: new Date().toISOString(),
  };
  await services.jobs.createJob(job);
  return job;
}

/** The job keeps its own copy of `html`, so that Retry does not depend on later edits. */
export async function createCodeJob(services: Services, html: string): Promise<ConversionJob> {
  const { fileSystem, files } = services;
  await assertFreeSpace(fileSystem, html.length);
  const job = await createJob(services, { sourceType: 'code', source: '' });
  try {
    await translateWriteError(fileSystem, () =>
      fileSystem.writeText(files.getSourceUri(job.id), html),
    );
  } catch (error) {
    await discardJob(services, job.id);
    throw error;
  }
  return job;
}
