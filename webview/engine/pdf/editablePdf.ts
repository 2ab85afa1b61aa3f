import { PDFDocument } from 'pdf-lib';

import type { PdfSource, PdfSummary } from '@/bridge/engine/pdfOperations';
import { toAppError } from '@/domain/errors';

import { writeFile } from '../files';
import { aesCipher } from './cipher/aesCipher';
import type { Encryption } from './cipher/PdfCipher';
import { removeUnreachableObjects } from './objects/removeUnreachableObjects';
import { readDecryptedPdf } from './readDecryptedPdf';

export interface EditablePdf {
  document: PDFDocument;
  /** The encryption of the source, which `savePdf` applies again. */
  encryption: Encryption | null;
}

export async function loadPdf(source: PdfSource): Promise<EditablePdf> {
  const { bytes, encryption } = await readDecryptedPdf(source);
  try {
    const document = await PDFDocument.load(bytes, { parseSpeed: Infinity, updateMetadata: false });
    if (document.getPageCount() === 0) throw new Error('pageCount is 0');
    return { document, encryption };
  } catch (error) {
    throw toAppError(error, 'damagedPdf');
  }
}

export async function savePdf(
  { document, encryption }: EditablePdf,
  outputUri: string,
): Promise<PdfSummary> {
  await document.flush();
  removeUnreachableObjects(document.context);
  const bytes = await document.save({
    objectsPerTick: Infinity,
    updateFieldAppearances: false,
    useObjectStreams: false,
  });
  await writeFile(outputUri, encryption ? await aesCipher.encrypt(bytes, encryption) : bytes);
  return { pageCount: document.getPageCount(), isEncrypted: Boolean(encryption?.password) };
}
