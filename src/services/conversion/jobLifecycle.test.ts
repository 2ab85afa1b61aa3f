import { AppError } from '@/domain/errors';
import { openTestServices } from '@test/support/nodeServices';

import type { Services } from '../Services';
import { createCodeJob } from './createJob';
import { discardJob } from './discardJob';
import { failJob } from './failJob';

let services: Services;
let jobId: string;

beforeEach(async () => {
  services = await openTestServices();
  jobId = (await createCodeJob(services, '<h1>Hi</h1>')).id;
});

it('stores the user-facing text of a failure', async () => {
  await failJob(services, jobId, new AppError('storageFull', 'ENOSPC'));
  expect(await services.jobs.getJob(jobId)).toMatchObject({
    state: 'failed',
    error: 'Not enough space.',
  });
});

it('does not record a cancellation as a failure', async () => {
  await failJob(services, jobId, new AppError('cancelled', 'signal was aborted'));
  expect(await services.jobs.getJob(jobId)).toMatchObject({ state: 'pending', error: null });
});

it('removes an abandoned first attempt with its source', async () => {
  await discardJob(services, jobId);
  expect(await services.jobs.getJob(jobId)).toBeNull();
  expect(await services.fileSystem.getFileSize(services.files.getSourceUri(jobId))).toBeNull();
});

it('returns an abandoned retry to its earlier failure', async () => {
  await failJob(services, jobId, new AppError('printFailed', 'no result'));
  await services.jobs.updateJob(jobId, { state: 'loading' });
  await discardJob(services, jobId);
  expect(await services.jobs.getJob(jobId)).toMatchObject({
    state: 'failed',
    errorCode: 'printFailed',
  });
});
