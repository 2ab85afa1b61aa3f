import { PDF } from '@libpdf/core';

import { createSamplePdf } from './samplePdfs';

/** With an empty `userPassword`, the PDF is encrypted but opens without a password. */
export async function createEncryptedPdf(pageCount: number, userPassword: string) {
  const pdf = await PDF.load(await createSamplePdf('Secret', pageCount));
  pdf.setProtection({ algorithm: 'AES-256', userPassword, ownerPassword: 'owner' });
  return pdf.save();
}
