import { fromUint8Array, toUint8Array } from 'js-base64';
import pLimit from 'p-limit';

import { FILE_CHUNK_BYTES } from '@/bridge/engine/engineApi';
import { AppError } from '@/domain/errors';

import { getHostChannel } from './host';

/** Lets the app read the next chunks while the engine decodes one. */
const CONCURRENT_READ_COUNT = 3;

export async function getFileSize(uri: string): Promise<number> {
  const sizeBytes = await getHostChannel().callRemote('getFileSize', uri);
  if (sizeBytes === null) throw new AppError('fileMissing', `no file at uri ${uri}`);
  return sizeBytes;
}

/** Reads `length` bytes from `position`; the range must lie inside the file. */
export async function readFileRange(
  uri: string,
  position: number,
  length: number,
): Promise<Uint8Array<ArrayBuffer>> {
  const { callRemote } = getHostChannel();
  const bytes = new Uint8Array(length);
  const chunkCount = Math.ceil(length / FILE_CHUNK_BYTES);
  const offsets = Array.from({ length: chunkCount }, (_, index) => index * FILE_CHUNK_BYTES);
  await pLimit(CONCURRENT_READ_COUNT).map(offsets, async (offset) => {
    const chunkLength = Math.min(FILE_CHUNK_BYTES, length - offset);
    const base64 = await callRemote('readBase64', uri, position + offset, chunkLength);
    bytes.set(toUint8Array(base64), offset);
  });
  return bytes;
}

export async function readFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return readFileRange(uri, 0, await getFileSize(uri));
}

export async function readTextFile(uri: string): Promise<string> {
  return new TextDecoder().decode(await readFile(uri));
}

export async function writeFile(uri: string, bytes: Uint8Array): Promise<void> {
  const { callRemote } = getHostChannel();
  await callRemote('createFile', uri, bytes.length);
  for (let offset = 0; offset < bytes.length; offset += FILE_CHUNK_BYTES) {
    const chunk = bytes.subarray(offset, offset + FILE_CHUNK_BYTES);
    await callRemote('appendBase64', uri, fromUint8Array(chunk));
  }
  await assertWrittenSize(uri, bytes.length);
}

/** On Android a write to a nearly full disk can be truncated without an error. */
export async function assertWrittenSize(uri: string, sizeBytes: number): Promise<void> {
  const writtenBytes = await getFileSize(uri);
  if (writtenBytes !== sizeBytes) {
    throw new AppError('storageFull', `wrote ${writtenBytes} of ${sizeBytes} bytes to ${uri}`);
  }
}

export function writeTextFile(uri: string, text: string): Promise<void> {
  return writeFile(uri, new TextEncoder().encode(text));
}
