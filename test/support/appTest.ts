import { tmpdir } from 'node:os';

import { test as baseTest, expect } from '@playwright/test';

import type { Printer } from '@/adapters/deviceApis';

import { AppDriver } from './AppDriver';
import { createChromiumPrinter } from '../../dev/node/chromiumPrinter';
import { PHONE_SCREEN } from '../../dev/node/chromiumWebView';

/**
 * Playwright's `test` with `app`: a fresh install on a simulated phone of its own, which the test
 * starts with `app.launch()`. An uncaught error in the app or in a web view fails the test.
 */
export const test = baseTest.extend<{ app: AppDriver }, { printer: Printer }>({
  viewport: PHONE_SCREEN.viewport,
  // The app then skips its animations, which Playwright would wait for before each tap.
  contextOptions: { reducedMotion: 'reduce' },
  printer: [
    async ({ browser }, provideFixture) =>
      provideFixture(await createChromiumPrinter(browser, tmpdir())),
    { scope: 'worker' },
  ],
  app: async ({ page, printer }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    const app = await AppDriver.create(page, printer);
    await provideFixture(app);
    await app.close();
    expect(uncaughtErrors.map((error) => error.stack || error.message)).toEqual([]);
  },
});

export { FIXTURE_URLS } from '../../dev/sites/fixtureUrls';
export { expect };
