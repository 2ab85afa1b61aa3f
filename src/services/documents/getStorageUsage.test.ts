import { openTestServices } from '@test/support/nodeServices';
import { addDocument, addJob } from '@test/support/storageFixtures';

import { getStorageUsage } from './getStorageUsage';

it('sums documents, thumbnails and kept sources separately', async () => {
  const services = await openTestServices();
  const document = await addDocument(services, { content: 'x'.repeat(100) });
  await addDocument(services, { content: 'x'.repeat(200) });
  await services.documents.setThumbnailSize(document.id, 40);
  const job = await addJob(services, { state: 'failed' });
  await services.fileSystem.writeText(services.files.getSourceUri(job.id), 'x'.repeat(5));

  expect(await getStorageUsage(services)).toEqual({
    documentCount: 2,
    documentBytes: 300,
    previewBytes: 40,
    sourceBytes: 5,
  });
});
