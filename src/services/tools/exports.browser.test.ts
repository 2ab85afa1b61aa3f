import { unzipSync } from 'fflate';
import { PDFName, PDFString } from 'pdf-lib';

import { readUri } from '@test/support/engineTest';
import { createImageFeature, type PdfFeature } from '@test/support/samplePdfs';
import { expect, test } from '@test/support/toolTest';

import { exportPng } from './exportPng';
import { exportText } from './exportText';
import { exportZip } from './exportZip';

async function readPngSize(uri: string) {
  const bytes = await readUri(uri);
  return { widthPx: bytes.readUInt32BE(16), heightPx: bytes.readUInt32BE(20) };
}

test.describe('exportText', () => {
  test('writes lines, paragraphs and pages in order', async ({ services, addSample }) => {
    const addParagraph: PdfFeature = (document) =>
      document.getPage(0).drawText('Café\nmenu', { x: 20, y: 200, size: 12, lineHeight: 14 });
    const { file } = await exportText(services, { input: await addSample('A', 2, [addParagraph]) });
    expect(String(await readUri(file.uri))).toBe('A page 1\n\nCafé\nmenu\n\nA page 2\n');
  });

  test('reads CJK text through a predefined CMap', async ({ services, addSample }) => {
    const addChineseText: PdfFeature = (document) => {
      const { context } = document;
      const CIDSystemInfo = { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('GB1') };
      const FontDescriptor = { FontName: 'SimSun', Flags: 4 };
      const DescendantFonts = [
        { Subtype: 'CIDFontType2', BaseFont: 'SimSun', CIDSystemInfo, FontDescriptor },
      ];
      const F1 = { Subtype: 'Type0', BaseFont: 'SimSun', Encoding: 'GBK-EUC-H', DescendantFonts };
      const content = context.stream('BT /F1 12 Tf 20 20 Td <D6D0CEC4> Tj ET');
      const { node } = document.getPage(0);
      node.set(PDFName.of('Resources'), context.obj({ Font: { F1 } }));
      node.set(PDFName.of('Contents'), context.register(content));
    };
    const result = await exportText(services, { input: await addSample('A', 1, [addChineseText]) });
    expect(result.previewPages).toEqual([{ pageNumber: 1, text: '中文' }]);
  });

  test('limits the preview but not the file', async ({ services, addSample }) => {
    const result = await exportText(services, { input: await addSample('A', 51) });
    expect(result.previewPages).toHaveLength(50);
    expect(result.isPreviewTruncated).toBe(true);
    expect(String(await readUri(result.file.uri))).toContain('A page 51');
  });

  test('reports a PDF without text', async ({ services, addSample }) => {
    const removeContent: PdfFeature = (document) => {
      document.getPage(0).node.delete(PDFName.of('Contents'));
    };
    const result = await exportText(services, { input: await addSample('A', 1, [removeContent]) });
    expect(result.characterCount).toBe(0);
  });
});

test.describe('exportPng', () => {
  test('exports one page as a PNG at the chosen resolution', async ({ services, addSample }) => {
    const input = await addSample('A', 2);
    const { file } = await exportPng(services, { input, pageNumbers: [2], dpi: 144 });
    expect(await readPngSize(file.uri)).toEqual({ widthPx: 400, heightPx: 600 });
  });

  test('exports several pages as a ZIP whose names sort by page', async ({
    services,
    addSample,
  }) => {
    const input = await addSample('A', 10);
    const { file } = await exportPng(services, { input, pageNumbers: [9, 10], dpi: 72 });
    expect(Object.keys(unzipSync(await readUri(file.uri)))).toEqual([
      'A page 09.png',
      'A page 10.png',
    ]);
  });

  test('lowers the resolution of a page that exceeds the iOS canvas limit', async ({
    services,
    addSample,
  }) => {
    const enlargePage: PdfFeature = (document) => document.getPage(0).setSize(2384, 3370);
    const input = await addSample('A', 1, [enlargePage]);
    const { file, images } = await exportPng(services, { input, pageNumbers: [1], dpi: 300 });
    const { widthPx, heightPx } = await readPngSize(file.uri);
    expect(widthPx * heightPx).toBeLessThanOrEqual(4096 * 4096);
    expect(images[0]?.dpi).toBe(104);
  });
});

test.describe('exportZip', () => {
  test('gives equal titles distinct names', async ({ services, addSample }) => {
    const inputs = [await addSample('Café', 1), await addSample('Café', 2)];
    const { file } = await exportZip(services, { inputs });
    expect(Object.keys(unzipSync(await readUri(file.uri)))).toEqual(['Café.pdf', 'Café (2).pdf']);
  });

  test('stores a file of several chunks unchanged', async ({ services, addSample }) => {
    const input = await addSample('A', 1, [createImageFeature([100])]);
    const { file } = await exportZip(services, { inputs: [input] });
    const member = unzipSync(await readUri(file.uri))['A.pdf'] ?? new Uint8Array();
    expect((await readUri(input.uri)).equals(member)).toBe(true);
  });
});
