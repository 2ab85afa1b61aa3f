/** A directory URI ends with a slash, so `directoryUri + name` is the URI of an entry. */
export interface FileSystem {
  documentDirectoryUri: string;
  cacheDirectoryUri: string;
  /** Returns null if the file does not exist. */
  getFileSize: (uri: string) => Promise<number | null>;
  getFreeSpace: () => Promise<number>;
  readBase64: (uri: string, position: number, length: number) => Promise<string>;
  /** Creates or replaces a UTF-8 file in an existing directory. */
  writeText: (uri: string, text: string) => Promise<void>;
  appendText: (uri: string, text: string) => Promise<void>;
  appendBase64: (uri: string, base64: string) => Promise<void>;
  /** Replaces the destination. `sourceUri` may be a picked or shared file. */
  copyFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Replaces the destination. */
  moveFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile: (uri: string) => Promise<void>;
  /** Creates missing parents too, and does nothing if the directory exists. */
  createDirectory: (directoryUri: string) => Promise<void>;
  /** Deletes recursively, and does nothing if the directory does not exist. */
  deleteDirectory: (directoryUri: string) => Promise<void>;
  /** Returns entry names; the name of a directory ends with a slash. */
  listDirectory: (directoryUri: string) => Promise<string[]>;
}

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs any number of statements that have no parameters. */
  executeScript: (sql: string) => Promise<void>;
  runStatement: (sql: string, parameters?: SqlValue[]) => Promise<void>;
  selectRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
}

export interface DatabaseDriver {
  openConnection: () => Promise<SqlConnection>;
}

export interface SettingsStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface PrintRequest {
  /** A self-contained UTF-8 HTML file, which the platform receives as a string. */
  htmlUri: string;
  /** The page box in CSS pixels. It has no margins. */
  widthPx: number;
  heightPx: number;
}

export interface Printer {
  /** Returns the URI of a new PDF in the cache directory, which the caller deletes. */
  printToFile: (request: PrintRequest) => Promise<string>;
  /** May resolve before the file is read, and resolves when the user cancels. */
  openPrintDialog: (pdfUri: string) => Promise<void>;
}

export interface PickedFile {
  /** A copy in the cache directory, which the caller deletes. */
  uri: string;
  name: string;
}

export interface DocumentPicker {
  /** Returns an empty array if the user cancels. */
  pickFiles: (options: { mimeType: string; allowsMultiple: boolean }) => Promise<PickedFile[]>;
}

export interface Sharing {
  /** The recipient sees the file's name on disk. */
  shareFile: (uri: string, mimeType: string) => Promise<void>;
}

/** A file is a copy in the cache directory, which the receiver deletes. */
export type IncomingShare = { type: 'text'; text: string } | { type: 'file'; uri: string };

export interface IncomingShares {
  /** Also delivers the share that launched the app. Returns the unsubscribe function. */
  subscribe: (
    listener: (share: IncomingShare) => void,
    onError: (error: unknown) => void,
  ) => () => void;
}

export interface ResponseMetadata {
  /** The URL after redirects. */
  url: string;
  statusCode: number;
  contentType: string | null;
  contentDisposition: string | null;
}

export interface DownloadRequest {
  url: string;
  destinationUri: string;
  /** A longer body rejects with a RangeError. */
  maxSizeBytes: number;
  signal: AbortSignal;
  /** Called with the response headers; if it returns false, the body is not read. */
  shouldReadBody?: (response: ResponseMetadata) => boolean;
}

export interface Network {
  isOnline: () => Promise<boolean>;
  /** Sends a HEAD request without cookies. */
  fetchMetadata: (url: string, signal: AbortSignal) => Promise<ResponseMetadata>;
  /** Sends a GET request without cookies, and writes the response body to `destinationUri`. */
  downloadFile: (request: DownloadRequest) => Promise<ResponseMetadata>;
}

/** The device functions that services use. */
export interface DeviceApis {
  fileSystem: FileSystem;
  database: DatabaseDriver;
  settingsStorage: SettingsStorage;
  printer: Printer;
  network: Network;
  createId: () => string;
}
