import type { FileSystem } from '@/adapters/deviceApis';
import type { EngineHostApi } from '@/bridge/engine/engineApi';
import { assertFreeSpace, translateWriteError } from '@/storage/freeSpace';

export function createEngineHostApi(
  fileSystem: FileSystem,
  reportProgress: EngineHostApi['reportProgress'],
): EngineHostApi {
  return {
    getFileSize: fileSystem.getFileSize,
    readBase64: fileSystem.readBase64,
    async createFile(uri, sizeBytes) {
      await assertFreeSpace(fileSystem, sizeBytes);
      await translateWriteError(fileSystem, () => fileSystem.writeText(uri, ''));
    },
    appendBase64: (uri, base64) =>
      translateWriteError(fileSystem, () => fileSystem.appendBase64(uri, base64)),
    appendText: (uri, text) =>
      translateWriteError(fileSystem, () => fileSystem.appendText(uri, text)),
    reportProgress,
  };
}
