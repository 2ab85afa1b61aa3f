import type { DeviceApis, FileSystem } from '@/adapters/deviceApis';
import { translateWriteError } from '@/storage/freeSpace';

type TemporaryFileServices = Pick<DeviceApis, 'fileSystem' | 'createId'>;

const TEMPORARY_DIRECTORY_NAME = 'temporary/';

/** expo-print and expo-document-picker write their results to these cache directories. */
const LIBRARY_DIRECTORY_NAMES = ['Print/', 'DocumentPicker/'];

/** Returns the URI of a new directory, which lasts until it is deleted or the app next starts. */
export async function createTemporaryDirectory({
  fileSystem,
  createId,
}: TemporaryFileServices): Promise<string> {
  const directoryUri = `${fileSystem.cacheDirectoryUri}${TEMPORARY_DIRECTORY_NAME}${createId()}/`;
  await translateWriteError(fileSystem, () => fileSystem.createDirectory(directoryUri));
  return directoryUri;
}

/** Runs `operation` with a new directory, and deletes the directory however it ends. */
export async function runInTemporaryDirectory<Result>(
  services: TemporaryFileServices,
  operation: (directoryUri: string) => Promise<Result>,
): Promise<Result> {
  const directoryUri = await createTemporaryDirectory(services);
  try {
    return await operation(directoryUri);
  } finally {
    await services.fileSystem.deleteDirectory(directoryUri);
  }
}

export async function purgeTemporaryFiles(fileSystem: FileSystem): Promise<void> {
  for (const name of [TEMPORARY_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
    await fileSystem.deleteDirectory(fileSystem.cacheDirectoryUri + name);
  }
}
