import { PDFName } from 'pdf-lib';

import { readImagePixel } from '@test/support/readImagePixel';
import { addInheritedRotation, type PdfFeature } from '@test/support/samplePdfs';
import { expect, test } from '@test/support/toolTest';

import { renderPageImage } from './renderPageImage';

/** Fills the page with a shading in which red grows to the right and green upwards. */
const addFunctionShading: PdfFeature = (document) => {
  const { context } = document;
  const colorFunction = context.stream('{ 0 }', {
    FunctionType: 4,
    Domain: [0, 1, 0, 1],
    Range: [0, 1, 0, 1, 0, 1],
  });
  const Gradient = {
    ShadingType: 1,
    ColorSpace: 'DeviceRGB',
    Matrix: [200, 0, 0, 300, 0, 0],
    Function: context.register(colorFunction),
  };
  const { node } = document.getPage(0);
  node.set(PDFName.of('Resources'), context.obj({ Shading: { Gradient } }));
  node.set(PDFName.of('Contents'), context.register(context.stream('/Gradient sh')));
};

test('returns the displayed size of a rotated page', async ({ services, addSample }) => {
  const input = await addSample('A', 1, [addInheritedRotation]);
  const image = await renderPageImage(services, { input, pageNumber: 1, widthPx: 150 });
  expect(image).toMatchObject({ widthPt: 300, heightPt: 200, heightPx: 100 });
});

test('draws a function-based shading', async ({ services, addSample, page }) => {
  const input = await addSample('A', 1, [addFunctionShading]);
  const { dataUri } = await renderPageImage(services, { input, pageNumber: 1, widthPx: 200 });
  const { red, green } = await readImagePixel(page, { dataUri, x: 10, y: 10 });
  expect(green - red).toBeGreaterThan(200);
});
