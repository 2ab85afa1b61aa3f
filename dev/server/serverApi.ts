import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import type {
  DownloadRequest,
  FileSystem,
  IncomingShare,
  Printer,
  ResponseMetadata,
  SettingsStorage,
  SqlConnection,
} from '@/adapters/deviceApis';

import type { FrameRegistry } from './FrameRegistry';
import type { ExportTarget, SimulatedDevice } from './SimulatedDevice';

interface FileApi extends Omit<FileSystem, 'documentDirectoryUri' | 'cacheDirectoryUri'> {
  downloadFile: (request: Omit<DownloadRequest, 'signal'>) => Promise<ResponseMetadata>;
  printToFile: Printer['printToFile'];
  /** Returns the URL of a copy, which stays valid when the app deletes `uri`. */
  exportFile: (target: ExportTarget, uri: string, mimeType: string) => Promise<string>;
}

/** The functions that the stand-ins and the simulator page call through `callServer`. */
export interface ServerApi extends FileApi, Omit<SqlConnection, 'close'> {
  /** Rolls back the transaction that a reload of the app may have interrupted. */
  resetConnection: () => Promise<void>;
  getSetting: SettingsStorage['getItem'];
  setSetting: SettingsStorage['setItem'];
  isOnline: () => Promise<boolean>;
  fetchMetadata: (url: string) => Promise<ResponseMetadata>;
  registerFrame: FrameRegistry['registerFrame'];
  takePendingShares: () => IncomingShare[];
  queueShare: (share: IncomingShare) => void;
  setAirplaneMode: (isOn: boolean) => void;
  setDiskFull: (isFull: boolean) => void;
}

export type ServerReply<Result> = { result: Result } | { error: { name: string; message: string } };

interface CallContext {
  device: SimulatedDevice;
  connection: SqlConnection;
  frames: FrameRegistry;
  /** The prefix of every file URI in the browser. */
  storageUri: string;
  /** Aborts when the caller disconnects. */
  signal: AbortSignal;
}

function createFileApi({ device, storageUri, signal }: CallContext): FileApi {
  const { fileSystem, printer } = device.apis;

  function resolveUri(uri: string): string {
    if (!uri.startsWith(storageUri)) throw new Error(`uri ${uri} is not under ${storageUri}`);
    return device.resolvePath(uri.slice(storageUri.length));
  }

  function resolveWritableUri(uri: string): string {
    device.assertDiskHasSpace();
    return resolveUri(uri);
  }

  return {
    getFileSize: (uri) => fileSystem.getFileSize(resolveUri(uri)),
    getFreeSpace: () => (device.isDiskFull ? Promise.resolve(0) : fileSystem.getFreeSpace()),
    readBase64: (uri, position, length) => fileSystem.readBase64(resolveUri(uri), position, length),
    writeText: (uri, text) => fileSystem.writeText(resolveWritableUri(uri), text),
    appendText: (uri, text) => fileSystem.appendText(resolveWritableUri(uri), text),
    appendBase64: (uri, base64) => fileSystem.appendBase64(resolveWritableUri(uri), base64),
    copyFile: (sourceUri, destinationUri) =>
      fileSystem.copyFile(resolveUri(sourceUri), resolveWritableUri(destinationUri)),
    moveFile: (sourceUri, destinationUri) =>
      fileSystem.moveFile(resolveUri(sourceUri), resolveUri(destinationUri)),
    deleteFile: (uri) => fileSystem.deleteFile(resolveUri(uri)),
    createDirectory: (uri) => fileSystem.createDirectory(resolveUri(uri)),
    deleteDirectory: (uri) => fileSystem.deleteDirectory(resolveUri(uri)),
    listDirectory: (uri) => fileSystem.listDirectory(resolveUri(uri)),
    downloadFile: (request) =>
      device.network.downloadFile({
        ...request,
        destinationUri: resolveWritableUri(request.destinationUri),
        signal,
      }),
    async printToFile(request) {
      const directoryUri = `${storageUri}cache/Print/`;
      const pdfUri = `${directoryUri}${randomUUID()}.pdf`;
      await fileSystem.createDirectory(resolveWritableUri(directoryUri));
      const printedUri = await printer.printToFile({
        ...request,
        htmlUri: resolveUri(request.htmlUri),
      });
      await fileSystem.moveFile(printedUri, resolveUri(pdfUri));
      return pdfUri;
    },
    async exportFile(target, uri, mimeType) {
      const filePath = fileURLToPath(resolveUri(uri));
      const file = { name: path.basename(filePath), mimeType, bytes: await readFile(filePath) };
      const copyPath = `exported/${randomUUID()}/${encodeURIComponent(file.name)}`;
      await device.storeFile(copyPath, file.bytes);
      device.lastExportedFiles.set(target, file);
      return storageUri + copyPath;
    },
  };
}

export function createServerApi(context: CallContext): ServerApi {
  const { device, connection, frames, signal } = context;
  return {
    ...createFileApi(context),
    executeScript: connection.executeScript,
    runStatement: connection.runStatement,
    selectRows: connection.selectRows,
    // SAVEPOINT opens a transaction if there is none, so ROLLBACK cannot fail.
    resetConnection: () => connection.executeScript('SAVEPOINT reset; ROLLBACK'),
    getSetting: device.apis.settingsStorage.getItem,
    setSetting: device.apis.settingsStorage.setItem,
    isOnline: device.network.isOnline,
    fetchMetadata: (url) => device.network.fetchMetadata(url, signal),
    registerFrame: (sessionId, target) => frames.registerFrame(sessionId, target),
    takePendingShares: () => device.pendingShares.splice(0),
    queueShare: (share) => void device.pendingShares.push(share),
    setAirplaneMode(isOn) {
      device.network.isAirplaneModeOn = isOn;
    },
    setDiskFull(isFull) {
      device.isDiskFull = isFull;
    },
  };
}
