import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { Hono } from 'hono';
import { getMimeType } from 'hono/utils/mime';

import type { SimulatedDevice } from './SimulatedDevice';

export const STORAGE_PATH = '/files/';

/** Other types are served as downloads, so that imported HTML never runs on the app's origin. */
const DISPLAYED_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

/** Returns the percent-encoded path on the device of a file URI in the browser. */
export function getStoragePath(uri: string): string {
  return new URL(uri).pathname.slice(STORAGE_PATH.length);
}

export function createStorageRoutes(device: SimulatedDevice): Hono {
  const routes = new Hono();
  routes.get(`${STORAGE_PATH}*`, async (context) => {
    const fileUrl = new URL(device.resolvePath(getStoragePath(context.req.url)));
    if (!existsSync(fileUrl)) return context.notFound();
    const mimeType = DISPLAYED_MIME_TYPES.find((type) => type === getMimeType(fileUrl.pathname));
    return context.body(await readFile(fileUrl), 200, {
      'content-type': mimeType ?? 'application/octet-stream',
    });
  });
  routes.put(`${STORAGE_PATH}*`, async (context) => {
    const bytes = new Uint8Array(await context.req.arrayBuffer());
    await device.storeFile(getStoragePath(context.req.url), bytes);
    return context.body(null, 204);
  });
  return routes;
}
