import { fetch } from 'expo/fetch';
import { getNetworkStateAsync, NetworkStateType } from 'expo-network';

import type { DownloadRequest, Network, ResponseMetadata } from '../deviceApis';
import { appendToFile, fileSystem } from './fileSystem';

// By default, Android sends the web view's cookies with a native request.
const REQUEST_OPTIONS = { credentials: 'omit' } as const;

function getMetadata({
  url,
  status,
  headers,
}: Pick<Response, 'url' | 'status' | 'headers'>): ResponseMetadata {
  return {
    url,
    statusCode: status,
    contentType: headers.get('content-type'),
    contentDisposition: headers.get('content-disposition'),
  };
}

async function appendBody(
  body: ReadableStream<Uint8Array>,
  { destinationUri, maxSizeBytes }: DownloadRequest,
): Promise<void> {
  const reader = body.getReader();
  let sizeBytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    sizeBytes += chunk.value.length;
    if (sizeBytes > maxSizeBytes) throw new RangeError(`body exceeds maxSizeBytes ${maxSizeBytes}`);
    appendToFile(destinationUri, chunk.value);
  }
}

async function downloadFile(request: DownloadRequest): Promise<ResponseMetadata> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  if (request.signal.aborted) abortTransfer();
  request.signal.addEventListener('abort', abortTransfer);
  try {
    const response = await fetch(request.url, { ...REQUEST_OPTIONS, signal: controller.signal });
    const metadata = getMetadata(response);
    if (request.shouldReadBody?.(metadata) === false) return metadata;
    await fileSystem.writeText(request.destinationUri, '');
    if (response.body) await appendBody(response.body, request);
    return metadata;
  } finally {
    request.signal.removeEventListener('abort', abortTransfer);
    // The native side would go on buffering a body that was not read to its end.
    abortTransfer();
  }
}

export const network: Network = {
  // Android's isConnected is false for a working transport of an unknown type.
  isOnline: async () => (await getNetworkStateAsync()).type !== NetworkStateType.NONE,
  fetchMetadata: async (url, signal) =>
    getMetadata(await fetch(url, { ...REQUEST_OPTIONS, method: 'HEAD', signal })),
  downloadFile,
};
