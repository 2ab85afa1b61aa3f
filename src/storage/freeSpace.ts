import type { FileSystem } from '@/adapters/deviceApis';
import { AppError } from '@/domain/errors';

/** Space that stays free for the database and the system. */
const RESERVED_BYTES = 16 * 1024 * 1024;

export async function assertFreeSpace(fileSystem: FileSystem, sizeBytes: number): Promise<void> {
  const freeBytes = await fileSystem.getFreeSpace();
  if (freeBytes < sizeBytes + RESERVED_BYTES) {
    throw new AppError('storageFull', `sizeBytes ${sizeBytes} exceeds freeBytes ${freeBytes}`);
  }
}

/** Neither platform has an error code for a full disk, so a failed write checks the free space. */
export async function translateWriteError<Result>(
  fileSystem: FileSystem,
  writeData: () => Promise<Result>,
): Promise<Result> {
  try {
    return await writeData();
  } catch (error) {
    await assertFreeSpace(fileSystem, 0);
    throw error;
  }
}
