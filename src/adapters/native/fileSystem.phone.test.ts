import { deleteAsync, readAsStringAsync } from 'expo-file-system/legacy';

import { Directory, File, nativeFileCalls, Paths } from '@test/phone/expoFileSystemMock';

import { fileSystem } from './fileSystem';

jest.mock('expo-file-system', () => jest.requireActual<object>('@test/phone/expoFileSystemMock'));
jest.mock('expo-file-system/legacy', () => ({
  deleteAsync: jest.fn(),
  readAsStringAsync: jest.fn(),
}));

const URI = 'file:///cache/a.pdf';

beforeEach(() => {
  jest.clearAllMocks();
  Paths.availableDiskSpace = 1e9;
});

it('returns null as the size of a missing file', async () => {
  expect(await fileSystem.getFileSize(URI)).toBeNull();
});

it('reads a range as base64', async () => {
  await fileSystem.readBase64(URI, 0, 512);
  expect(readAsStringAsync).toHaveBeenCalledWith(URI, {
    encoding: 'base64',
    position: 0,
    length: 512,
  });
});

it('appends base64 without decoding it', async () => {
  await fileSystem.appendBase64(URI, 'JVBERg==');
  expect(nativeFileCalls.write).toHaveBeenCalledWith(URI, 'JVBERg==', {
    append: true,
    encoding: 'base64',
  });
});

it('rejects an append to a full disk before the native call', async () => {
  Paths.availableDiskSpace = 2;
  await expect(fileSystem.appendText(URI, 'text')).rejects.toThrow('ENOSPC');
  expect(nativeFileCalls.write).not.toHaveBeenCalled();
});

it('reports a synchronous native exception as a rejection', async () => {
  nativeFileCalls.write.mockImplementationOnce(() => {
    throw new Error('EACCES');
  });
  await expect(fileSystem.writeText(URI, '')).rejects.toThrow('EACCES');
});

it.each([
  ['copyFile', nativeFileCalls.copy],
  ['moveFile', nativeFileCalls.move],
] as const)('replaces the destination in %s', async (methodName, nativeCall) => {
  await fileSystem[methodName](URI, 'file:///documents/b.pdf');
  expect(nativeCall).toHaveBeenCalledWith(URI, 'file:///documents/b.pdf', { overwrite: true });
});

it.each(['deleteFile', 'deleteDirectory'] as const)(
  'accepts a missing entry in %s',
  async (methodName) => {
    await fileSystem[methodName](URI);
    expect(deleteAsync).toHaveBeenCalledWith(URI, { idempotent: true });
  },
);

it('creates a directory with its parents, even if it exists', async () => {
  await fileSystem.createDirectory('file:///cache/a/b/');
  expect(nativeFileCalls.createDirectory).toHaveBeenCalledWith('file:///cache/a/b/', {
    intermediates: true,
    idempotent: true,
  });
});

it('marks the directories of a listing with a slash', async () => {
  nativeFileCalls.listDirectory.mockReturnValueOnce([
    new File(URI),
    new Directory('file:///cache/Print/'),
  ]);
  expect(await fileSystem.listDirectory('file:///cache/')).toEqual(['a.pdf', 'Print/']);
});
