import { degrees } from 'pdf-lib';

import { POINTS_PER_MM } from '@/domain/pageGeometry';
import { readUri } from '@test/support/engineTest';
import { openPdf, readPdf } from '@test/support/readPdf';
import {
  addInheritedRotation,
  PAGE_HEIGHT_PT,
  PAGE_WIDTH_PT,
  type PdfFeature,
} from '@test/support/samplePdfs';
import { expect, test } from '@test/support/toolTest';

import { rotateAndCropPages } from './rotateAndCropPages';

async function readViewport(bytes: Uint8Array) {
  const page = await (await openPdf(bytes)).getPage(1);
  return page.getViewport({ scale: 1 });
}

test('adds the rotation of each edit to that of its page', async ({
  services,
  addSample,
  readBytes,
}) => {
  const input = await addSample('A', 3, [addInheritedRotation]);
  const edits = [
    { pageNumber: 1, rotation: 270, cropBox: null },
    { pageNumber: 3, rotation: -180, cropBox: null },
  ];
  const document = await rotateAndCropPages(services, { input, edits });
  const { pages } = await readPdf(await readBytes(document));
  expect(pages.map((page) => page.rotation)).toEqual([0, 90, 270]);
});

for (const rotation of [0, 90, 180, 270]) {
  test(`crops the displayed area of a cropped page at ${rotation} degrees`, async ({
    services,
    addSample,
    readBytes,
  }) => {
    const cropAndRotatePage: PdfFeature = (document) => {
      document.getPage(0).setCropBox(10, 30, 160, 240);
      document.getPage(0).setRotation(degrees(rotation));
    };
    const input = await addSample('A', 1, [cropAndRotatePage]);
    const cropBox = { x: 0.1, y: 0.2, width: 0.5, height: 0.3 };
    const edits = [{ pageNumber: 1, rotation: 90, cropBox }];

    const document = await rotateAndCropPages(services, { input, edits });

    const inputViewport = await readViewport(await readUri(input.uri));
    const { viewBox } = await readViewport(await readBytes(document));
    const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = inputViewport.convertToViewportRectangle(
      viewBox,
    ) as number[];
    expect({
      x: Math.min(x1, x2) / inputViewport.width,
      y: Math.min(y1, y2) / inputViewport.height,
      width: Math.abs(x2 - x1) / inputViewport.width,
      height: Math.abs(y2 - y1) / inputViewport.height,
    }).toEqual(cropBox);
  });
}

test('limits a crop box to the page bounds', async ({ services, addSample, readBytes }) => {
  const edits = [{ pageNumber: 1, rotation: 0, cropBox: { x: 0.5, y: -1, width: 2, height: 3 } }];
  const document = await rotateAndCropPages(services, { input: await addSample('A', 1), edits });
  const [page] = (await readPdf(await readBytes(document))).pages;
  expect(page?.widthMm).toBeCloseTo(PAGE_WIDTH_PT / 2 / POINTS_PER_MM);
  expect(page?.heightMm).toBeCloseTo(PAGE_HEIGHT_PT / POINTS_PER_MM);
});
