import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { contentType as getContentType } from 'mime-types';
import { generate as generateCertificate } from 'selfsigned';

/** An entry of a fixture's optional server.json, whose keys are paths in the fixture. */
interface ResponseOptions {
  headers?: Record<string, string>;
  statusCode?: number;
  delayMs?: number;
  /** Never respond. */
  hang?: boolean;
  /** `name=value`; without this cookie the response is 403. */
  requiredCookie?: string;
}

function readResponseOptions(rootDirectory: string, filePath: string): ResponseOptions {
  const [fixtureName = '', ...segments] = path.relative(rootDirectory, filePath).split(path.sep);
  const configPath = path.join(rootDirectory, fixtureName, 'server.json');
  if (!existsSync(configPath)) return {};
  const config = JSON.parse(readFileSync(configPath, 'utf8')) as Record<string, ResponseOptions>;
  return config[segments.join('/')] ?? {};
}

/**
 * Serves `rootDirectory` over HTTPS from two loopback origins, which replace `{{PAGE_ORIGIN}}` and
 * `{{CDN_ORIGIN}}` in text files and headers.
 */
export async function startFixtureServer(rootDirectory: string) {
  const certificate = await generateCertificate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
  });
  const server = createServer(
    { key: certificate.private, cert: certificate.cert },
    (request, response) => {
      void handleRequest(request, response);
    },
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const pageOrigin = `https://127.0.0.1:${port}`;

  function replaceOrigins(text: string) {
    return text
      .replaceAll('{{PAGE_ORIGIN}}', pageOrigin)
      .replaceAll('{{CDN_ORIGIN}}', `https://localhost:${port}`);
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const { pathname } = new URL(request.url ?? '/', pageOrigin);
    const filePath = path.join(rootDirectory, pathname.replace(/\/$/, '/index.html'));
    const {
      headers = {},
      statusCode = 200,
      delayMs,
      hang,
      requiredCookie,
    } = readResponseOptions(rootDirectory, filePath);
    if (hang) return;
    if (delayMs) await waitForTimeout(delayMs);

    if (!existsSync(filePath)) {
      response.writeHead(404).end(`No file at ${pathname}`);
    } else if (requiredCookie && !request.headers.cookie?.includes(requiredCookie)) {
      response.writeHead(403).end();
    } else {
      const contentType = getContentType(path.extname(filePath)) || 'application/octet-stream';
      const body = readFileSync(filePath);
      Object.entries(headers).forEach(([name, value]) =>
        response.setHeader(name, replaceOrigins(value)),
      );
      response.writeHead(statusCode, { 'Content-Type': contentType, 'Cache-Control': 'no-store' });
      response.end(contentType.startsWith('text/') ? replaceOrigins(body.toString()) : body);
    }
  }

  return {
    getFixtureUrl: (fixtureName: string) => `${pageOrigin}/${fixtureName}/`,
    close: () => server.close().closeAllConnections(),
  };
}
