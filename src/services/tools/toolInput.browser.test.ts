import { truncate } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { MAX_PDF_SIZE_BYTES } from '@/domain/pdfLimits';
import { createImageFeature, createSamplePdf } from '@test/support/samplePdfs';
import { expect, test } from '@test/support/toolTest';

import { protectDocument } from './protectDocument';
import { renderPageImage } from './renderPageImage';
import { isInputLocked, openPickedFile, unlockInput } from './toolInput';

/** Eight images of 640 kB make a file that the engine reads in ranges. */
const LARGE_FILE_FEATURES = Array.from({ length: 8 }, () => createImageFeature([100]));

const INVALID_FILES = [
  { title: 'a file that is not a PDF', content: '<h1>Hi</h1>', code: 'notPdf' },
  { title: 'an empty file', content: '', code: 'notPdf' },
  { title: 'a truncated PDF', content: '%PDF-1.7\n1 0 obj\n<< /Type /Cat', code: 'damagedPdf' },
];

for (const { title, content, code } of INVALID_FILES) {
  test(`rejects and deletes ${title}`, async ({ services, writeInputFile }) => {
    const uri = await writeInputFile('A.pdf', content);
    await expect(openPickedFile(services, { uri, name: 'A.pdf' })).rejects.toMatchObject({ code });
    expect(await services.fileSystem.getFileSize(uri)).toBeNull();
  });
}

test('rejects a PDF over 200 MB', async ({ services, writeInputFile }) => {
  const uri = await writeInputFile('A.pdf', '%PDF-1.7\n');
  await truncate(fileURLToPath(uri), MAX_PDF_SIZE_BYTES + 1);
  await expect(openPickedFile(services, { uri, name: 'A.pdf' })).rejects.toMatchObject({
    code: 'pdfTooLarge',
  });
});

test('opens a picked file without adding it to the library', async ({
  services,
  writeInputFile,
}) => {
  const totals = await services.documents.getTotals();
  const uri = await writeInputFile('A.pdf', await createSamplePdf('A', 2));
  const input = await openPickedFile(services, { uri, name: 'Report.PDF' });
  expect(input).toMatchObject({ title: 'Report', pageCount: 2 });
  expect(await services.documents.getTotals()).toEqual(totals);
});

test('locks an encrypted file until its password is given', async ({ services, addSample }) => {
  const document = await protectDocument(services, {
    input: await addSample('A', 2),
    newPassword: 'abcd',
  });
  const input = await openPickedFile(services, {
    uri: services.files.getDocumentUri(document),
    name: 'A.pdf',
  });
  expect(isInputLocked(input)).toBe(true);
  expect(await unlockInput(services, input, 'abcd')).toMatchObject({
    pageCount: 2,
    password: 'abcd',
  });
});

test('renders a page of a file that is read in ranges', async ({ services, addSample }) => {
  const input = await addSample('A', 1, LARGE_FILE_FEATURES);
  expect(await renderPageImage(services, { input, pageNumber: 1, widthPx: 100 })).toMatchObject({
    heightPx: 150,
    widthPt: 200,
    heightPt: 300,
  });
});

test('rejects when a file that is read in ranges has been deleted', async ({
  services,
  writeInputFile,
}) => {
  const uri = await writeInputFile('A.pdf', await createSamplePdf('A', 1, LARGE_FILE_FEATURES));
  const input = await openPickedFile(services, { uri, name: 'A.pdf' });
  await services.fileSystem.deleteFile(uri);
  await expect(renderPageImage(services, { input, pageNumber: 1, widthPx: 100 })).rejects.toThrow();
});
