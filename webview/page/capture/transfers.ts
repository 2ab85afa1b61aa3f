import { splitText } from '@/bridge/frames';
import type { Transfer } from '@/bridge/page/captureOperations';
import { TRANSFER_CHUNK_LENGTH } from '@/domain/capture';
import { AppError } from '@/domain/errors';

const unreadChunks = new Map<number, string[]>();
let nextTransferId = 1;

/** Splits `text` into chunks, of which the app requests all but the first with `readNextChunk`. */
export function startTransfer(text: string): Transfer {
  const [firstChunk = '', ...chunks] = splitText(text, TRANSFER_CHUNK_LENGTH);
  const transferId = nextTransferId++;
  if (chunks.length > 0) unreadChunks.set(transferId, chunks);
  return { transferId, chunkCount: chunks.length + 1, firstChunk };
}

export function readNextChunk({ transferId }: { transferId: number }): string {
  const chunk = unreadChunks.get(transferId)?.shift();
  if (chunk === undefined) {
    throw new AppError('captureFailed', `transferId ${transferId} has no unread chunk`);
  }
  return chunk;
}

export function discardTransfers(): void {
  unreadChunks.clear();
}
