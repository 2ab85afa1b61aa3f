import fs from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { Agent, fetch, Pool, type Response } from 'undici';

import type { DownloadRequest, Network, ResponseMetadata } from '@/adapters/deviceApis';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];

/** Accepts a self-signed certificate from a loopback host only. */
const dispatcher = new Agent({
  factory(origin) {
    const isLoopback = LOOPBACK_HOSTNAMES.includes(new URL(origin).hostname);
    return new Pool(origin, { connect: { rejectUnauthorized: !isLoopback } });
  },
});

function getMetadata({ url, status, headers }: Response): ResponseMetadata {
  return {
    url,
    statusCode: status,
    contentType: headers.get('content-type'),
    contentDisposition: headers.get('content-disposition'),
  };
}

async function* limitSize(
  chunks: AsyncIterable<Uint8Array> | Uint8Array[],
  maxSizeBytes: number,
): AsyncIterable<Uint8Array> {
  let sizeBytes = 0;
  for await (const chunk of chunks) {
    sizeBytes += chunk.length;
    if (sizeBytes > maxSizeBytes) throw new RangeError(`body exceeds maxSizeBytes ${maxSizeBytes}`);
    yield chunk;
  }
}

async function downloadFile(request: DownloadRequest): Promise<ResponseMetadata> {
  const response = await fetch(request.url, { dispatcher, signal: request.signal });
  const metadata = getMetadata(response);
  if (request.shouldReadBody?.(metadata) === false) {
    await response.body?.cancel();
  } else {
    const chunks = limitSize(response.body ?? [], request.maxSizeBytes);
    await fs.writeFile(fileURLToPath(request.destinationUri), chunks);
  }
  return metadata;
}

export const nodeNetwork: Network = {
  // Loopback hosts are always reachable; Chromium reports a missing network when it loads a page.
  isOnline: () => Promise.resolve(true),
  fetchMetadata: async (url, signal) =>
    getMetadata(await fetch(url, { method: 'HEAD', dispatcher, signal })),
  downloadFile,
};
