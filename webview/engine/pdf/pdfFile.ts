import { AppError } from '@/domain/errors';

import { getFileSize, readFileRange } from '../files';

const MAX_PDF_BYTES = 200 * 1024 * 1024;

/** PDF readers accept a header anywhere in the first kilobyte. */
const HEADER_SEARCH_BYTES = 1024;

/** Returns the size of the file, after checking that it is a PDF within the size limit. */
export async function validatePdfFile(uri: string): Promise<number> {
  const sizeBytes = await getFileSize(uri);
  const prefix = await readFileRange(uri, 0, Math.min(sizeBytes, HEADER_SEARCH_BYTES));
  if (!String.fromCharCode(...prefix).includes('%PDF-')) {
    throw new AppError('notPdf', `no PDF header in uri ${uri}`);
  }
  if (sizeBytes > MAX_PDF_BYTES) {
    throw new AppError('pdfTooLarge', `sizeBytes ${sizeBytes} exceeds ${MAX_PDF_BYTES}`);
  }
  return sizeBytes;
}

export async function readPdfFile(uri: string): Promise<Uint8Array> {
  return readFileRange(uri, 0, await validatePdfFile(uri));
}
