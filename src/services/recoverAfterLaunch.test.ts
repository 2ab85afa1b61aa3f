import { FAULT_TYPES, injectFaultAtEachCall } from '@test/support/faultInjection';
import { createTestDeviceApis, openTestServices } from '@test/support/nodeServices';
import {
  addDocument,
  addJob,
  createSaveRequest,
  listFileUris,
} from '@test/support/storageFixtures';

import { recoverAfterLaunch } from './recoverAfterLaunch';
import { openServices } from './Services';

it.each(['pending', 'loading', 'rendering'] as const)('fails a job left %s', async (state) => {
  const services = await openTestServices();
  const job = await addJob(services, { state });

  await recoverAfterLaunch(services);

  expect(await services.jobs.getJob(job.id)).toMatchObject({
    state: 'failed',
    errorCode: 'interrupted',
    error: 'Pagefold was closed before this conversion finished.',
  });
});

it('keeps the error of a job that had already failed', async () => {
  const services = await openTestServices();
  const job = await addJob(services, { state: 'failed', errorCode: 'offline', error: 'Offline' });

  await recoverAfterLaunch(services);

  expect(await services.jobs.getJob(job.id)).toEqual(job);
});

it('keeps only the sources that Retry needs', async () => {
  const services = await openTestServices();
  const interruptedJob = await addJob(services);
  await addJob(services, { state: 'done' });
  await services.jobs.deleteJob((await addJob(services)).id);

  await recoverAfterLaunch(services);

  expect(await services.files.listSourceJobIds()).toEqual([interruptedJob.id]);
});

it('purges temporary files', async () => {
  const services = await openTestServices();
  await createSaveRequest(services);

  await recoverAfterLaunch(services);

  expect(listFileUris(services.fileSystem.cacheDirectoryUri)).toEqual([]);
});

it('deletes no PDF when the database has been lost', async () => {
  const deviceApis = await createTestDeviceApis();
  const document = await addDocument(await openServices(deviceApis));
  const { database: emptyDatabase } = await createTestDeviceApis();

  const { files, fileSystem } = await openServices({ ...deviceApis, database: emptyDatabase });

  expect(listFileUris(fileSystem.documentDirectoryUri)).toEqual([files.getDocumentUri(document)]);
});

it.each(FAULT_TYPES)('completes at the next launch after any %s', (faultType) =>
  injectFaultAtEachCall(faultType, {
    async setUp(services) {
      const deletedDocument = await addDocument(services);
      await services.documents.deleteDocumentRows([deletedDocument.id]);
      return services.files.getDocumentUri(await addDocument(services));
    },
    runOperation: recoverAfterLaunch,
    async verifyState({ fileSystem, orphanFiles }, keptUri, isResolved) {
      expect(isResolved).toBe(true);
      expect(listFileUris(fileSystem.documentDirectoryUri)).toEqual([keptUri]);
      expect(await orphanFiles.listOrphanFiles()).toEqual([]);
    },
  }),
);
