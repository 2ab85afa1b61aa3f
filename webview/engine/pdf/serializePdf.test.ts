import { PDFDocument, PDFName, PDFString } from 'pdf-lib';

import { createFakeCipher } from '@test/fakes/fakeCipher';
import { readPdf } from '@test/support/readPdf';
import { createSamplePdf } from '@test/support/samplePdfs';

import { serializePdf } from './serializePdf';

const PLAIN_FORMAT = { encryption: null, usesObjectStreams: false };

async function loadSample() {
  return PDFDocument.load(await createSamplePdf('A', 1));
}

async function serializeToText(document: PDFDocument) {
  const bytes = await serializePdf(document.context, PLAIN_FORMAT, createFakeCipher());
  return Buffer.from(bytes).toString('latin1');
}

it('passes the complete PDF and its encryption to the cipher', async () => {
  const cipher = createFakeCipher();
  const encryption = { password: 'abcd', restrictions: ['copy'] };
  const { context } = await loadSample();

  const output = await serializePdf(context, { ...PLAIN_FORMAT, encryption }, cipher);

  const decryptedPdf = await cipher.decrypt(output, 'abcd');
  expect(decryptedPdf.encryption).toEqual(encryption);
  expect((await readPdf(decryptedPdf.bytes)).text).toBe('A page 1');
});

it('omits an object that nothing refers to', async () => {
  const document = await loadSample();
  document.context.register(PDFString.of('unreferenced'));
  expect(await serializeToText(document)).not.toContain('unreferenced');
});

it('keeps the bytes of a name that has lower-case escapes', async () => {
  const document = await loadSample();
  document.catalog.set(PDFName.of('FontName'), PDFName.of('#cb#ce'));
  expect(await serializeToText(document)).toContain('/FontName /#CB#CE');
});

it('follows a chain of references that is longer than the call stack', async () => {
  const document = await loadSample();
  const { context, catalog } = document;
  let ref = context.register(PDFString.of('last item'));
  for (let index = 0; index < 20_000; index++) ref = context.register(context.obj({ Next: ref }));
  catalog.set(PDFName.of('First'), ref);
  expect(await serializeToText(document)).toContain('last item');
});
