import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { test as baseTest } from '@playwright/test';

import { createCodeJob } from '@/services/conversion/createJob';
import type { ConversionResult } from '@/services/conversion/renderCapture';
import type { Services } from '@/services/Services';

import { openChromiumPreview, type ChromiumPreview } from '../../dev/node/chromiumPreview';
import { runConversionJob, type ConversionOptions } from '../../dev/node/convertSource';
import { openHeadlessApp, type HeadlessApp } from '../../dev/node/headlessApp';

interface Fixtures {
  /** Shared by the tests of one worker, so its library is not empty. */
  services: Services;
  preview: ChromiumPreview;
  /** Writes a file for this test and returns its URI. */
  writeInputFile: (name: string, content: string | Uint8Array) => Promise<string>;
  convertHtml: (
    html: string,
    options?: ConversionOptions,
  ) => Promise<ConversionResult & { bytes: Uint8Array }>;
}

export function readUri(uri: string) {
  return readFile(fileURLToPath(uri));
}

/** Playwright's `test` with the app's services, the real engine and the Chromium printer. */
export const test = baseTest.extend<Fixtures, { headlessApp: HeadlessApp }>({
  headlessApp: [
    async ({ browser }, provideFixture) => {
      const app = await openHeadlessApp(browser);
      await provideFixture(app);
      await app.close();
    },
    { scope: 'worker' },
  ],
  services: ({ headlessApp }, provideFixture) => provideFixture(headlessApp.services),
  preview: async ({ browser }, provideFixture) => {
    const preview = await openChromiumPreview(browser);
    await provideFixture(preview);
    await preview.close();
  },
  writeInputFile: ({}, provideFixture, testInfo) =>
    provideFixture(async (name, content) => {
      await writeFile(testInfo.outputPath(name), content);
      return pathToFileURL(testInfo.outputPath(name)).href;
    }),
  convertHtml: ({ services, preview }, provideFixture) =>
    provideFixture(async (html, options = {}) => {
      const job = await createCodeJob(services, html);
      const result = await runConversionJob(services, preview, job, options);
      return { ...result, bytes: await readUri(services.files.getDocumentUri(result.document)) };
    }),
});

export { expect } from '@playwright/test';
