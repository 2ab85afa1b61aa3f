// The web sites under .example, which the browser build opens without a network.
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { getMimeType } from 'hono/utils/mime';

import { createTideTablePdf } from './createTideTablePdf';
import { FIXTURE_URLS } from './fixtureUrls';
import { createNetworkError } from '../server/networkErrors';

const NOT_FOUND_HTML = '<!doctype html><title>Not found</title><h1>Page not found</h1>';

async function serveFile(filePath: string): Promise<Response> {
  if (!existsSync(filePath)) {
    return new Response(NOT_FOUND_HTML, { status: 404, headers: { 'content-type': 'text/html' } });
  }
  const contentType = getMimeType(filePath) ?? 'application/octet-stream';
  return new Response(await readFile(filePath), { headers: { 'content-type': contentType } });
}

async function waitForAbort({ signal }: Request): Promise<never> {
  if (!signal.aborted) await once(signal, 'abort');
  throw createNetworkError('ECONNABORTED');
}

const HANDLERS_BY_URL: Record<string, (request: Request) => Response | Promise<Response>> = {
  'https://fieldnotes.example/': () => Response.redirect(FIXTURE_URLS.article),
  'https://shop.example/': () => Response.redirect(FIXTURE_URLS.receipt),
  'https://status.example/counter.gif': waitForAbort,
  [FIXTURE_URLS.redirect]: () => Response.redirect(FIXTURE_URLS.article),
  [FIXTURE_URLS.insecureRedirect]: () => Response.redirect('http://oldrecipes.example/soup'),
  [FIXTURE_URLS.invalidCertificate]: () => Promise.reject(createNetworkError('CERT_HAS_EXPIRED')),
  [FIXTURE_URLS.refusedConnection]: () => Promise.reject(createNetworkError('ECONNREFUSED')),
  [FIXTURE_URLS.connectionTimeout]: () => Promise.reject(createNetworkError('ETIMEDOUT')),
  [FIXTURE_URLS.noResponse]: waitForAbort,
  [FIXTURE_URLS.pdf]: async () =>
    new Response(await createTideTablePdf(), { headers: { 'content-type': 'application/pdf' } }),
};

/** Every site serves `/fonts/<family>/<file>` from the app's own Fontsource packages. */
function getFilePath(siteDirectory: string, pathname: string): string {
  const [, fontFamily, fontFileName] = /^\/fonts\/([\w-]+)\/([\w-]+\.woff2)$/.exec(pathname) ?? [];
  if (fontFamily && fontFileName) {
    return path.join(
      __dirname,
      '../../node_modules/@fontsource',
      fontFamily,
      'files',
      fontFileName,
    );
  }
  return path.join(siteDirectory, path.extname(pathname) ? pathname : `${pathname}.html`);
}

export function isFixtureUrl(url: string): boolean {
  return new URL(url).hostname.endsWith('.example');
}

export async function fetchFixture(request: Request): Promise<Response> {
  const { origin, hostname, pathname } = new URL(request.url);
  const handler = HANDLERS_BY_URL[origin + pathname];
  if (handler) return handler(request);
  const siteDirectory = path.join(__dirname, hostname);
  if (!existsSync(siteDirectory)) throw createNetworkError('ENOTFOUND');
  return serveFile(getFilePath(siteDirectory, pathname));
}
