import { openTestServices } from '@test/support/nodeServices';
import { addDocument, addJob, listFileUris, searchTitles } from '@test/support/storageFixtures';

import type { Services } from '../Services';
import { clearHistory } from './clearHistory';

let services: Services;

beforeEach(async () => {
  services = await openTestServices();
  await addJob(services, { state: 'failed' });
  const job = await addJob(services);
  await addDocument(services, { title: 'Invoice', jobId: job.id });
});

it('deletes the jobs and their kept sources', async () => {
  await clearHistory(services, { deletesDocuments: false });

  expect(await services.jobs.listJobs()).toEqual([]);
  expect(await services.files.listSourceJobIds()).toEqual([]);
});

it('keeps the documents unless deletesDocuments is set', async () => {
  await clearHistory(services, { deletesDocuments: false });

  expect(await searchTitles(services)).toEqual(['Invoice']);
});

it('deletes the documents and their files if deletesDocuments is set', async () => {
  await clearHistory(services, { deletesDocuments: true });

  expect(await searchTitles(services)).toEqual([]);
  expect(listFileUris(services.fileSystem.documentDirectoryUri)).toEqual([]);
});
