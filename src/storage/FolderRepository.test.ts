import type { Services } from '@/services/Services';
import { openTestServices } from '@test/support/nodeServices';
import { addDocument, searchTitles } from '@test/support/storageFixtures';

let services: Services;

beforeEach(async () => {
  services = await openTestServices();
});

it('lists folders by name with their document counts', async () => {
  const folder = await services.folders.createFolder('Work');
  await services.folders.createFolder('  école ');
  await services.documents.moveDocuments([(await addDocument(services)).id], folder.id);

  expect(await services.folders.listFolders()).toMatchObject([
    { name: 'école', documentCount: 0 },
    { name: 'Work', documentCount: 1 },
  ]);
});

it('accepts a name of 60 code points', async () => {
  const name = '📁'.repeat(60);
  expect(await services.folders.createFolder(name)).toMatchObject({ name });
});

it.each([
  ['nameEmpty', ' \n'],
  ['nameTooLong', 'x'.repeat(61)],
  ['duplicateFolderName', ' РАБОТА'],
])('rejects a name with %s', async (code, name) => {
  await services.folders.createFolder('Работа');

  await expect(services.folders.createFolder(name)).rejects.toMatchObject({ code });
});

it('distinguishes names that differ in an accent', async () => {
  await services.folders.createFolder('Año');
  await services.folders.createFolder('Ano');

  expect(await services.folders.listFolders()).toHaveLength(2);
});

it('lets a rename change only the case', async () => {
  const folder = await services.folders.createFolder('work');
  await services.folders.renameFolder(folder.id, 'Work');

  expect(await services.folders.listFolders()).toMatchObject([{ name: 'Work' }]);
});

it('rejects a rename to the name of another folder', async () => {
  await services.folders.createFolder('Work');
  const folder = await services.folders.createFolder('Home');

  await expect(services.folders.renameFolder(folder.id, 'work')).rejects.toMatchObject({
    code: 'duplicateFolderName',
  });
});

it('moves the documents of a deleted folder to Unfiled', async () => {
  const folder = await services.folders.createFolder('Work');
  await addDocument(services, { title: 'Invoice', folderId: folder.id });

  await services.folders.deleteFolder(folder.id);

  expect(await searchTitles(services, { folderId: null })).toEqual(['Invoice']);
});
