import type { PdfSource } from '@/bridge/engine/pdfOperations';
import { toAppError } from '@/domain/errors';

import { aesCipher } from './cipher/aesCipher';
import type { DecryptedPdf } from './cipher/PdfCipher';
import { readPdfFile } from './pdfFile';
import { runWithReader } from './reader/runWithReader';

const ENCRYPT_KEY = new TextEncoder().encode('Encrypt');

/** A trailer is never compressed, so a file without this key needs no second parser. */
function containsEncryptKey(bytes: Uint8Array): boolean {
  const firstByte = 'E'.charCodeAt(0);
  for (
    let start = bytes.indexOf(firstByte);
    start >= 0;
    start = bytes.indexOf(firstByte, start + 1)
  ) {
    if (ENCRYPT_KEY.every((byte, offset) => bytes[start + offset] === byte)) return true;
  }
  return false;
}

export async function readDecryptedPdf(source: PdfSource): Promise<DecryptedPdf> {
  const bytes = await readPdfFile(source.uri);
  if (!containsEncryptKey(bytes)) return { bytes, encryption: null };

  // pdf.js checks the password: with object streams, @libpdf/core reports a wrong one as damage.
  const needsPassword = await runWithReader(source, (reader) => reader.isEncrypted);
  try {
    return await aesCipher.decrypt(bytes, needsPassword ? (source.password ?? '') : '');
  } catch (error) {
    throw toAppError(error, 'damagedPdf');
  }
}
