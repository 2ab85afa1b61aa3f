import { rmSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { DeviceApis, IncomingShare, Printer } from '@/adapters/deviceApis';

import { SimulatedNetwork } from './SimulatedNetwork';
import { createNodeDeviceApis } from '../node/nodeDeviceApis';

export type ExportTarget = 'shareSheet' | 'printDialog';

/** A file that the app has handed to the system. */
export interface ExportedFile {
  name: string;
  mimeType: string;
  bytes: Buffer;
}

interface DeviceOptions {
  printer: Printer;
  /** If false, only the fixture sites exist. */
  hasInternet: boolean;
}

/** The state that a phone keeps outside the app's process, so it survives a reload of the app. */
export class SimulatedDevice {
  readonly rootUri: string;
  readonly apis: DeviceApis;
  readonly network: SimulatedNetwork;
  readonly pendingShares: IncomingShare[] = [];
  readonly lastExportedFiles = new Map<ExportTarget, ExportedFile>();
  isDiskFull = false;

  private constructor(rootUri: string, apis: DeviceApis, network: SimulatedNetwork) {
    this.rootUri = rootUri;
    this.apis = { ...apis, network };
    this.network = network;
  }

  static async create({ printer, hasInternet }: DeviceOptions): Promise<SimulatedDevice> {
    const rootDirectory = await fs.mkdtemp(path.join(tmpdir(), 'pagefold-device-'));
    const apis = await createNodeDeviceApis(rootDirectory, printer);
    const rootUri = `${pathToFileURL(rootDirectory).href}/`;
    return new SimulatedDevice(rootUri, apis, new SimulatedNetwork(hasInternet));
  }

  /** Returns the `file:` URI of a percent-encoded path, which must stay inside the device. */
  resolvePath(relativePath: string): string {
    const { href } = new URL(relativePath, this.rootUri);
    if (!href.startsWith(this.rootUri)) {
      throw new Error(`relativePath ${relativePath} is outside the device's storage`);
    }
    return href;
  }

  assertDiskHasSpace(): void {
    if (this.isDiskFull) throw new Error('ENOSPC (No space left on device)');
  }

  /** Writes a file as the system does, creating its directory. */
  async storeFile(relativePath: string, content: Uint8Array | string): Promise<void> {
    const fileUrl = new URL(this.resolvePath(relativePath));
    await fs.mkdir(new URL('.', fileUrl), { recursive: true });
    await fs.writeFile(fileUrl, content);
  }

  deleteStorage(): void {
    rmSync(new URL(this.rootUri), { recursive: true, force: true, maxRetries: 2 });
  }
}
