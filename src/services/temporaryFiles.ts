import type { DeviceApis, FileSystem } from '@/adapters/deviceApis';
import { translateWriteError } from '@/storage/freeSpace';

type TemporaryFileServices = Pick<DeviceApis, 'fileSystem' | 'createId'>;

const TEMPORARY_DIRECTORY_NAME = 'temporary/';

/** The printer, the picker and incoming shares put their files in these cache directories. */
const ADAPTER_DIRECTORY_NAMES = ['Print/', 'DocumentPicker/', 'IncomingShares/'];

/** Returns the URI of a new directory, which lasts until it is deleted or the app next starts. */
export async function createTemporaryDirectory({
  fileSystem,
  createId,
}: TemporaryFileServices): Promise<string> {
  const directoryUri = `${fileSystem.cacheDirectoryUri}${TEMPORARY_DIRECTORY_NAME}${createId()}/`;
  await translateWriteError(fileSystem, () => fileSystem.createDirectory(directoryUri));
  return directoryUri;
}

/** Runs `operation` with a new directory, which is deleted only if `operation` fails. */
export async function populateTemporaryDirectory<Result>(
  services: TemporaryFileServices,
  operation: (directoryUri: string) => Promise<Result>,
): Promise<Result> {
  const directoryUri = await createTemporaryDirectory(services);
  try {
    return await operation(directoryUri);
  } catch (error) {
    await services.fileSystem.deleteDirectory(directoryUri);
    throw error;
  }
}

/** Runs `operation` with a new directory, and deletes the directory however it ends. */
export function runInTemporaryDirectory<Result>(
  services: TemporaryFileServices,
  operation: (directoryUri: string) => Promise<Result>,
): Promise<Result> {
  return populateTemporaryDirectory(services, async (directoryUri) => {
    const result = await operation(directoryUri);
    await services.fileSystem.deleteDirectory(directoryUri);
    return result;
  });
}

export async function purgeTemporaryFiles(fileSystem: FileSystem): Promise<void> {
  for (const name of [TEMPORARY_DIRECTORY_NAME, ...ADAPTER_DIRECTORY_NAMES]) {
    await fileSystem.deleteDirectory(fileSystem.cacheDirectoryUri + name);
  }
}
