import { AppError } from '@/domain/errors';

import type { DecryptedPdf, PdfCipher } from '../../webview/engine/pdf/cipher/PdfCipher';

/** A cipher whose output is an empty array that stands for the plain bytes. */
export function createFakeCipher(): PdfCipher {
  const plainPdfs = new Map<Uint8Array, DecryptedPdf>();
  return {
    encrypt(bytes, encryption) {
      const output = new Uint8Array();
      plainPdfs.set(output, { bytes, encryption });
      return Promise.resolve(output);
    },
    decrypt(bytes, password) {
      const pdf = plainPdfs.get(bytes) ?? { bytes, encryption: null };
      if (!pdf.encryption || pdf.encryption.password === password) return Promise.resolve(pdf);
      return Promise.reject(new AppError('incorrectPassword', 'password does not match'));
    },
  };
}
