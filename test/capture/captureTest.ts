import path from 'node:path';

import { test as engineTest } from '@test/support/engineTest';

import { startFixtureServer } from './startFixtureServer';

export const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/capture');

type FixtureServer = Awaited<ReturnType<typeof startFixtureServer>>;

/** The engine's `test` with an HTTPS server for test/fixtures/capture. */
export const test = engineTest.extend<object, { fixtureServer: FixtureServer }>({
  fixtureServer: [
    async ({}, provideFixture) => {
      const server = await startFixtureServer(FIXTURE_DIRECTORY);
      await provideFixture(server);
      server.close();
    },
    { scope: 'worker' },
  ],
});

export { expect } from '@playwright/test';
