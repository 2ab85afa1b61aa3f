import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync, readAsStringAsync } from 'expo-file-system/legacy';

import type { FileSystem } from '../deviceApis';

/** UTF-8 needs at most three bytes for one UTF-16 code unit. */
const MAX_BYTES_PER_CODE_UNIT = 3;

/** Turns the exception of a synchronous expo-file-system call into a rejection. */
function runAsynchronously<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

/** On a full disk, an append crashes iOS and can truncate silently on Android. */
export function appendToFile(
  uri: string,
  content: string | Uint8Array,
  encoding: 'utf8' | 'base64' = 'utf8',
): void {
  const freeSpaceBytes = Paths.availableDiskSpace;
  if (freeSpaceBytes < content.length * MAX_BYTES_PER_CODE_UNIT) {
    throw new Error(`ENOSPC: ${freeSpaceBytes} free bytes are too few to append to ${uri}`);
  }
  new File(uri).write(content, { append: true, encoding });
}

function getFileSize(uri: string): number | null {
  const file = new File(uri);
  return file.exists ? file.size : null;
}

function listDirectory(directoryUri: string): string[] {
  return new Directory(directoryUri)
    .list()
    .map((entry) => (entry instanceof Directory ? `${entry.name}/` : entry.name));
}

export const fileSystem: FileSystem = {
  documentDirectoryUri: Paths.document.uri,
  cacheDirectoryUri: Paths.cache.uri,
  getFileSize: (uri) => runAsynchronously(() => getFileSize(uri)),
  getFreeSpace: () => runAsynchronously(() => Paths.availableDiskSpace),
  // Only the legacy API reads a range as base64, and deletes off the JavaScript thread.
  readBase64: (uri, position, length) =>
    readAsStringAsync(uri, { encoding: 'base64', position, length }),
  deleteFile: (uri) => deleteAsync(uri, { idempotent: true }),
  deleteDirectory: (directoryUri) => deleteAsync(directoryUri, { idempotent: true }),
  writeText: (uri, text) => runAsynchronously(() => new File(uri).write(text)),
  appendText: (uri, text) => runAsynchronously(() => appendToFile(uri, text)),
  appendBase64: (uri, base64) => runAsynchronously(() => appendToFile(uri, base64, 'base64')),
  copyFile: async (sourceUri, destinationUri) =>
    new File(sourceUri).copy(new File(destinationUri), { overwrite: true }),
  moveFile: async (sourceUri, destinationUri) =>
    new File(sourceUri).move(new File(destinationUri), { overwrite: true }),
  createDirectory: (directoryUri) =>
    runAsynchronously(() =>
      new Directory(directoryUri).create({ intermediates: true, idempotent: true }),
    ),
  listDirectory: (directoryUri) => runAsynchronously(() => listDirectory(directoryUri)),
};
