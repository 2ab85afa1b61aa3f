import { fromUint8Array } from 'js-base64';

import { FILE_CHUNK_BYTES, type ProgressReporter } from '@/bridge/engine/engineApi';
import { splitText } from '@/bridge/frames';

import type { ArchiveMember } from '../archive/openArchive';
import { assertWrittenSize } from '../files';
import { getHostChannel } from '../host';

type SourcePart = string | ArchiveMember;

/** Several reads then share the latency of the bridge, and few members are in memory at once. */
const PARTS_PER_BATCH = 8;

function getEncodedSize(part: SourcePart): number {
  return typeof part === 'string'
    ? new TextEncoder().encode(part).length
    : Math.ceil(part.sizeBytes / 3) * 4;
}

async function encodeBatch(parts: SourcePart[], startIndex: number): Promise<string> {
  const texts = await Promise.all(
    parts
      .slice(startIndex, startIndex + PARTS_PER_BATCH)
      .map(async (part) =>
        typeof part === 'string' ? part : fromUint8Array(await part.readBytes()),
      ),
  );
  return texts.join('');
}

async function appendText(uri: string, text: string): Promise<void> {
  for (const chunk of splitText(text, FILE_CHUNK_BYTES)) {
    await getHostChannel().callRemote('appendText', uri, chunk);
  }
}

/** Writes text as UTF-8 and members as base64. */
export async function writeSourceParts(
  outputUri: string,
  parts: SourcePart[],
  reportProgress: ProgressReporter,
): Promise<void> {
  const sizeBytes = parts.reduce((sum, part) => sum + getEncodedSize(part), 0);
  await getHostChannel().callRemote('createFile', outputUri, sizeBytes);

  let text = await encodeBatch(parts, 0);
  for (let index = 0; index < parts.length; index += PARTS_PER_BATCH) {
    const nextIndex = Math.min(index + PARTS_PER_BATCH, parts.length);
    // The engine reads the next batch while the app writes this one.
    [text] = await Promise.all([encodeBatch(parts, nextIndex), appendText(outputUri, text)]);
    reportProgress(nextIndex / parts.length);
  }
  await assertWrittenSize(outputUri, sizeBytes);
}
