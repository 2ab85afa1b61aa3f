import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { getRequestListener } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type Handler, type MiddlewareHandler } from 'hono';

import { PROJECT_DIRECTORY } from '../expoCli';
import { createBundleRoutes, forwardMetroSockets, type BundleSource } from './appBundle';
import { FrameRegistry } from './FrameRegistry';
import { serveFrameScript } from './frameScripts';
import { serveFrameRequest } from './serveFrameRequest';
import { createServerApi, type ServerApi } from './serverApi';
import type { SimulatedDevice } from './SimulatedDevice';
import { createStorageRoutes, STORAGE_PATH } from './storageRoutes';

const STATIC_DIRECTORIES = {
  '/canvaskit': 'node_modules/canvaskit-wasm/bin/full',
  '/pdfjs': 'node_modules/pdfjs-dist',
  '': 'dev/public',
};

interface ServerOptions {
  device: SimulatedDevice;
  bundleSource: BundleSource;
  /** 0 selects a free port. */
  port: number;
}

export interface StandInServer {
  /** Serves the simulator page at `/`, and the app alone at `/app.html`. */
  origin: string;
  close: () => Promise<void>;
}

/**
 * Sends requests for a web view's host to its proxy. Everything else is answered only for the app's
 * own pages: the hostname check stops DNS rebinding, and Sec-Fetch-Site stops other sites.
 */
function dispatchByHost(device: SimulatedDevice, frames: FrameRegistry): MiddlewareHandler {
  return async (context, next) => {
    const { hostname } = new URL(context.req.url);
    const frameTarget = frames.getTarget(hostname);
    if (frameTarget) return serveFrameRequest(device, frameTarget, context.req.raw);

    const initiator = context.req.header('sec-fetch-site');
    if (hostname !== 'localhost' || (initiator !== 'same-origin' && initiator !== 'none')) {
      return context.text('Enter the http://localhost address in the address bar.', 403);
    }
    return next();
  };
}

function handleApiCall(device: SimulatedDevice, frames: FrameRegistry): Handler {
  return async (context) => {
    const { url, signal } = context.req.raw;
    const connection = await device.apis.database.openConnection();
    const storageUri = new URL(STORAGE_PATH, url).href;
    const api = createServerApi({ device, connection, frames, storageUri, signal });
    try {
      const apiFunction = api[context.req.param('name') as keyof ServerApi];
      const result: unknown = await Reflect.apply(
        apiFunction,
        api,
        await context.req.json<unknown[]>(),
      );
      return context.json({ result });
    } catch (error) {
      const { name, message } = error instanceof Error ? error : new Error(String(error));
      return context.json({ error: { name, message } });
    }
  };
}

/** Serves the browser build of one simulated device, on the loopback interface only. */
export async function startStandInServer({
  device,
  bundleSource,
  port,
}: ServerOptions): Promise<StandInServer> {
  const frames = new FrameRegistry();
  const routes = new Hono();
  routes.use(dispatchByHost(device, frames));
  routes.post('/api/:name', handleApiCall(device, frames));
  routes.get('/scripts/pdfViewer.js', () => serveFrameScript('pdfViewer'));
  routes.get('/scripts/simulator.js', () => serveFrameScript('simulator'));
  routes.route('/', createStorageRoutes(device));
  routes.route('/', createBundleRoutes(bundleSource));
  for (const [prefix, directory] of Object.entries(STATIC_DIRECTORIES)) {
    const root = path.join(PROJECT_DIRECTORY, directory);
    routes.use(
      `${prefix}/*`,
      serveStatic({ root, rewriteRequestPath: (requestPath) => requestPath.slice(prefix.length) }),
    );
  }

  const handleRequest = getRequestListener(routes.fetch, { overrideGlobalObjects: false });
  const server = createServer((request, response) => void handleRequest(request, response));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const origin = `http://localhost:${(server.address() as AddressInfo).port}`;
  if (bundleSource.type === 'metro') forwardMetroSockets(server, origin, bundleSource.metroUrl);
  return {
    origin,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
