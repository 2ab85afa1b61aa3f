import type { Transfer } from '@/bridge/page/captureOperations';

import type { PageClient } from '../conversion/PageClient';

/** Passes each chunk of `transfer` to `writeChunk`, so that the app never holds the whole string. */
export async function receiveTransfer(
  page: PageClient,
  { transferId, chunkCount, firstChunk }: Transfer,
  writeChunk: (chunk: string) => Promise<void>,
  signal: AbortSignal | undefined,
): Promise<void> {
  await writeChunk(firstChunk);
  for (let index = 1; index < chunkCount; index++) {
    await writeChunk(await page.runOperation('readNextChunk', { transferId }, { signal }));
  }
}
