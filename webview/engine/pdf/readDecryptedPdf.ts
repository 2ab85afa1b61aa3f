import type { PdfSource } from '@/bridge/engine/pdfOperations';
import { toAppError } from '@/domain/errors';

import { aesCipher } from './cipher/aesCipher';
import type { DecryptedPdf } from './cipher/PdfCipher';
import { containsToken, readPdfFile } from './pdfFile';
import { runWithReader } from './reader/runWithReader';

export async function readDecryptedPdf(source: PdfSource): Promise<DecryptedPdf> {
  const bytes = await readPdfFile(source.uri);
  // A trailer is never compressed, so a file without this key needs no second parser.
  if (!containsToken(bytes, 'Encrypt')) return { bytes, encryption: null };

  // pdf.js checks the password: with object streams, @libpdf/core reports a wrong one as damage.
  const needsPassword = await runWithReader(source, (reader) => reader.isEncrypted);
  try {
    return await aesCipher.decrypt(bytes, needsPassword ? (source.password ?? '') : '');
  } catch (error) {
    throw toAppError(error, 'damagedPdf');
  }
}
