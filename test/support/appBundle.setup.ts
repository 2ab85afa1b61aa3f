import { test } from '@playwright/test';

import { BUNDLE_SOURCE } from './AppDriver';
import { buildStaticBundle } from '../../dev/server/appBundle';

const BUILD_TIMEOUT_MS = 6 * 60_000;

test('builds the browser bundle', () => {
  test.skip(BUNDLE_SOURCE.type === 'metro', 'METRO_URL is set');
  test.setTimeout(BUILD_TIMEOUT_MS);
  buildStaticBundle();
});
