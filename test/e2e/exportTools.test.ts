import { unzipSync } from 'fflate';
import { PDFDocument } from 'pdf-lib';

import { expect, test } from '@test/support/appTest';
import { getButton, getTextbox } from '@test/support/locators';
import { readPdf } from '@test/support/readPdf';
import { chooseDocuments, openChooser, openTool } from '@test/support/toolSteps';

/** The offset of the width in a PNG's IHDR chunk. */
const PNG_WIDTH_OFFSET = 16;

test('Export text shows and shares the text of the chosen pages', async ({ app, page }) => {
  await app.seedDocument({ title: 'Report', pageCount: 3 });
  await openTool(app, 'Export text', 'Report');
  await page.getByRole('checkbox', { name: 'Page 2' }).click();
  await getButton(page, 'Export text').click();
  await expect(page.getByText('Report page 3')).toBeVisible();

  const file = await app.captureSharedFile(getButton(page, 'Share'));
  expect(file.name).toBe('Report.txt');
  expect(file.bytes.toString()).toMatch(/^Report page 1\s+Report page 3\s*$/);
});

test('Export text says so when the pages have no text', async ({ app, page }) => {
  const blankPdf = await PDFDocument.create();
  await app.seedDocument({ title: 'Scan', bytes: await blankPdf.save({ addDefaultPage: true }) });
  await openTool(app, 'Export text', 'Scan');
  await expect(getTextbox(page, 'Page ranges')).toHaveValue('1');
  await getButton(page, 'Export text').click();

  await expect(page.getByRole('heading', { name: 'No text found' })).toBeVisible();
});

test('Export PNG shares several pages as a ZIP, at the chosen resolution', async ({
  app,
  page,
}) => {
  await app.seedDocument({ title: 'Report', pageCount: 3 });
  await openTool(app, 'Export PNG', 'Report');
  await page.getByRole('radio', { name: '72 dpi' }).click();
  await getTextbox(page, 'Page ranges').fill('2-3');
  await getButton(page, 'Export PNG').click();
  await expect(page.getByRole('img', { name: /^Page 3, / })).toBeVisible();

  const entries = unzipSync((await app.captureSharedFile(getButton(page, 'Share'))).bytes);
  expect(Object.keys(entries)).toEqual(['Report page 2.png', 'Report page 3.png']);
  const widthPx = Buffer.from(entries['Report page 2.png']!).readUInt32BE(PNG_WIDTH_OFFSET);
  expect(widthPx).toBeCloseTo(595, -1);
});

test('Make ZIP stores documents with equal titles under distinct names', async ({ app, page }) => {
  await app.seedDocument({ title: 'Receipt', pageCount: 1 });
  await app.seedDocument({ title: 'Receipt', pageCount: 2 });
  await openChooser(app, 'Make ZIP');
  await chooseDocuments(page, ['Receipt', 'Receipt']);
  await expect(page.getByRole('heading', { name: /^2 PDFs/ })).toBeVisible();
  await getButton(page, 'Make ZIP').click();

  const entries = unzipSync((await app.captureSharedFile(getButton(page, 'Share'))).bytes);
  const pdfs = await Promise.all(Object.values(entries).map((bytes) => readPdf(bytes)));
  expect(pdfs.map(({ pageCount }) => pageCount).sort()).toEqual([1, 2]);
});
