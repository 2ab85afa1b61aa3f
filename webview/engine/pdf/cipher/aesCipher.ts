import { PDF } from '@libpdf/core';

import { AppError } from '@/domain/errors';

import { containsToken } from '../pdfFile';
import type { PdfCipher } from './PdfCipher';

/** Writes AES-256 (revision 6), and reads every revision of the standard security handler. */
export const aesCipher: PdfCipher = {
  async encrypt(bytes, { password, restrictions }) {
    const pdf = await PDF.load(bytes);
    pdf.setProtection({
      algorithm: 'AES-256',
      userPassword: password,
      // The owner password lifts the restrictions, so with any it is left to be generated randomly.
      ownerPassword: restrictions.length === 0 ? password : undefined,
      permissions: Object.fromEntries(restrictions.map((action) => [action, false])),
    });
    return pdf.save();
  },

  async decrypt(bytes, password) {
    const pdf = await PDF.load(bytes, { credentials: password });
    if (!pdf.isEncrypted) return { bytes, encryption: null };
    if (!pdf.isAuthenticated) throw new AppError('incorrectPassword', 'authentication failed');

    const restrictions = Object.entries(pdf.getPermissions())
      .filter(([, isAllowed]) => !isAllowed)
      .map(([action]) => action);
    pdf.removeProtection({ ignorePermissions: true });
    const decryptedBytes = await pdf.save();
    // The library decrypts such a stream with the default method, which would corrupt it.
    if (containsToken(decryptedBytes, '/Crypt')) {
      throw new AppError('unsupportedEncryption', 'a stream names its own crypt filter');
    }
    return { bytes: decryptedBytes, encryption: { password, restrictions } };
  },
};
