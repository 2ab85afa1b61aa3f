import type { PageResults } from '@/bridge/page/pageApi';
import {
  MAX_RESOURCE_BYTES,
  RESOURCE_TIMEOUT_MS,
  TRANSFER_CHUNK_LENGTH,
  type ResourceReference,
  type StoredResource,
} from '@/domain/capture';
import type { ConversionSourceType } from '@/domain/conversionJob';
import { hasErrorCode } from '@/domain/errors';
import { runWithDeadline } from '@/domain/task';
import { isHttpsUrl, removeCredentials } from '@/domain/url';
import { assertFreeSpace, translateWriteError } from '@/storage/freeSpace';

import type { PageClient } from '../conversion/PageClient';
import type { Services } from '../Services';
import { receiveTransfer } from './receiveTransfer';

const MAX_INLINE_BASE64_LENGTH = 64 * 1024;

type ResourceServices = Pick<Services, 'fileSystem' | 'network'>;
type FailureStatus = Exclude<PageResults['fetchResource']['status'], 'loaded'>;
type LoadResult = Omit<StoredResource, keyof ResourceReference> | FailureStatus;

interface ResourceRequest {
  page: PageClient;
  sourceType: ConversionSourceType;
  reference: ResourceReference;
  fileUri: string;
  signal: AbortSignal | undefined;
}

async function loadFromPage(
  { fileSystem }: ResourceServices,
  { page, reference, fileUri, signal }: ResourceRequest,
  operationName: 'fetchResource' | 'readLoadedResource',
): Promise<LoadResult> {
  const options = { signal, timeoutMs: RESOURCE_TIMEOUT_MS };
  const result = await page.runOperation(operationName, reference, options);
  if (result.status !== 'loaded') return result.status;

  const { base64, contentType, responseUrl } = result;
  const { chunkCount, firstChunk } = base64;
  if (chunkCount === 1 && firstChunk.length <= MAX_INLINE_BASE64_LENGTH) {
    const sizeBytes = Math.floor((firstChunk.replaceAll('=', '').length * 3) / 4);
    return { content: { base64: firstChunk }, sizeBytes, contentType, responseUrl };
  }

  await assertFreeSpace(fileSystem, chunkCount * TRANSFER_CHUNK_LENGTH);
  await fileSystem.writeText(fileUri, '');
  await receiveTransfer(page, base64, (chunk) => fileSystem.appendBase64(fileUri, chunk), signal);
  const sizeBytes = (await fileSystem.getFileSize(fileUri)) ?? 0;
  return { content: { fileUri }, sizeBytes, contentType, responseUrl };
}

async function downloadResource(
  { fileSystem, network }: ResourceServices,
  { reference, fileUri, signal }: ResourceRequest,
): Promise<LoadResult> {
  // Web views upgrade the `http:` images of a secure page in the same way.
  const url = removeCredentials(reference.url.replace(/^http:/, 'https:'));
  if (!isHttpsUrl(url)) return 'failed';
  const isAccepted = (response: { url: string; statusCode: number }): boolean =>
    isHttpsUrl(response.url) && response.statusCode === 200;

  const response = await runWithDeadline(
    (downloadSignal) =>
      network.downloadFile({
        url,
        destinationUri: fileUri,
        maxSizeBytes: MAX_RESOURCE_BYTES,
        signal: downloadSignal,
        shouldReadBody: isAccepted,
      }),
    { signal, timeoutMs: RESOURCE_TIMEOUT_MS, timeoutCode: 'loadTimeout' },
  );
  if (!isAccepted(response)) return 'failed';
  return {
    content: { fileUri },
    sizeBytes: (await fileSystem.getFileSize(fileUri)) ?? 0,
    contentType: response.contentType ?? '',
    responseUrl: response.url,
  };
}

/** Only cancellation and a full disk end the job. The snapshot reports what is missing. */
async function attemptLoad(
  { fileSystem }: ResourceServices,
  loadResource: () => Promise<LoadResult>,
): Promise<LoadResult> {
  try {
    return await translateWriteError(fileSystem, loadResource);
  } catch (error) {
    if (hasErrorCode(error, 'cancelled') || hasErrorCode(error, 'storageFull')) throw error;
    return 'failed';
  }
}

/**
 * Writes one resource to `fileUri`, or returns null. It tries the page's own fetch, then the app's
 * download (for a URL source only), then the copy that the page has already decoded.
 */
export async function storeResource(
  services: ResourceServices,
  request: ResourceRequest,
): Promise<StoredResource | null> {
  const { reference, sourceType } = request;
  let result = await attemptLoad(services, () => loadFromPage(services, request, 'fetchResource'));
  if (result === 'blocked' && sourceType === 'url') {
    result = await attemptLoad(services, () => downloadResource(services, request));
  }
  if (typeof result === 'string') {
    result = await attemptLoad(services, () =>
      loadFromPage(services, request, 'readLoadedResource'),
    );
  }
  return typeof result === 'string' ? null : { ...reference, ...result };
}
