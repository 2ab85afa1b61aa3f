import type { ConversionJob } from '@/domain/conversionJob';
import { DEFAULT_LAYOUT } from '@/domain/layout';
import { openTestServices } from '@test/support/nodeServices';
import { addDocument, addJob } from '@test/support/storageFixtures';

it('updates only the given fields', async () => {
  const services = await openTestServices();
  const job = await addJob(services, { error: 'No connection.' });
  const changes: Partial<ConversionJob> = {
    selectionRules: [{ selector: 'aside', action: 'hide', label: 'Sidebar' }],
    layout: { ...DEFAULT_LAYOUT, paper: 'Letter' },
    error: null,
  };

  await services.jobs.updateJob(job.id, changes);

  expect(await services.jobs.getJob(job.id)).toEqual({ ...job, ...changes });
});

it('lists the newest jobs first, each with its document', async () => {
  const services = await openTestServices();
  const newestJob = await addJob(services, { createdAt: '2027-01-03T00:00:00.000Z' });
  await addJob(services, { createdAt: '2027-01-01T00:00:00.000Z' });
  const doneJob = await addJob(services, { createdAt: '2027-01-02T00:00:00.000Z' });
  const document = await addDocument(services, { jobId: doneJob.id });

  expect(await services.jobs.listJobs(2)).toMatchObject([
    { id: newestJob.id, document: null },
    { id: doneJob.id, document },
  ]);
});
