import { PDFName } from 'pdf-lib';

import { expect, test } from '@test/support/engineTest';
import { createSamplePdf, type PdfFeature } from '@test/support/samplePdfs';

import { aesCipher } from './aesCipher';

/** Returns an encrypted PDF with a stream that names `cryptFilterName`, and that stream's bytes. */
async function createPdfWithCryptFilter(cryptFilterName: string) {
  const addStream: PdfFeature = ({ catalog, context }) => {
    const entries = { Filter: ['Crypt'], DecodeParms: [{ Name: cryptFilterName }] };
    catalog.set(PDFName.of('Private'), context.register(context.stream('data', entries)));
  };
  const plainBytes = await createSamplePdf('A', 1, [addStream]);
  const bytes = Buffer.from(
    await aesCipher.encrypt(plainBytes, { password: 'abcd', restrictions: [] }),
  );
  const dataStart = bytes.indexOf('stream\n', bytes.indexOf('[/Crypt]')) + 'stream\n'.length;
  return { bytes, streamBytes: bytes.subarray(dataStart, dataStart + 32) };
}

test('copies a stream with the Identity crypt filter unchanged', async () => {
  const { bytes, streamBytes } = await createPdfWithCryptFilter('Identity');
  const decryptedPdf = await aesCipher.decrypt(bytes, 'abcd');
  expect(Buffer.from(decryptedPdf.bytes).includes(streamBytes)).toBe(true);
});

test('refuses a stream with another crypt filter', async () => {
  const { bytes } = await createPdfWithCryptFilter('RC4CF');
  await expect(aesCipher.decrypt(bytes, 'abcd')).rejects.toMatchObject({
    code: 'unsupportedEncryption',
  });
});
