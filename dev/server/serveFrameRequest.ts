import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../expoCli';
import { BRIDGE_SCRIPT_PATH, insertBridge, serveFrameEvent } from './frameDocuments';
import type { FrameTarget } from './FrameRegistry';
import { serveFrameScript } from './frameScripts';
import { toLoadError } from './networkErrors';
import { proxyRemotePage } from './remotePageProxy';
import type { SimulatedDevice } from './SimulatedDevice';
import { getStoragePath } from './storageRoutes';

const ENGINE_PATH = path.join(PROJECT_DIRECTORY, 'generated/engine.html');

async function serveLocalDocument(device: SimulatedDevice, target: FrameTarget): Promise<Response> {
  const headers = new Headers({ 'content-type': 'text/html' });
  // The host serves no script but the bridge, so this disables all others, injected ones too.
  if (target.contentType === 'article') headers.set('content-security-policy', "script-src 'self'");
  try {
    const html = await readFile(
      target.contentType === 'engine'
        ? ENGINE_PATH
        : new URL(device.resolvePath(getStoragePath(target.uri))),
    );
    return new Response(insertBridge(html), { headers });
  } catch (error) {
    return serveFrameEvent({ type: 'loadError', error: toLoadError(error) });
  }
}

/** Answers a request to the host of one web view. */
export async function serveFrameRequest(
  device: SimulatedDevice,
  target: FrameTarget,
  request: Request,
): Promise<Response> {
  const { pathname } = new URL(request.url);
  if (pathname === BRIDGE_SCRIPT_PATH) return serveFrameScript('webViewBridge');
  if (target.contentType === 'remotePage')
    return proxyRemotePage(device.network, request, target.uri);
  return pathname === '/'
    ? serveLocalDocument(device, target)
    : new Response(null, { status: 404 });
}
