import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { expect, type Locator, type Page } from '@playwright/test';

import type { DatabaseDriver, IncomingShare, Printer } from '@/adapters/deviceApis';
import { openStorage, type Storage } from '@/storage/openStorage';

import { seedDocument, type DocumentSeed } from './seedDocument';
import type { BundleSource } from '../../dev/server/appBundle';
import { SimulatedDevice, type ExportTarget } from '../../dev/server/SimulatedDevice';
import { startStandInServer, type StandInServer } from '../../dev/server/startStandInServer';
import { STORAGE_PATH } from '../../dev/server/storageRoutes';

const METRO_URL = String(process.env.METRO_URL ?? '');

/** With METRO_URL set, tests load the app from a running Metro and skip the static build. */
export const BUNDLE_SOURCE: BundleSource = METRO_URL
  ? { type: 'metro', metroUrl: METRO_URL, isDevelopment: false }
  : { type: 'static' };

interface InputFile {
  name: string;
  content: string | Uint8Array;
}

/** A test shares its connection with the app, so BEGIN fails until the app's transaction ends. */
function addBusyRetry(database: DatabaseDriver): DatabaseDriver {
  return {
    async openConnection() {
      const connection = await database.openConnection();
      return {
        ...connection,
        executeScript: (sql) =>
          sql.startsWith('BEGIN')
            ? expect(() => connection.executeScript(sql)).toPass({ intervals: [10] })
            : connection.executeScript(sql),
      };
    },
  };
}

/** Operates one simulated phone: everything around the app that a test cannot reach by tapping. */
export class AppDriver {
  private constructor(
    readonly page: Page,
    readonly device: SimulatedDevice,
    /** The app's database and files. The app sees a write made here at its next launch. */
    readonly storage: Storage,
    private readonly server: StandInServer,
  ) {}

  static async create(page: Page, printer: Printer) {
    const device = await SimulatedDevice.create({ printer, hasInternet: false });
    const server = await startStandInServer({ device, bundleSource: BUNDLE_SOURCE, port: 0 });
    const storage = await openStorage({
      ...device.apis,
      database: addBusyRetry(device.apis.database),
    });
    return new AppDriver(page, device, storage, server);
  }

  /** The document in the Preview's web view. */
  get previewFrame() {
    return this.page.frameLocator('iframe[data-content-type$="Page"]');
  }

  get articleFrame() {
    return this.page.frameLocator('iframe[data-content-type="article"]');
  }

  /** The Viewer's pages, with their text. */
  get pdfFrame() {
    return this.page.frameLocator('iframe[title="PDF"]:visible');
  }

  /** Starts the app, or ends it and starts it again, and waits for its first screen. */
  async launch() {
    await this.page.goto(`${this.server.origin}/app.html`, { waitUntil: 'domcontentloaded' });
    expect(await this.page.pageErrors()).toEqual([]);
    await this.page.getByRole('button').first().waitFor();
  }

  /** Adds a document to the library. Call it before `launch`. */
  seedDocument(seed: DocumentSeed) {
    return seedDocument(this.device, this.storage, seed);
  }

  /** Returns the library's documents with their files, newest first. */
  async readDocuments() {
    const documents = await this.storage.documents.searchDocuments({});
    return Promise.all(
      documents.map(async (document) => ({
        ...document,
        bytes: await readFile(new URL(this.storage.files.getDocumentUri(document))),
      })),
    );
  }

  /** Returns the relative path of every file under one of the app's directories. */
  async listFiles(directoryName: 'documents' | 'cache') {
    const directory = fileURLToPath(this.device.resolvePath(directoryName));
    const entries = await readdir(directory, { recursive: true, withFileTypes: true });
    return entries
      .filter((entry) => entry.isFile())
      .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)));
  }

  /** Taps `trigger` and answers the picker that it opens. An empty `files` cancels the picker. */
  async pickFiles(trigger: Locator, files: InputFile[]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), trigger.click()]);
    await chooser.setFiles(
      files.map(({ name, content }) => ({ name, mimeType: '', buffer: Buffer.from(content) })),
    );
  }

  /** Taps `trigger` and returns the file that the app gives to the share sheet. */
  captureSharedFile(trigger: Locator) {
    return this.captureExportedFile('shareSheet', trigger);
  }

  /** Taps `trigger` and returns the file that the app gives to the print dialog. */
  capturePrintedFile(trigger: Locator) {
    return this.captureExportedFile('printDialog', trigger);
  }

  /** Shares text from another app. Before `launch`, it is the share that starts the app. */
  shareText(text: string) {
    return this.deliverShare({ type: 'text', text });
  }

  /** Shares a file from another app, as "Open with" also does. */
  async shareFile({ name, content }: InputFile) {
    const relativePath = `incoming/${randomUUID()}/${encodeURIComponent(name)}`;
    await this.device.storeFile(relativePath, content);
    await this.deliverShare({
      type: 'file',
      uri: this.server.origin + STORAGE_PATH + relativePath,
    });
  }

  setAirplaneMode(isOn: boolean) {
    this.device.network.isAirplaneModeOn = isOn;
  }

  setDiskFull(isFull: boolean) {
    this.device.isDiskFull = isFull;
  }

  /** Call it before `launch`. The defaults are those of a 390 x 844 phone. */
  async setSafeAreaInsets(insets = { top: 50, bottom: 34 }) {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  async close() {
    await this.page.close();
    await this.server.close();
    this.device.deleteStorage();
  }

  private async deliverShare(share: IncomingShare) {
    this.device.pendingShares.push(share);
    await this.page.evaluate(() => window.dispatchEvent(new Event('incomingshare')));
  }

  private async captureExportedFile(target: ExportTarget, trigger: Locator) {
    const { lastExportedFiles } = this.device;
    lastExportedFiles.delete(target);
    await trigger.click();
    await expect.poll(() => [...lastExportedFiles.keys()]).toContain(target);
    return lastExportedFiles.get(target)!;
  }
}
