import assert from 'node:assert';

import { PDFName } from 'pdf-lib';

import { readImagePixel } from '@test/support/readImagePixel';
import { readPdf } from '@test/support/readPdf';
import {
  createImageFeature,
  IMAGE_SIDE_PX,
  PAGE_WIDTH_PT,
  type PdfFeature,
} from '@test/support/samplePdfs';
import { expect, test } from '@test/support/toolTest';

import { compressDocument } from './compressDocument';
import { renderPageImage } from './renderPageImage';
import { createDocumentInput } from './toolInput';

const INCH_PT = 72;

/** Returns the distinct widths of the stored images and their masks. */
function listImageWidths(bytes: Buffer) {
  const matches = bytes.toString('latin1').matchAll(/\/Width (\d+)/g);
  return [...new Set([...matches].map(([, width]) => Number(width)))];
}

/** Paints the first page's image only through a pattern, whose matrix doubles its one-inch cell. */
const moveImageToPattern: PdfFeature = (document) => {
  const { context } = document;
  const { node } = document.getPage(0);
  const pattern = context.stream('72 0 0 72 0 0 cm /Photo Do', {
    PatternType: 1,
    PaintType: 1,
    TilingType: 1,
    BBox: [0, 0, 72, 72],
    XStep: 72,
    YStep: 72,
    Matrix: [2, 0, 0, 2, 0, 0],
    Resources: node.Resources(),
  });
  const content = context.stream('/Pattern cs /Tile scn 0 0 200 300 re f');
  node.set(PDFName.of('Resources'), context.obj({ Pattern: { Tile: context.register(pattern) } }));
  node.set(PDFName.of('Contents'), context.register(content));
};

const RESOLUTION_CASES = [
  { title: 'keeps 150 dpi at the low level', level: 'low', sidesPt: [INCH_PT], widthPx: 150 },
  { title: 'keeps 110 dpi at the medium level', level: 'medium', sidesPt: [INCH_PT], widthPx: 110 },
  { title: 'keeps 72 dpi at the high level', level: 'high', sidesPt: [INCH_PT], widthPx: 72 },
  {
    title: 'sizes an image for its largest use',
    level: 'high',
    sidesPt: [36, 144, 72],
    widthPx: 144,
  },
  { title: 'never enlarges an image', level: 'low', sidesPt: [720], widthPx: IMAGE_SIDE_PX },
] as const;

for (const { title, level, sidesPt, widthPx } of RESOLUTION_CASES) {
  test(title, async ({ services, addSample, readBytes }) => {
    const input = await addSample('A', sidesPt.length, [createImageFeature([...sidesPt])]);
    const { document } = await compressDocument(services, { input, level });
    assert(document);
    expect(listImageWidths(await readBytes(document))).toEqual([widthPx]);
  });
}

test('downsamples an image in a tiling pattern', async ({ services, addSample, readBytes }) => {
  const input = await addSample('A', 1, [createImageFeature([INCH_PT]), moveImageToPattern]);
  const { document } = await compressDocument(services, { input, level: 'high' });
  assert(document);
  expect(listImageWidths(await readBytes(document))).toEqual([144]);
});

test('keeps text as text', async ({ services, addSample, readBytes }) => {
  const input = await addSample('A', 1, [createImageFeature([INCH_PT])]);
  const { document } = await compressDocument(services, { input, level: 'high' });
  assert(document);
  expect((await readPdf(await readBytes(document))).text).toBe('A page 1');
});

test('keeps the transparency of an image', async ({ services, addSample, page }) => {
  const input = await addSample('A', 1, [createImageFeature([PAGE_WIDTH_PT])]);
  const { document } = await compressDocument(services, { input, level: 'high' });
  assert(document);

  const { dataUri } = await renderPageImage(services, {
    input: createDocumentInput(services, document),
    pageNumber: 1,
    widthPx: PAGE_WIDTH_PT,
  });
  const opaquePixel = await readImagePixel(page, { dataUri, x: 50, y: 200 });
  const transparentPixel = await readImagePixel(page, { dataUri, x: 150, y: 200 });
  expect(opaquePixel.red - opaquePixel.green).toBeGreaterThan(200);
  expect(transparentPixel).toEqual({ red: 255, green: 255 });
});

test('saves nothing when the result is not smaller', async ({ services, addSample }) => {
  const input = await addSample('A', 1);
  expect(await compressDocument(services, { input, level: 'high' })).toEqual({
    originalSizeBytes: input.sizeBytes,
    document: null,
  });
});
