import type { FileSystem } from '@/adapters/deviceApis';
import { AppError } from '@/domain/errors';

import { assertFreeSpace, translateWriteError } from './freeSpace';

async function getExistingFileSize(fileSystem: FileSystem, uri: string): Promise<number> {
  const sizeBytes = await fileSystem.getFileSize(uri);
  if (sizeBytes === null) throw new AppError('fileMissing', `no file exists at uri ${uri}`);
  return sizeBytes;
}

// On Android, a nearly full disk can truncate a write without an error.
async function assertFileSize(
  fileSystem: FileSystem,
  uri: string,
  expectedBytes: number,
): Promise<void> {
  const sizeBytes = await fileSystem.getFileSize(uri);
  if (sizeBytes !== expectedBytes) {
    throw new Error(`uri ${uri} has sizeBytes ${sizeBytes}, expected ${expectedBytes}`);
  }
}

/** Rejects with `fileMissing` or `storageFull`; the caller deletes a partial destination. */
export async function copyVerifiedFile(
  fileSystem: FileSystem,
  sourceUri: string,
  destinationUri: string,
): Promise<void> {
  const sizeBytes = await getExistingFileSize(fileSystem, sourceUri);
  await assertFreeSpace(fileSystem, sizeBytes);
  await translateWriteError(fileSystem, async () => {
    await fileSystem.copyFile(sourceUri, destinationUri);
    await assertFileSize(fileSystem, destinationUri, sizeBytes);
  });
}

/** Returns the size of the file in bytes, and rejects as `copyVerifiedFile` does. */
export async function moveVerifiedFile(
  fileSystem: FileSystem,
  sourceUri: string,
  destinationUri: string,
): Promise<number> {
  const sizeBytes = await getExistingFileSize(fileSystem, sourceUri);
  await translateWriteError(fileSystem, async () => {
    if (sizeBytes === 0) throw new Error(`sourceUri ${sourceUri} is empty`);
    await fileSystem.moveFile(sourceUri, destinationUri);
    await assertFileSize(fileSystem, destinationUri, sizeBytes);
  });
  return sizeBytes;
}
