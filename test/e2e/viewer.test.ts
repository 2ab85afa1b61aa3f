import { rm } from 'node:fs/promises';

import { PDFDocument, PDFString } from 'pdf-lib';

import type { AppDriver } from '@test/support/AppDriver';
import { expect, test } from '@test/support/appTest';
import {
  expectListedTitles,
  getDocumentRow,
  launchLibrary,
  pressSheetButton,
  submitSheetText,
} from '@test/support/librarySteps';

async function launchViewer(app: AppDriver, title: string) {
  await launchLibrary(app);
  await getDocumentRow(app.page, title).click();
}

async function createLinkPdf(url: string) {
  const pdf = await PDFDocument.create();
  const action = { S: 'URI', URI: PDFString.of(url) };
  const link = pdf.context.obj({ Subtype: 'Link', Rect: [50, 500, 300, 700], A: action });
  pdf.addPage().node.addAnnot(pdf.context.register(link));
  return pdf.save();
}

test('the page counter jumps only to a page that exists', async ({ app, page }) => {
  await app.seedDocument({ title: 'Report', pageCount: 8 });
  await launchViewer(app, 'Report');

  await page.getByRole('button', { name: 'Page 1 of 8' }).click();
  await submitSheetText(page, 'Go to page', '9');
  await expect(page.getByText('Enter a page from 1 to 8.')).toBeVisible();
  await submitSheetText(page, 'Go to page', '5');

  await expect(page.getByRole('button', { name: 'Page 5 of 8' })).toBeVisible();
  await expect(app.pdfFrame.getByText('Report page 5')).toBeInViewport();
});

test('a renamed document is shared under a safe form of its new name', async ({ app, page }) => {
  await app.seedDocument({ title: 'Report' });
  await launchViewer(app, 'Report');

  await page.getByRole('button', { name: 'More' }).click();
  await pressSheetButton(page, 'Document actions', 'Rename');
  await submitSheetText(page, 'Rename', 'Café: 2026/27?');
  await expect(page.getByRole('heading', { name: 'Café: 2026/27?' })).toBeVisible();
  const sharedFile = await app.captureSharedFile(page.getByRole('button', { name: 'Share' }));

  expect(sharedFile.name).toBe('Café 2026 27.pdf');
});

test('a link opens only after it is confirmed', async ({ app, page }) => {
  const url = 'https://fieldnotes.example/coast';
  const openedUrls: string[] = [];
  await page.exposeFunction('open', (openedUrl: string) => openedUrls.push(openedUrl));
  await app.seedDocument({ title: 'Report', bytes: await createLinkPdf(url) });
  await launchViewer(app, 'Report');

  await app.pdfFrame.getByRole('link').click();
  await expect(page.getByRole('dialog', { name: 'Open this link?' })).toContainText(url);
  expect(openedUrls).toEqual([]);
  await pressSheetButton(page, 'Open this link?', 'Open');

  await expect.poll(() => openedUrls).toEqual([url]);
});

test('a document whose file is missing says so and can be deleted', async ({ app, page }) => {
  await app.seedDocument({ title: 'Ticket' });
  const document = await app.seedDocument({ title: 'Report' });
  await rm(new URL(app.storage.files.getDocumentUri(document)));
  await launchViewer(app, 'Report');

  await expect(page.getByRole('heading', { name: 'Couldn’t find this PDF' })).toBeVisible();
  await page.getByRole('button', { name: 'Delete from Library' }).click();
  await pressSheetButton(page, 'Delete “Report”?', 'Delete');

  await expectListedTitles(page, ['Ticket']);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a damaged file has its own state', async ({ app, page }) => {
  await app.seedDocument({ title: 'Report', bytes: Buffer.from('%PDF-1.7'), pageCount: 1 });
  await launchViewer(app, 'Report');

  await expect(page.getByRole('heading', { name: 'Couldn’t open this PDF' })).toBeVisible();
});
