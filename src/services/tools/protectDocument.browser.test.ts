import assert from 'node:assert';

import { PDF } from '@libpdf/core';
import { PDFName } from 'pdf-lib';

import { readPdf } from '@test/support/readPdf';
import { readPdfStructure } from '@test/support/readPdfStructure';
import { createImageFeature, createSamplePdf, type PdfFeature } from '@test/support/samplePdfs';
import { expect, test } from '@test/support/toolTest';

import type { Services } from '../Services';
import { compressDocument } from './compressDocument';
import { mergeDocuments } from './mergeDocuments';
import { protectDocument } from './protectDocument';
import { renderPageImage } from './renderPageImage';
import { rotateAndCropPages } from './rotateAndCropPages';
import { extractPages } from './selectPages';
import { createDocumentInput, openPickedFile, unlockInput, type ToolInput } from './toolInput';

const PASSWORD = 'Schlüssel 密码';

async function protectInput(services: Services, input: ToolInput): Promise<ToolInput> {
  const document = await protectDocument(services, { input, newPassword: PASSWORD });
  return { ...createDocumentInput(services, document), password: PASSWORD };
}

test('writes AES-256 that only the password opens', async ({ services, addSample, readBytes }) => {
  const input = await addSample('A', 1);
  const bytes = await readBytes(await protectDocument(services, { input, newPassword: PASSWORD }));
  expect(bytes.includes('/AESV3')).toBe(true);
  expect((await readPdf(bytes, PASSWORD)).text).toBe('A page 1');
  await expect(readPdf(bytes)).rejects.toThrow('No password given');
});

test('replaces the password of an encrypted input', async ({ services, addSample, readBytes }) => {
  const input = await protectInput(services, await addSample('A', 1));
  const bytes = await readBytes(await protectDocument(services, { input, newPassword: 'abcd' }));
  expect((await readPdf(bytes, 'abcd')).pageCount).toBe(1);
  await expect(readPdf(bytes, PASSWORD)).rejects.toThrow('Incorrect Password');
});

test('keeps a name that is not UTF-8', async ({ services, addSample, readBytes }) => {
  const addGbkName: PdfFeature = ({ catalog }) =>
    catalog.set(PDFName.of('FontName'), PDFName.of('#CB#CE#CC#E5'));
  const input = await addSample('A', 1, [addGbkName]);
  const bytes = await readBytes(await protectDocument(services, { input, newPassword: 'abcd' }));
  expect(bytes.includes('/#CB#CE#CC#E5')).toBe(true);
});

test('checks the password of a document that is already open', async ({ services, addSample }) => {
  const input = await protectInput(services, await addSample('A', 1));
  await renderPageImage(services, { input, pageNumber: 1, widthPx: 50 });
  await expect(unlockInput(services, input, 'wrong')).rejects.toMatchObject({
    code: 'incorrectPassword',
  });
});

test('encrypts every PDF made from an encrypted input', async ({
  services,
  addSample,
  readBytes,
}) => {
  const input = await protectInput(services, await addSample('A', 1, [createImageFeature([9])]));
  const edits = [{ pageNumber: 1, rotation: 90, cropBox: null }];
  const documents = [
    await mergeDocuments(services, { inputs: [await addSample('B', 1), input] }),
    await extractPages(services, { input, pageNumbers: [1] }),
    await rotateAndCropPages(services, { input, edits }),
    (await compressDocument(services, { input, level: 'high' })).document,
  ];

  for (const document of documents) {
    assert(document?.encrypted);
    const { text, metadata } = await readPdf(await readBytes(document), PASSWORD);
    expect(text).toContain('A page 1');
    expect(metadata.EncryptFilterName).toBe('Standard');
  }
});

test('keeps the restrictions of an input with only an owner password', async ({
  services,
  writeInputFile,
  readBytes,
}) => {
  const pdf = await PDF.load(await createSamplePdf('A', 2));
  pdf.setProtection({ ownerPassword: 'owner', permissions: { copy: false } });
  const bytes = await pdf.save();
  const input = await openPickedFile(services, {
    uri: await writeInputFile('A.pdf', bytes),
    name: 'A.pdf',
  });

  const document = await extractPages(services, { input, pageNumbers: [2] });

  expect(document.encrypted).toBe(false);
  const { permissions } = await readPdfStructure(await readBytes(document));
  expect(permissions).toEqual((await readPdfStructure(bytes)).permissions);
});
