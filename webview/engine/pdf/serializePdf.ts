import { PDFStreamWriter, PDFWriter, type PDFContext } from 'pdf-lib';

import type { Encryption, PdfCipher } from './cipher/PdfCipher';
import { copyReachableObjects } from './objects/copyObjects';

const OBJECTS_PER_STREAM = 200;

/** How the source was stored, and so how the output is written. */
export interface PdfFormat {
  encryption: Encryption | null;
  /** Object streams make a file smaller, and slower to write. */
  usesObjectStreams: boolean;
}

export function requiresPassword({ encryption }: PdfFormat): boolean {
  return encryption !== null && encryption.password !== '';
}

/** Writes only the objects that are still referred to. */
export async function serializePdf(
  sourceContext: PDFContext,
  { encryption, usesObjectStreams }: PdfFormat,
  cipher: PdfCipher,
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
