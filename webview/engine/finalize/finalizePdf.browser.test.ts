import type { LayoutSettings } from '@/domain/layout';
import { POINTS_PER_MM } from '@/domain/pageGeometry';
import { expect, test } from '@test/support/engineTest';
import { openPdf, readPdf } from '@test/support/readPdf';
import { readPixel } from '@test/support/readPixel';

const BODY = '<body style="margin: 0; font: 16px sans-serif">';
const PAGE_BREAK = '<div style="break-after: page"></div>';
const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };
const WIDE_MARGINS = { top: 50, right: 10, bottom: 10, left: 40 };

const PAPER_CASES: [Partial<LayoutSettings>, number, number][] = [
  [{ paper: 'Letter', orientation: 'landscape' }, 279.4, 215.9],
  [{ paper: 'custom', widthMm: 50.5, heightMm: 1000 }, 50.5, 1000],
];

for (const [layout, widthMm, heightMm] of PAPER_CASES) {
  test(`makes a page of ${widthMm} x ${heightMm} mm`, async ({ convertHtml }) => {
    const [page] = (await readPdf((await convertHtml('Text', { layout })).bytes)).pages;
    expect([page!.widthMm, page!.heightMm]).toEqual([
      expect.closeTo(widthMm),
      expect.closeTo(heightMm),
    ]);
  });
}

test('halves the text size at a scale of 50%', async ({ convertHtml }) => {
  const pdf = await readPdf((await convertHtml(`${BODY}Text`, { layout: { scale: 50 } })).bytes);
  expect(pdf.pages[0]!.textRuns[0]!.fontSizePt).toBeCloseTo(6, 1);
});

test('moves a link inside the margins with its text', async ({ convertHtml }) => {
  const html = `${BODY}<a href="https://example.com/">Link</a>`;
  const { bytes } = await convertHtml(html, { layout: { margins: WIDE_MARGINS, scale: 70 } });
  const { annotations, textRuns, heightMm } = (await readPdf(bytes)).pages[0]!;
  const [leftMm, bottomMm] = annotations[0]!.rect.map((value) => value / POINTS_PER_MM);
  expect([leftMm, textRuns[0]!.leftMm]).toEqual([expect.closeTo(40, 0), expect.closeTo(40, 0)]);
  expect(Math.abs(heightMm - bottomMm! - textRuns[0]!.baselineMm)).toBeLessThan(1.5);
});

test('moves the destination of an internal link', async ({ convertHtml }) => {
  const html = `${BODY}<a href="#end">Link</a>${PAGE_BREAK}<div id="end">End</div>`;
  const pdf = await openPdf((await convertHtml(html, { layout: { margins: WIDE_MARGINS } })).bytes);
  const [, , , top] = (await pdf.getDestination('end')) as number[];
  expect(297 - top! / POINTS_PER_MM).toBeCloseTo(50, 0);
});

test('moves a gradient with its box', async ({ convertHtml }) => {
  const html = `${BODY}<div style="width: 40mm; height: 40mm; background: linear-gradient(90deg, #f00 45%, #00f 55%)">Text</div>`;
  const { bytes } = await convertHtml(html, { layout: { margins: WIDE_MARGINS } });
  expect(await readPixel(bytes, [50 / 210, 80 / 297])).toBe('#FF0000');
});

test('stamps the header, footer, number and watermark on a later page', async ({ convertHtml }) => {
  const layout = {
    headerText: 'About {title}',
    footerText: 'Footer',
    numbering: 'n / total',
    watermarkText: 'DRAFT',
  } as const;
  const { bytes } = await convertHtml(`<title>Tides</title>One${PAGE_BREAK}Two`, { layout });
  expect((await readPdf(bytes)).pages[1]!.textRuns.map(({ text }) => text)).toEqual(
    expect.arrayContaining(['About Tides', 'Footer', '2 / 2', 'DRAFT']),
  );
});

test('keeps a header above the content when the margins are zero', async ({ convertHtml }) => {
  const { bytes } = await convertHtml(`${BODY}Text`, {
    layout: { margins: NO_MARGINS, headerText: 'Header' },
  });
  const [content, header] = (await readPdf(bytes)).pages[0]!.textRuns.filter(({ text }) => text);
  expect(header!.baselineMm + 2).toBeLessThan(
    content!.baselineMm - content!.fontSizePt / POINTS_PER_MM,
  );
});

test('shortens a long footer before the page number', async ({ convertHtml }) => {
  const layout = { footerText: 'WAVE '.repeat(80), numbering: 'n' } as const;
  const { textRuns } = (await readPdf((await convertHtml('Text', { layout })).bytes)).pages[0]!;
  const footer = textRuns.find(({ text }) => text.endsWith('…'))!;
  expect(footer.leftMm + footer.widthMm).toBeLessThan(
    textRuns.find(({ text }) => text === '1')!.leftMm,
  );
});

test('draws a watermark that Helvetica cannot encode', async ({ convertHtml }) => {
  const { bytes } = await convertHtml('Text', {
    layout: { watermarkText: 'Ж█Ж', watermarkOpacity: 1 },
  });
  expect(await readPixel(bytes, [0.5, 0.5])).toBe('#5C5C5C');
});

test('writes metadata in any script', async ({ convertHtml }) => {
  const layout = { metaTitle: '報告 (1)', metaAuthor: 'Мария \\', metaSubject: 'تقرير' };
  const { metadata } = await readPdf((await convertHtml('Text', { layout })).bytes);
  expect(metadata).toMatchObject({ Title: '報告 (1)', Author: 'Мария \\', Subject: 'تقرير' });
});
