import { PDFHexString, PDFName, PDFString } from 'pdf-lib';

import { parsePageRanges } from '@/domain/pageRanges';
import { readPdf } from '@test/support/readPdf';
import { readPdfStructure } from '@test/support/readPdfStructure';
import {
  addForm,
  addHiddenLayer,
  addLinks,
  addOutline,
  addRomanPageLabels,
  addSharedResources,
  addTags,
  type PdfFeature,
} from '@test/support/samplePdfs';
import { expect, test } from '@test/support/toolTest';

import { extractPages, reorderPages, splitDocument } from './selectPages';

/** Adds a chapter on page 1, which has a section on page 2. */
const addNestedOutline: PdfFeature = (document) => {
  const { context, catalog } = document;
  const describeItem = (title: string, pageIndex: number) => ({
    Title: PDFString.of(title),
    Dest: [document.getPage(pageIndex).ref, 'Fit'],
  });
  const sectionRef = context.register(context.obj(describeItem('Section', 1)));
  const chapterRef = context.register(
    context.obj({ ...describeItem('Chapter', 0), First: sectionRef }),
  );
  catalog.set(PDFName.of('Outlines'), context.obj({ First: chapterRef }));
};

test('extracts the selected pages into one PDF', async ({ services, addSample, readBytes }) => {
  const input = await addSample('A', 5);
  const document = await extractPages(services, { input, pageNumbers: [1, 2, 5] });
  expect(document).toMatchObject({ title: 'A (pages 1-2,5)', parentId: input.document?.id });
  expect((await readPdf(await readBytes(document))).text).toBe('A page 1\nA page 2\nA page 5');
});

test('splits into one PDF a range, also where ranges overlap', async ({
  services,
  addSample,
  readBytes,
}) => {
  const input = await addSample('A', 5, [addSharedResources]);
  const documents = await splitDocument(services, {
    input,
    ranges: parsePageRanges('5,1-2,2-3', 5),
  });
  const pdfs = await Promise.all(documents.map((document) => readBytes(document).then(readPdf)));
  expect(pdfs.map((pdf) => pdf.text)).toEqual([
    'A drawing 5',
    'A drawing 1\nA drawing 2',
    'A drawing 2\nA drawing 3',
  ]);
});

test('creates nothing when a split is cancelled', async ({ services, addSample }) => {
  const request = { input: await addSample('A', 4), ranges: parsePageRanges('1,2,3,4', 4) };
  const totals = await services.documents.getTotals();
  const controller = new AbortController();
  const task = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(splitDocument(services, request, task)).rejects.toMatchObject({ code: 'cancelled' });
  expect(await services.documents.getTotals()).toEqual(totals);
});

test('refuses to delete every page', async ({ services, addSample }) => {
  const reordering = reorderPages(services, { input: await addSample('A', 1), pageNumbers: [] });
  await expect(reordering).rejects.toMatchObject({ code: 'noPagesSelected' });
});

test('keeps the structure of the remaining pages', async ({ services, addSample, readBytes }) => {
  const features = [addOutline, addLinks, addForm, addTags, addHiddenLayer, addRomanPageLabels];
  const input = await addSample('A', 3, features);
  const document = await reorderPages(services, { input, pageNumbers: [2, 1] });
  expect(await readPdfStructure(await readBytes(document))).toMatchObject({
    outline: [
      ['A chapter 1', 2],
      ['A chapter 2', 1],
    ],
    linkTargets: [[], [1]],
    fields: [
      ['field 2', 'A value 2'],
      ['field 1', 'A value 1'],
    ],
    alternativeTexts: ['A figure 2', 'A figure 1'],
    hiddenLayers: ['A layer'],
    pageLabels: ['ii', 'i'],
  });
});

test('keeps an outline item whose parent is removed', async ({
  services,
  addSample,
  readBytes,
}) => {
  const input = await addSample('A', 2, [addNestedOutline]);
  const document = await extractPages(services, { input, pageNumbers: [2] });
  expect((await readPdfStructure(await readBytes(document))).outline).toEqual([['Section', 1]]);
});

const REMOVAL_CASES = [
  { part: 'outline item', feature: addOutline, prefix: 'A chapter' },
  { part: 'tag', feature: addTags, prefix: 'A figure' },
  { part: 'form XObject', feature: addSharedResources, prefix: 'A drawing' },
  { part: 'field value', feature: addForm, prefix: 'A value' },
];

/** The samples store these parts uncompressed, as literal or hexadecimal strings. */
function containsText(bytes: Buffer, text: string) {
  return bytes.includes(text) || bytes.includes(PDFHexString.fromText(text).toString());
}

for (const { part, feature, prefix } of REMOVAL_CASES) {
  test(`stores no ${part} of a removed page`, async ({ services, addSample, readBytes }) => {
    const input = await addSample('A', 3, [addLinks, feature]);
    const bytes = await readBytes(await extractPages(services, { input, pageNumbers: [2] }));
    const storedPageNumbers = [1, 2, 3].filter((pageNumber) =>
      containsText(bytes, `${prefix} ${pageNumber}`),
    );
    expect(storedPageNumbers).toEqual([2]);
  });
}

test('stores no page that only a link leads to', async ({ services, addSample, readBytes }) => {
  const input = await addSample('A', 10, [addLinks]);
  const bytes = await readBytes(await extractPages(services, { input, pageNumbers: [1] }));
  expect(bytes.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});
