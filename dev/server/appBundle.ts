import path from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { proxy } from 'hono/proxy';

import { PROJECT_DIRECTORY, runExpoCommand } from '../expoCli';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/browser');

/** Where the browser build's script and assets come from. */
export type BundleSource =
  { type: 'static' } | { type: 'metro'; metroUrl: string; isDevelopment: boolean };

/** Builds what the `static` source serves. */
export function buildStaticBundle(): void {
  runExpoCommand(
    [
      'export:embed',
      ...[
        '--platform',
        'web',
        '--entry-file',
        'dev/index.tsx',
        '--dev',
        'false',
        '--minify',
        'false',
      ],
      ...[
        '--bundle-output',
        path.join(OUTPUT_DIRECTORY, 'app.js'),
        '--assets-dest',
        OUTPUT_DIRECTORY,
      ],
    ],
    { environment: { EXPO_NO_BUNDLE_SPLITTING: '1' } },
  );
}

/** A browser ignores the body of a failed script, so a build error becomes a script that throws it. */
async function fetchMetroBundle(bundleUrl: string): Promise<Response> {
  const response = await proxy(bundleUrl, { headers: { 'accept-encoding': 'identity' } });
  if (response.ok) return response;
  const message = `Metro responded with status ${response.status}: ${await response.text()}`;
  return new Response(`throw new Error(${JSON.stringify(message)});`, {
    headers: { 'content-type': 'text/javascript' },
  });
}

export function createBundleRoutes(source: BundleSource): Hono {
  const routes = new Hono();
  if (source.type === 'static') return routes.use(serveStatic({ root: OUTPUT_DIRECTORY }));

  const { metroUrl, isDevelopment } = source;
  const query = `platform=web&dev=${isDevelopment}&minify=false&lazy=false`;
  routes.get('/app.js', () => fetchMetroBundle(`${metroUrl}/dev/index.bundle?${query}`));
  routes.get('/assets/*', (context) => {
    const { pathname, search } = new URL(context.req.url);
    return proxy(metroUrl + pathname + search);
  });
  return routes;
}
