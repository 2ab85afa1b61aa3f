import pLimit from 'p-limit';

import type { PdfSource } from '@/bridge/engine/pdfOperations';
import { toAppError } from '@/domain/errors';

import { readFileRange } from '../../files';
import { validatePdfFile } from '../pdfFile';
import { FileRangeTransport } from './FileRangeTransport';
import { openReader, type PdfReader } from './openReader';

/** How long the last document stays open, so that its thumbnails do not each read the file. */
const IDLE_TIMEOUT_MS = 15_000;

/** A larger file is read in ranges, so that its first pages need only a small part of it. */
const MAX_WHOLE_FILE_BYTES = 2 * 1024 * 1024;

/** pdf.js reads every page dictionary on opening, and in a scan each lies in a range of its own. */
const RANGE_BYTES = 32 * 1024;

interface CacheEntry {
  source: PdfSource;
  reader: PdfReader;
}

// Operations run one at a time, so at most one document and one canvas are in memory.
const runExclusively = pLimit(1);
let cacheEntry: CacheEntry | null = null;
let idleTimerId: number | undefined;
let rejectOperation: ((error: unknown) => void) | undefined;

async function openFile({ uri, password }: PdfSource): Promise<PdfReader> {
  const sizeBytes = await validatePdfFile(uri);
  if (sizeBytes <= MAX_WHOLE_FILE_BYTES) {
    return openReader({ data: await readFileRange(uri, 0, sizeBytes) }, password);
  }
  const range = new FileRangeTransport(uri, sizeBytes, (error) => {
    if (!cacheEntry || cacheEntry.source.uri === uri) rejectOperation?.(error);
  });
  return openReader(
    { range, rangeChunkSize: RANGE_BYTES, disableAutoFetch: true, disableStream: true },
    password,
  );
}

async function closeCachedReader(): Promise<void> {
  const document = cacheEntry?.reader.document;
  cacheEntry = null;
  await document?.destroy();
}

async function getReader({ uri, password }: PdfSource): Promise<PdfReader> {
  if (cacheEntry?.source.uri !== uri || cacheEntry.source.password !== password) {
    await closeCachedReader();
    cacheEntry = { source: { uri, password }, reader: await openFile({ uri, password }) };
  }
  return cacheEntry.reader;
}

/** Runs `operation` on a PDF opened with pdf.js. `operation` must not call this function again. */
export function runWithReader<Result>(
  source: PdfSource,
  operation: (reader: PdfReader) => Result | Promise<Result>,
): Promise<Result> {
  return runExclusively(async () => {
    window.clearTimeout(idleTimerId);
    try {
      return await new Promise<Result>((resolve, reject) => {
        rejectOperation = reject;
        getReader(source).then(operation).then(resolve, reject);
      });
    } catch (error) {
      throw toAppError(error, 'damagedPdf');
    } finally {
      idleTimerId = window.setTimeout(
        () => void runExclusively(closeCachedReader),
        IDLE_TIMEOUT_MS,
      );
    }
  });
}
