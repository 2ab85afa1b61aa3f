import { FAULT_TYPES, injectFaultAtEachCall } from '@test/support/faultInjection';
import { openTestServices } from '@test/support/nodeServices';
import {
  addDocument,
  addJob,
  listFileUris,
  NOTE,
  searchTitles,
} from '@test/support/storageFixtures';

import type { Services } from '../Services';
import { deleteDocuments } from './deleteDocuments';

async function addAnnotatedDocument(services: Services, title = 'Document') {
  const document = await addDocument(services, { title, annotations: [NOTE] });
  const thumbnailUri = services.files.getThumbnailUri(document)!;
  await services.fileSystem.writeText(thumbnailUri, 'image');
  return { id: document.id, fileUris: [services.files.getDocumentUri(document), thumbnailUri] };
}

it('deletes the file, the thumbnail and the annotations', async () => {
  const services = await openTestServices();
  const { id } = await addAnnotatedDocument(services);

  await deleteDocuments(services, [id]);

  expect(await services.documents.getDocument(id)).toBeNull();
  expect(await services.annotations.listAnnotations(id)).toEqual([]);
  expect(listFileUris(services.fileSystem.documentDirectoryUri)).toEqual([]);
});

it('keeps a derived document with its own annotations', async () => {
  const services = await openTestServices();
  const parent = await addAnnotatedDocument(services);
  const { id } = await addDocument(services, { parentId: parent.id, annotations: [NOTE] });

  await deleteDocuments(services, [parent.id]);

  expect(await services.documents.getDocument(id)).toMatchObject({ parentId: null });
  expect(await services.annotations.listAnnotations(id)).toEqual([NOTE]);
});

it('keeps the conversion in the history', async () => {
  const services = await openTestServices();
  const job = await addJob(services);
  const document = await addDocument(services, { jobId: job.id });

  await deleteDocuments(services, [document.id]);

  expect(await services.jobs.listJobs()).toMatchObject([{ state: 'done', document: null }]);
});

it.each(FAULT_TYPES)('deletes all documents or none after any %s', (faultType) =>
  injectFaultAtEachCall(faultType, {
    setUp: async (services) => ({
      kept: await addAnnotatedDocument(services, 'Kept'),
      first: await addAnnotatedDocument(services, 'First'),
      second: await addAnnotatedDocument(services, 'Second'),
    }),
    runOperation: (services, { first, second }) => deleteDocuments(services, [first.id, second.id]),
    async verifyState(services, { kept, first, second }, isDeleted) {
      const expectedDocuments = isDeleted ? [kept] : [kept, first, second];

      expect(await searchTitles(services)).toEqual(
        isDeleted ? ['Kept'] : ['Second', 'First', 'Kept'],
      );
      expect(listFileUris(services.fileSystem.documentDirectoryUri)).toEqual(
        expectedDocuments.flatMap(({ fileUris }) => fileUris).sort(),
      );
    },
  }),
);
