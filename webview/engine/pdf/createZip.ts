import { Zip, ZipDeflate } from 'fflate';
import { fromUint8Array } from 'js-base64';

import {
  FILE_CHUNK_BYTES,
  type EngineRequest,
  type EngineResult,
  type ProgressReporter,
} from '@/bridge/engine/engineApi';
import { AppError } from '@/domain/errors';

import { assertWrittenSize, getFileSize, readFileRange } from '../files';
import { getHostChannel } from '../host';

/** fflate does not write ZIP64, so every offset must fit in 32 bits. */
const MAX_CONTENT_BYTES = 4_000_000_000;

/** PDF and PNG data is mostly compressed already. Java cannot stream an entry that is only stored. */
const DEFLATE_OPTIONS = { level: 1 } as const;

/** Streams the entries into the archive, with one chunk in memory at a time. */
export async function createZip(
  { entries, outputUri }: EngineRequest<'createZip'>,
  reportProgress: ProgressReporter,
): Promise<EngineResult<'createZip'>> {
  const { callRemote } = getHostChannel();
  const files = await Promise.all(
    entries.map(async (entry) => ({ ...entry, sizeBytes: await getFileSize(entry.uri) })),
  );
  const totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  if (totalBytes > MAX_CONTENT_BYTES) {
    throw new AppError(
      'zipOutputTooLarge',
      `totalBytes ${totalBytes} exceeds ${MAX_CONTENT_BYTES}`,
    );
  }
  await callRemote('createFile', outputUri, totalBytes);

  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  let writtenBytes = 0;
  async function writePendingChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      await callRemote('appendBase64', outputUri, fromUint8Array(chunk));
      writtenBytes += chunk.length;
    }
  }

  let readBytes = 0;
  for (const { name, uri, sizeBytes } of files) {
    const member = new ZipDeflate(name, DEFLATE_OPTIONS);
    zip.add(member);
    for (let position = 0; position < sizeBytes; position += FILE_CHUNK_BYTES) {
      const length = Math.min(FILE_CHUNK_BYTES, sizeBytes - position);
      member.push(await readFileRange(uri, position, length));
      await writePendingChunks();
      readBytes += length;
      reportProgress(readBytes / totalBytes);
    }
    member.push(new Uint8Array(), true);
  }
  zip.end();
  await writePendingChunks();
  await assertWrittenSize(outputUri, writtenBytes);
  return { sizeBytes: writtenBytes };
}
