import { PDFName } from 'pdf-lib';

import { readPdf } from '@test/support/readPdf';
import { readPdfStructure } from '@test/support/readPdfStructure';
import {
  addAttachment,
  addForm,
  addHiddenLayer,
  addInheritedRotation,
  addLinks,
  addOutline,
  addRomanPageLabels,
  addTags,
  type PdfFeature,
} from '@test/support/samplePdfs';
import { expect, test } from '@test/support/toolTest';

import { mergeDocuments } from './mergeDocuments';
import { openPickedFile } from './toolInput';

test('joins the pages in the order of the inputs', async ({ services, addSample, readBytes }) => {
  const inputs = [await addSample('B', 1), await addSample('A', 2)];
  const { text } = await readPdf(await readBytes(await mergeDocuments(services, { inputs })));
  expect(text).toBe('B page 1\nA page 1\nA page 2');
});

test('saves the result as a child of the first input', async ({ services, addSample }) => {
  const inputs = [await addSample('A', 2), await addSample('B', 3)];
  expect(await mergeDocuments(services, { inputs })).toMatchObject({
    title: 'A (merged)',
    sourceType: 'tool',
    pageCount: 5,
    parentId: inputs[0]?.document?.id,
  });
});

test('rejects a single input', async ({ services, addSample }) => {
  const merging = mergeDocuments(services, { inputs: [await addSample('A', 1)] });
  await expect(merging).rejects.toMatchObject({ code: 'tooFewDocuments' });
});

test('applies an inherited attribute only to its own pages', async ({
  services,
  addSample,
  readBytes,
}) => {
  const inputs = [await addSample('A', 1, [addInheritedRotation]), await addSample('B', 1)];
  const { pages } = await readPdf(await readBytes(await mergeDocuments(services, { inputs })));
  expect(pages.map((page) => page.rotation)).toEqual([90, 0]);
});

test('rejects an input of which a page would be lost', async ({ services, addSample }) => {
  const removePageType: PdfFeature = (document) => {
    document.getPage(0).node.delete(PDFName.of('Type'));
  };
  const inputs = [await addSample('A', 1), await addSample('B', 2, [removePageType])];
  await expect(mergeDocuments(services, { inputs })).rejects.toMatchObject({ code: 'damagedPdf' });
});

test('keeps the word "stream" in a stream of indirect length', async ({
  services,
  writeInputFile,
  readBytes,
}) => {
  const content = 'BT /F1 12 Tf 20 20 Td (downstream) Tj ET';
  const source = `%PDF-1.4
1 0 obj << /Type /Catalog /Pages 2 0 R >>\nendobj
2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >>\nendobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 200 300] /Contents 4 0 R
  /Resources << /Font << /F1 << /Subtype /Type1 /BaseFont /Helvetica >> >> >> >>\nendobj
4 0 obj << /Length 5 0 R >> stream\n${content}\nendstream\nendobj
5 0 obj ${content.length}\nendobj
trailer\n<< /Root 1 0 R >>
startxref\n0
%%EOF`;
  const input = await openPickedFile(services, {
    uri: await writeInputFile('A.pdf', source),
    name: 'A.pdf',
  });
  const document = await mergeDocuments(services, { inputs: [input, input] });
  expect((await readPdf(await readBytes(document))).text).toBe('downstream\ndownstream');
});

const STRUCTURE_CASES = [
  {
    title: 'outlines whose destination names collide',
    feature: addOutline,
    expected: {
      outline: [
        ['A chapter 1', 1],
        ['A chapter 2', 2],
        ['B chapter 1', 3],
        ['B chapter 2', 4],
      ],
    },
  },
  {
    title: 'the values of fields whose names collide',
    feature: addForm,
    expected: {
      fields: [
        ['field 1', 'A value 1'],
        ['field 2', 'A value 2'],
        ['field 1_2', 'B value 1'],
        ['field 2_2', 'B value 2'],
      ],
    },
  },
  { title: 'links', feature: addLinks, expected: { linkTargets: [[2], [], [4], []] } },
  {
    title: 'hidden layers',
    feature: addHiddenLayer,
    expected: { hiddenLayers: ['A layer', 'B layer'] },
  },
  {
    title: 'tags',
    feature: addTags,
    expected: { alternativeTexts: ['A figure 1', 'A figure 2', 'B figure 1', 'B figure 2'] },
  },
  {
    title: 'page labels',
    feature: addRomanPageLabels,
    expected: { pageLabels: ['i', 'ii', 'i', 'ii'] },
  },
  {
    title: 'attachments with the same name',
    feature: addAttachment,
    expected: { attachmentCount: 2 },
  },
];

for (const { title, feature, expected } of STRUCTURE_CASES) {
  test(`keeps ${title}`, async ({ services, addSample, readBytes }) => {
    const inputs = [await addSample('A', 2, [feature]), await addSample('B', 2, [feature])];
    const document = await mergeDocuments(services, { inputs });
    expect(await readPdfStructure(await readBytes(document))).toMatchObject(expected);
  });
}
