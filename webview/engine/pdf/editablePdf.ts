import { PDFDocument, PDFStreamWriter, PDFWriter, type PDFContext } from 'pdf-lib';

import type { PdfSource, PdfSummary } from '@/bridge/engine/pdfOperations';
import { toAppError } from '@/domain/errors';

import { writeFile } from '../files';
import { aesCipher } from './cipher/aesCipher';
import type { DecryptedPdf, Encryption, PdfCipher } from './cipher/PdfCipher';
import { copyReachableObjects } from './objects/copyObjects';
import { containsToken } from './pdfFile';
import { readDecryptedPdf } from './readDecryptedPdf';

const OBJECTS_PER_STREAM = 200;

/** How the source was stored, and so how the output is written. */
export interface PdfFormat {
  encryption: Encryption | null;
  /** Object streams make a file smaller, and slower to write. */
  usesObjectStreams: boolean;
}

export interface EditablePdf extends PdfFormat {
  document: PDFDocument;
}

export function requiresPassword({ encryption }: PdfFormat): boolean {
  return encryption !== null && encryption.password !== '';
}

export async function parsePdf({ bytes, encryption }: DecryptedPdf): Promise<EditablePdf> {
  try {
    const document = await PDFDocument.load(bytes, { parseSpeed: Infinity, updateMetadata: false });
    if (document.getPageCount() === 0) throw new Error('pageCount is 0');
    return { document, encryption, usesObjectStreams: containsToken(bytes, 'ObjStm') };
  } catch (error) {
    throw toAppError(error, 'damagedPdf');
  }
}

export async function loadPdf(source: PdfSource): Promise<EditablePdf> {
  return parsePdf(await readDecryptedPdf(source));
}

/** Writes only the objects that are still referred to. */
export async function serializePdf(
  sourceContext: PDFContext,
  { encryption, usesObjectStreams }: PdfFormat,
  cipher: PdfCipher = aesCipher,
): Promise<Uint8Array> {
  const context = copyReachableObjects(sourceContext);
  // The cipher unpacks object streams, so building them first would only take time.
  const writer =
    usesObjectStreams && !encryption
      ? PDFStreamWriter.forContext(context, Infinity, true, OBJECTS_PER_STREAM)
      : PDFWriter.forContext(context, Infinity);
  const bytes = await writer.serializeToBuffer();
  return encryption ? cipher.encrypt(bytes, encryption) : bytes;
}

export async function savePdf(
  { document, ...format }: EditablePdf,
  outputUri: string,
): Promise<PdfSummary> {
  await document.flush();
  await writeFile(outputUri, await serializePdf(document.context, format));
  return { pageCount: document.getPageCount(), isEncrypted: requiresPassword(format) };
}
