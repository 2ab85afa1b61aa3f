import { AppError } from '@/domain/errors';
import { MAX_PDF_SIZE_BYTES } from '@/domain/pdfLimits';

import { getFileSize, readFileRange } from '../files';

/** PDF readers accept a header anywhere in the first kilobyte. */
const HEADER_SEARCH_BYTES = 1024;

export function containsToken(bytes: Uint8Array, token: string): boolean {
  const firstByte = token.charCodeAt(0);
  let start = bytes.indexOf(firstByte);
  while (start >= 0) {
    let matchLength = 1;
    while (bytes[start + matchLength] === token.charCodeAt(matchLength)) matchLength += 1;
    if (matchLength === token.length) return true;
    start = bytes.indexOf(firstByte, start + 1);
  }
  return false;
}

/** Returns the size of the file, after checking that it is a PDF within the size limit. */
export async function validatePdfFile(uri: string): Promise<number> {
  const sizeBytes = await getFileSize(uri);
  const prefix = await readFileRange(uri, 0, Math.min(sizeBytes, HEADER_SEARCH_BYTES));
  if (!containsToken(prefix, '%PDF-')) {
    throw new AppError('notPdf', `no PDF header in uri ${uri}`);
  }
  if (sizeBytes > MAX_PDF_SIZE_BYTES) {
    throw new AppError('pdfTooLarge', `sizeBytes ${sizeBytes} exceeds ${MAX_PDF_SIZE_BYTES}`);
  }
  return sizeBytes;
}

export async function readPdfFile(uri: string): Promise<Uint8Array> {
  return readFileRange(uri, 0, await validatePdfFile(uri));
}
