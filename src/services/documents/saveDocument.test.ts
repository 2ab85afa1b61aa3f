import { readFileSync } from 'node:fs';

import { FAULT_TYPES, injectFaultAtEachCall } from '@test/support/faultInjection';
import { openTestServices } from '@test/support/nodeServices';
import {
  addDocument,
  addJob,
  createSaveRequest,
  FILE_CONTENT,
  listFileUris,
  NOTE,
  searchTitles,
} from '@test/support/storageFixtures';

import type { Services } from '../Services';
import { saveDocuments } from './saveDocument';

describe('saveDocument', () => {
  let services: Services;
  beforeEach(async () => {
    services = await openTestServices();
  });

  it('moves the file into the library', async () => {
    const document = await addDocument(services);

    expect(readFileSync(new URL(services.files.getDocumentUri(document)), 'utf8')).toBe(
      FILE_CONTENT,
    );
    expect(listFileUris(services.fileSystem.cacheDirectoryUri)).toEqual([]);
  });

  it('returns the document as it is stored', async () => {
    const document = await addDocument(services, { encrypted: true });

    expect(document).toMatchObject({ sizeBytes: FILE_CONTENT.length, encrypted: true });
    expect(await services.documents.getDocument(document.id)).toEqual(document);
  });

  it('marks a retried job as done and clears its error', async () => {
    const job = await addJob(services, { error: 'No connection.', errorCode: 'offline' });
    const document = await addDocument(services, { jobId: job.id });

    expect(await services.jobs.getJob(job.id)).toMatchObject({
      state: 'done',
      documentId: document.id,
      error: null,
      errorCode: null,
    });
  });

  it('deletes the kept source of the job', async () => {
    const job = await addJob(services);
    await addDocument(services, { jobId: job.id });

    expect(await services.files.listSourceJobIds()).toEqual([]);
  });

  it('gives a derived document the folder and labels of its parent', async () => {
    const folder = await services.folders.createFolder('Work');
    const label = await services.labels.createLabel({ name: 'Tax', color: '#D97706' });
    const parent = await addDocument(services, { folderId: folder.id });
    await services.labels.addDocumentLabel(parent.id, label.id);

    const { id: documentId } = await addDocument(services, { parentId: parent.id });

    expect(await services.documents.searchDocuments({ documentId })).toMatchObject([
      { parentId: parent.id, folderName: 'Work', labels: [label] },
    ]);
  });

  it('omits a parent and a folder that were deleted in the meantime', async () => {
    const document = await addDocument(services, { parentId: 'deleted', folderId: 'deleted' });

    expect(document).toMatchObject({ parentId: null, folderId: null });
  });

  it('stores annotations', async () => {
    const document = await addDocument(services, { annotations: [NOTE] });

    expect(await services.annotations.listAnnotations(document.id)).toEqual([NOTE]);
  });

  it('stores no annotation text for an encrypted document', async () => {
    const { id } = await addDocument(services, { annotations: [NOTE], encrypted: true });

    expect(await services.annotations.listAnnotations(id)).toEqual([{ ...NOTE, text: null }]);
  });

  it('rejects an empty file', async () => {
    await expect(addDocument(services, { content: '' })).rejects.toThrow('is empty');
    expect(await searchTitles(services)).toEqual([]);
  });
});

it.each(FAULT_TYPES)('saves all documents or none after any %s', (faultType) =>
  injectFaultAtEachCall(faultType, {
    async setUp(services) {
      await addDocument(services, { title: 'Existing' });
      const { id: jobId } = await addJob(services);
      const requests = [
        await createSaveRequest(services, { title: 'First', jobId, annotations: [NOTE] }),
        await createSaveRequest(services, { title: 'Second' }),
      ];
      return { jobId, requests };
    },
    runOperation: (services, { requests }) => saveDocuments(services, requests),
    async verifyState(services, { jobId }, isSaved) {
      const { documents, files, fileSystem, jobs } = services;
      const listItems = await documents.searchDocuments();
      const expectedUris = listItems.map((document) => files.getDocumentUri(document));
      if (!isSaved) expectedUris.push(files.getSourceUri(jobId));

      expect(await searchTitles(services)).toEqual(
        isSaved ? ['Second', 'First', 'Existing'] : ['Existing'],
      );
      expect(await jobs.getJob(jobId)).toMatchObject({ state: isSaved ? 'done' : 'failed' });
      expect(listFileUris(fileSystem.documentDirectoryUri)).toEqual(expectedUris.sort());
      expect(listFileUris(fileSystem.cacheDirectoryUri)).toEqual([]);
    },
  }),
);
