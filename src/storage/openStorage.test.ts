import type { DeviceApis } from '@/adapters/deviceApis';
import { openServices } from '@/services/Services';
import { createTestDeviceApis } from '@test/support/nodeServices';
import { addDocument, listFileUris } from '@test/support/storageFixtures';

import { openStorage } from './openStorage';

let deviceApis: DeviceApis;

beforeEach(async () => {
  deviceApis = await createTestDeviceApis();
});

it('restores a draft of 2 MB', async () => {
  const html = 'é'.repeat(1024 * 1024);
  await (await openStorage(deviceApis)).draft.saveDraft(html);

  const { draft } = await openStorage(deviceApis);

  expect(await draft.getDraft()).toBe(html);
});

it('has no draft after empty text is saved', async () => {
  const { draft } = await openStorage(deviceApis);
  await draft.saveDraft('<h1>Hi</h1>');
  await draft.saveDraft('');

  expect(await draft.hasDraft()).toBe(false);
});

it('restores the result of concurrent settings updates', async () => {
  const { settings } = await openStorage(deviceApis);
  await Promise.all([
    settings.updateSettings({ appearance: 'dark' }),
    settings.updateSettings({ defaultMode: 'article' }),
  ]);

  const restoredSettings = (await openStorage(deviceApis)).settings.getSettings();

  expect(restoredSettings).toMatchObject({ appearance: 'dark', defaultMode: 'article' });
});

it('notifies a listener of writes until it unsubscribes', async () => {
  const storage = await openStorage(deviceApis);
  const listener = jest.fn();
  const unsubscribe = storage.subscribeToChanges(listener);

  await storage.folders.createFolder('Work');
  await storage.settings.updateSettings({ appearance: 'dark' });
  unsubscribe();
  await storage.folders.createFolder('Home');

  expect(listener).toHaveBeenCalledTimes(2);
});

it('deletes nothing when the database cannot be opened', async () => {
  const document = await addDocument(await openServices(deviceApis));
  jest.spyOn(deviceApis.database, 'openConnection').mockRejectedValueOnce(new Error('I/O error'));

  await expect(openServices(deviceApis)).rejects.toThrow('I/O error');

  const { documents, files, fileSystem } = await openServices(deviceApis);
  expect(await documents.getDocument(document.id)).toEqual(document);
  expect(listFileUris(fileSystem.documentDirectoryUri)).toEqual([files.getDocumentUri(document)]);
});

it('rejects a database with a newer schema version', async () => {
  const connection = await deviceApis.database.openConnection();
  await connection.executeScript('PRAGMA user_version = 1000');

  await expect(openStorage(deviceApis)).rejects.toMatchObject({ code: 'databaseTooNew' });
});
