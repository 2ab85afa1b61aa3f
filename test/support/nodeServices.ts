import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openServices } from '@/services/Services';

import { createNodeDeviceApis } from '../../dev/node/nodeDeviceApis';

const rootDirectories: string[] = [];

afterAll(() => {
  for (const directory of rootDirectories) rmSync(directory, { recursive: true, force: true });
});

/** Real SQLite and files for Jest. Passing the result to openServices again simulates a relaunch. */
export function createTestDeviceApis() {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'pagefold-test-'));
  rootDirectories.push(rootDirectory);
  return createNodeDeviceApis(rootDirectory, {
    printToFile: jest.fn(),
    openPrintDialog: jest.fn(),
  });
}

/** No engine is connected: a test that reaches it spies on `services.engine.runOperation`. */
export async function openTestServices() {
  return openServices(await createTestDeviceApis());
}
