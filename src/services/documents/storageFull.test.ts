import type { DeviceApis } from '@/adapters/deviceApis';
import { getUserMessage } from '@/domain/errors';
import type { LibraryDocument } from '@/domain/library';
import { createTestDeviceApis } from '@test/support/nodeServices';
import {
  addDocument,
  createSaveRequest,
  listFileUris,
  NOTE,
  searchTitles,
} from '@test/support/storageFixtures';

import { openServices, type Services } from '../Services';
import { saveDocument } from './saveDocument';
import { shareDocument } from './shareDocument';

const LARGE_TEXT = 'x'.repeat(500_000);

let deviceApis: DeviceApis;
let services: Services;
let existingDocument: LibraryDocument;

beforeEach(async () => {
  deviceApis = await createTestDeviceApis();
  services = await openServices(deviceApis);
  existingDocument = await addDocument(services, { title: 'Existing' });
});

function exhaustFreeSpace() {
  jest.spyOn(deviceApis.fileSystem, 'getFreeSpace').mockResolvedValue(0);
}

/** SQLite raises a limit below the current size to that size, and reports SQLITE_FULL beyond it. */
async function limitDatabaseSize() {
  const connection = await deviceApis.database.openConnection();
  await connection.executeScript('PRAGMA max_page_count = 1');
}

function writePartialFile(_sourceUri: string, destinationUri: string) {
  return deviceApis.fileSystem.writeText(destinationUri, '%PDF');
}

async function expectFailureWithoutChanges(operation: Promise<unknown>) {
  const { files, fileSystem } = services;
  expect(await operation.catch(getUserMessage)).toBe('Not enough space.');
  expect(await searchTitles(services)).toEqual(['Existing']);
  expect(listFileUris(fileSystem.documentDirectoryUri)).toEqual([
    files.getDocumentUri(existingDocument),
  ]);
  expect(listFileUris(fileSystem.cacheDirectoryUri)).toEqual([]);
}

it('removes the partial file of a failed move', async () => {
  const request = await createSaveRequest(services);
  exhaustFreeSpace();
  jest.spyOn(deviceApis.fileSystem, 'moveFile').mockImplementation(async (...uris) => {
    await writePartialFile(...uris);
    throw new Error('ENOSPC');
  });

  await expectFailureWithoutChanges(saveDocument(services, request));
});

it('detects a move that was truncated without an error', async () => {
  const request = await createSaveRequest(services);
  exhaustFreeSpace();
  jest.spyOn(deviceApis.fileSystem, 'moveFile').mockImplementation(writePartialFile);

  await expectFailureWithoutChanges(saveDocument(services, request));
});

it('removes the moved file when the database is full', async () => {
  await limitDatabaseSize();

  await expectFailureWithoutChanges(
    addDocument(services, { annotations: [{ ...NOTE, text: LARGE_TEXT }] }),
  );
});

it('shares nothing when the copy does not fit', async () => {
  const sharing = { shareFile: jest.fn() };
  exhaustFreeSpace();

  await expectFailureWithoutChanges(shareDocument(services, sharing, existingDocument));
  expect(sharing.shareFile).not.toHaveBeenCalled();
});

it('keeps the previous draft when the database is full', async () => {
  await services.draft.saveDraft('<h1>Hi</h1>');
  await limitDatabaseSize();

  await expectFailureWithoutChanges(services.draft.saveDraft(LARGE_TEXT));
  expect(await services.draft.getDraft()).toBe('<h1>Hi</h1>');
});

it('keeps the previous settings when they cannot be written', async () => {
  exhaustFreeSpace();
  jest.spyOn(deviceApis.settingsStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  await expectFailureWithoutChanges(services.settings.updateSettings({ appearance: 'dark' }));
  expect(services.settings.getSettings().appearance).toBe('system');
});
