import { PDFDocument } from 'pdf-lib';

import type { PdfSource, PdfSummary } from '@/bridge/engine/pdfOperations';
import { toAppError } from '@/domain/errors';

import { writeFile } from '../files';
import { aesCipher } from './cipher/aesCipher';
import type { DecryptedPdf } from './cipher/PdfCipher';
import { containsToken } from './pdfFile';
import { readDecryptedPdf } from './readDecryptedPdf';
import { requiresPassword, serializePdf, type PdfFormat } from './serializePdf';

export interface EditablePdf extends PdfFormat {
  document: PDFDocument;
}

export async function parsePdf(
  { bytes, encryption }: DecryptedPdf,
  expectedPageCount?: number,
): Promise<EditablePdf> {
  try {
    const document = await PDFDocument.load(bytes, { parseSpeed: Infinity, updateMetadata: false });
    const pageCount = document.getPageCount();
    if (pageCount === 0 || (expectedPageCount && pageCount !== expectedPageCount)) {
      throw new Error(`found pageCount ${pageCount} with expectedPageCount ${expectedPageCount}`);
    }
    return { document, encryption, usesObjectStreams: containsToken(bytes, 'ObjStm') };
  } catch (error) {
    throw toAppError(error, 'damagedPdf');
  }
}

export async function loadPdf(source: PdfSource): Promise<EditablePdf> {
  return parsePdf(await readDecryptedPdf(source), source.expectedPageCount);
}

export async function savePdf(
  { document, ...format }: EditablePdf,
  outputUri: string,
): Promise<PdfSummary> {
  await document.flush();
  await writeFile(outputUri, await serializePdf(document.context, format, aesCipher));
  return { pageCount: document.getPageCount(), isEncrypted: requiresPassword(format) };
}
