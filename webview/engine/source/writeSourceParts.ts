import { fromUint8Array } from 'js-base64';

import { FILE_CHUNK_BYTES, type ProgressReporter } from '@/bridge/engine/engineApi';
import { splitText } from '@/bridge/frames';

import type { ArchiveMember } from '../archive/openArchive';
import { assertWrittenSize } from '../files';
import { getHostChannel } from '../host';

type SourcePart = string | ArchiveMember;

function getEncodedSize(part: SourcePart): number {
  return typeof part === 'string'
    ? new TextEncoder().encode(part).length
    : Math.ceil(part.sizeBytes / 3) * 4;
}

async function* encodeParts(parts: SourcePart[]): AsyncGenerator<string> {
  for (const part of parts) {
    if (typeof part === 'string') {
      yield* splitText(part, FILE_CHUNK_BYTES);
      continue;
    }
    const bytes = await part.readBytes();
    for (let offset = 0; offset < bytes.length; offset += FILE_CHUNK_BYTES) {
      yield fromUint8Array(bytes.subarray(offset, offset + FILE_CHUNK_BYTES));
    }
  }
}

async function* joinSmallChunks(chunks: AsyncIterable<string>): AsyncGenerator<string, void> {
  let buffer = '';
  for await (const chunk of chunks) {
    if (buffer.length + chunk.length > FILE_CHUNK_BYTES) {
      yield buffer;
      buffer = '';
    }
    buffer += chunk;
  }
  yield buffer;
}

/** Writes text as UTF-8 and members as base64, with one member in memory at a time. */
export async function writeSourceParts(
  outputUri: string,
  parts: SourcePart[],
  reportProgress: ProgressReporter,
): Promise<void> {
  const { callRemote } = getHostChannel();
  const sizeBytes = parts.reduce((sum, part) => sum + getEncodedSize(part), 0);
  await callRemote('createFile', outputUri, sizeBytes);

  const chunks = joinSmallChunks(encodeParts(parts));
  let writtenLength = 0;
  let chunk = await chunks.next();
  while (!chunk.done) {
    writtenLength += chunk.value.length;
    // The engine reads the next chunk while the app writes this one.
    [chunk] = await Promise.all([chunks.next(), callRemote('appendText', outputUri, chunk.value)]);
    reportProgress(writtenLength / sizeBytes);
  }
  await assertWrittenSize(outputUri, sizeBytes);
}
