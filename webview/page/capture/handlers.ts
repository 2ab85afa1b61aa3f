import type { CaptureRequests } from '@/bridge/page/captureOperations';
import type { PageEventEmitter, PageHandlers, PageResults } from '@/bridge/page/pageApi';
import { throttleProgress } from '@/bridge/throttleProgress';
import { toAppError } from '@/domain/errors';

import { captureDocument } from './captureDocument';
import { fetchResource, readLoadedResource } from './readResource';
import { discardTransfers, readNextChunk } from './transfers';

let lastCapture: { controller: AbortController; result: Promise<unknown> } | undefined;

async function cancelCapture(): Promise<null> {
  lastCapture?.controller.abort();
  await Promise.allSettled([lastCapture?.result]);
  discardTransfers();
  return null;
}

function startCapture(
  request: CaptureRequests['captureDocument'],
  emitEvent: PageEventEmitter,
): Promise<PageResults['captureDocument']> {
  const controller = new AbortController();
  const onProgress = throttleProgress((fraction) => emitEvent('captureProgress', { fraction }));

  // The previous capture must have restored the page before this one saves its state.
  const result = Promise.allSettled([lastCapture?.result])
    .then(() => captureDocument(request, { signal: controller.signal, onProgress }))
    .catch((error: unknown) => Promise.reject(toAppError(error, 'captureFailed')));
  lastCapture = { controller, result };
  return result;
}

export const captureHandlers: PageHandlers<keyof CaptureRequests> = {
  captureDocument: startCapture,
  cancelCapture,
  fetchResource,
  readLoadedResource,
  readNextChunk,
};
