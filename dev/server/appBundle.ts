import type { Server } from 'node:http';
import { connect } from 'node:net';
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

function createScriptResponse(source: string): Response {
  return new Response(source, { headers: { 'content-type': 'text/javascript' } });
}

/** A browser ignores the body of a failed script, so a build error becomes a script that throws it. */
async function fetchMetroBundle(bundleUrl: string): Promise<Response> {
  const response = await proxy(bundleUrl, { headers: { 'accept-encoding': 'identity' } });
  if (response.ok) return response;
  const message = `Metro responded with status ${response.status}: ${await response.text()}`;
  return createScriptResponse(`throw new Error(${JSON.stringify(message)});`);
}

export function createBundleRoutes(source: BundleSource): Hono {
  const routes = new Hono();
  if (source.type === 'static') return routes.use(serveStatic({ root: OUTPUT_DIRECTORY }));

  const bundlePath = `/dev/index.bundle?platform=web&dev=${source.isDevelopment}&minify=false&lazy=false`;
  // Fast Refresh identifies the bundle by the URL of its script element.
  routes.get('/app.js', () =>
    createScriptResponse(`document.write('<script src="${bundlePath}"></script>');`),
  );
  routes.get('/dev/index.bundle', () => fetchMetroBundle(source.metroUrl + bundlePath));
  routes.on(['GET', 'POST'], ['/assets/*', '/symbolicate'], ({ req: { url, raw } }) => {
    const { pathname, search } = new URL(url);
    return proxy(source.metroUrl + pathname + search, { raw, headers: {} });
  });
  return routes;
}

/** Connects the app's Fast Refresh and reload WebSockets to Metro. */
export function forwardMetroSockets(server: Server, appOrigin: string, metroUrl: string): void {
  const { hostname, port, host, origin } = new URL(metroUrl);
  server.on('upgrade', (request, appSocket) => {
    if (request.headers.origin !== appOrigin) return void appSocket.destroy();
    const headerLines = Object.entries({ ...request.headers, host, origin }).map(
      ([name, value]) => `${name}: ${String(value)}\r\n`,
    );
    const metroSocket = connect(Number(port), hostname);
    metroSocket.write(`GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    appSocket.on('error', () => metroSocket.destroy()).pipe(metroSocket);
    metroSocket.on('error', () => appSocket.destroy()).pipe(appSocket);
  });
}
