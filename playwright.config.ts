import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './dev/node/chromium';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath: findChromium(),
      // The headless shell would otherwise run the web view iframes on the app's thread.
      args: [...CHROMIUM_ARGUMENTS, '--site-per-process'],
    },
  },
  projects: [
    { name: 'browser', testMatch: '**/*.browser.test.ts' },
    { name: 'app bundle', testDir: 'test/support', testMatch: 'appBundle.setup.ts' },
    { name: 'e2e', testDir: 'test/e2e', dependencies: ['app bundle'] },
  ],
});
