import type { ConversionJob } from '@/domain/conversionJob';
import { AppError } from '@/domain/errors';
import type { PageRuleLayout } from '@/domain/layout';
import type { LibraryDocument } from '@/domain/library';
import type { TaskOptions } from '@/domain/task';

import { prepareLocalSource } from '../import/prepareLocalSource';
import type { Services } from '../Services';
import { populateTemporaryDirectory } from '../temporaryFiles';
import { importRemotePdf } from './importRemotePdf';

export const LOAD_TIMEOUT_MS = 30_000;

/** What the Preview's web view opens. */
export interface PageSource {
  type: 'page';
  uri: string;
  contentType: 'remotePage' | 'localPage';
  /** The temporary directory of a local page, which the caller deletes. */
  directoryUri: string | null;
  blockedResourceCount: number;
  pageRuleLayout?: PageRuleLayout;
}

export type LoadedSource = PageSource | { type: 'pdf'; document: LibraryDocument };

async function loadRemoteSource(
  services: Services,
  job: ConversionJob,
  task: TaskOptions,
): Promise<LoadedSource> {
  if (!(await services.network.isOnline())) {
    throw new AppError('offline', `no network connection for source ${job.source}`);
  }
  const document = await importRemotePdf(services, job, task);
  if (document) return { type: 'pdf', document };
  return {
    type: 'page',
    uri: job.source,
    contentType: 'remotePage',
    directoryUri: null,
    blockedResourceCount: 0,
  };
}

function loadLocalSource(
  services: Services,
  job: ConversionJob,
  task: TaskOptions,
): Promise<PageSource> {
  return populateTemporaryDirectory(services, async (directoryUri) => {
    const { htmlUri, ...details } = await prepareLocalSource(services, { job, directoryUri }, task);
    // Only a first attempt starts from the file's @page rule; a retry keeps the user's layout.
    if (details.pageRuleLayout && job.state === 'pending') {
      await services.jobs.updateJob(job.id, {
        layout: { ...job.layout, ...details.pageRuleLayout },
      });
    }
    return { type: 'page', uri: htmlUri, contentType: 'localPage', directoryUri, ...details };
  });
}

/** Starts or retries a job. An address that serves a PDF is imported, which completes the job. */
export async function loadSource(
  services: Services,
  job: ConversionJob,
  task: TaskOptions = {},
): Promise<LoadedSource> {
  await services.jobs.updateJob(job.id, { state: 'loading' });
  return job.sourceType === 'url'
    ? loadRemoteSource(services, job, task)
    : loadLocalSource(services, job, task);
}
