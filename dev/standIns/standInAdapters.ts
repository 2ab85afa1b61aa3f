import type { DeviceAdapters } from '@/adapters/DeviceAdapters';
import type { DatabaseDriver, FileSystem, Printer, Sharing, SqlValue } from '@/adapters/deviceApis';

import { callServer, callServerWithSignal, STORAGE_URI } from './callServer';
import { documentPicker } from './documentPicker';
import { incomingShares } from './incomingShares';
import { PdfView } from './PdfView';
import { WebView } from './WebView';

const fileSystem: FileSystem = {
  documentDirectoryUri: `${STORAGE_URI}documents/`,
  cacheDirectoryUri: `${STORAGE_URI}cache/`,
  getFileSize: (uri) => callServer('getFileSize', uri),
  getFreeSpace: () => callServer('getFreeSpace'),
  readBase64: (uri, position, length) => callServer('readBase64', uri, position, length),
  writeText: (uri, text) => callServer('writeText', uri, text),
  appendText: (uri, text) => callServer('appendText', uri, text),
  appendBase64: (uri, base64) => callServer('appendBase64', uri, base64),
  copyFile: (sourceUri, destinationUri) => callServer('copyFile', sourceUri, destinationUri),
  moveFile: (sourceUri, destinationUri) => callServer('moveFile', sourceUri, destinationUri),
  deleteFile: (uri) => callServer('deleteFile', uri),
  createDirectory: (uri) => callServer('createDirectory', uri),
  deleteDirectory: (uri) => callServer('deleteDirectory', uri),
  listDirectory: (uri) => callServer('listDirectory', uri),
};

const database: DatabaseDriver = {
  async openConnection() {
    await callServer('resetConnection');
    return {
      executeScript: (sql) => callServer('executeScript', sql),
      runStatement: (sql, parameters = []) => callServer('runStatement', sql, parameters),
      selectRows: async <Row>(sql: string, parameters: SqlValue[] = []) =>
        (await callServer('selectRows', sql, parameters)) as Row[],
      close: () => callServer('resetConnection'),
    };
  },
};

const printer: Printer = {
  printToFile: (request) => callServer('printToFile', request),
  async openPrintDialog(pdfUri) {
    window.open(await callServer('exportFile', 'printDialog', pdfUri, 'application/pdf'));
  },
};

const sharing: Sharing = {
  async shareFile(uri, mimeType) {
    const link = document.createElement('a');
    link.href = await callServer('exportFile', 'shareSheet', uri, mimeType);
    link.download = '';
    link.click();
  },
};

export const standInAdapters: DeviceAdapters = {
  WebView,
  PdfView,
  fileSystem,
  database,
  printer,
  sharing,
  documentPicker,
  incomingShares,
  settingsStorage: {
    getItem: (key) => callServer('getSetting', key),
    setItem: (key, value) => callServer('setSetting', key, value),
  },
  network: {
    isOnline: () => callServer('isOnline'),
    fetchMetadata: (url, signal) => callServerWithSignal(signal, 'fetchMetadata', url),
    async downloadFile({ signal, shouldReadBody, ...request }) {
      // A callback cannot cross to the server, so it gets the headers of a separate HEAD request.
      if (shouldReadBody) {
        const metadata = await callServerWithSignal(signal, 'fetchMetadata', request.url);
        if (!shouldReadBody(metadata)) return metadata;
      }
      return callServerWithSignal(signal, 'downloadFile', request);
    },
  },
  createId: () => crypto.randomUUID(),
  resolveEngineUri: () => Promise.resolve('asset:///engine.html'),
};
