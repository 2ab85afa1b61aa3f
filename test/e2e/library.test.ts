import { expect, test } from '@test/support/appTest';
import {
  expectListedTitles,
  getDocumentRow,
  launchLibrary,
  pressSheetButton,
  selectDocuments,
  submitSheetText,
} from '@test/support/librarySteps';
import { readPdf } from '@test/support/readPdf';

test.beforeEach(async ({ app }) => {
  const { id: folderId } = await app.storage.folders.createFolder('Work');
  const label = await app.storage.labels.createLabel({ name: 'Tax', color: '#D97706' });
  const invoice = await app.seedDocument({ title: 'Invoice', folderId });
  await app.storage.labels.addDocumentLabel(invoice.id, label.id);
  await app.seedDocument({ title: 'Report', folderId });
  await app.seedDocument({ title: 'Ticket' });
  await launchLibrary(app);
});

test('acceptance 11: searching "work" lists the documents in the folder Work', async ({ page }) => {
  await page.getByRole('searchbox').pressSequentially('work');

  await expectListedTitles(page, ['Report', 'Invoice']);
});

test('filters combine with the sort order until they are cleared', async ({ page }) => {
  await page.getByRole('button', { name: 'Sort: Newest first' }).click();
  await page.getByRole('radio', { name: 'Name, A to Z' }).click();
  await page.getByRole('checkbox', { name: 'Tax' }).click();
  await expectListedTitles(page, ['Invoice']);

  await page.getByRole('button', { name: 'Folder: All folders' }).click();
  await page.getByRole('radio', { name: 'Unfiled' }).click();
  await page.getByRole('button', { name: 'Clear filters' }).click();

  await expectListedTitles(page, ['Invoice', 'Report', 'Ticket']);
});

test('documents, folders and labels survive a restart', async ({ app, page }) => {
  await page.getByRole('button', { name: 'Actions for Ticket' }).click();
  await pressSheetButton(page, 'Document actions', 'Labels');
  await pressSheetButton(page, 'Labels', 'New label');
  await submitSheetText(page, 'New label', 'Paid');
  await pressSheetButton(page, 'Labels', 'Done');
  await selectDocuments(page, 'Ticket', 'Invoice');
  await page.getByRole('button', { name: 'Move' }).click();
  await pressSheetButton(page, 'Move to folder', 'New folder');
  await submitSheetText(page, 'New folder', 'Travel');
  await expect(page.getByText('Moved to Travel')).toBeVisible();

  await launchLibrary(app);

  await expect(getDocumentRow(page, 'Ticket')).toHaveAccessibleName(/Travel, Paid$/);
  await expect(getDocumentRow(page, 'Invoice')).toHaveAccessibleName(/Travel, Tax$/);
  await expect(getDocumentRow(page, 'Report')).toHaveAccessibleName(/Work$/);
});

test('Merge uses the order of selection', async ({ app, page }) => {
  await selectDocuments(page, 'Report', 'Ticket', 'Invoice');
  await page.getByRole('button', { name: 'Merge' }).click();
  await expect(page.getByRole('heading', { name: 'Merge', exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Merge' }).click();
  await expect(page.getByLabel('Page 1 of 3')).toBeVisible();

  const [mergedDocument] = await app.readDocuments();
  const { text } = await readPdf(mergedDocument!.bytes);
  expect(text).toBe('Report page 1\nTicket page 1\nInvoice page 1');
});

test('deleting every document removes the files and shows the empty state', async ({
  app,
  page,
}) => {
  await selectDocuments(page, 'Report');
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await pressSheetButton(page, 'Delete 3 documents?', 'Delete');

  await expect(page.getByRole('heading', { name: 'No documents yet' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Convert' })).toBeVisible();
  await expect.poll(() => app.listFiles('documents')).toEqual([]);
});

test('deleting a folder moves its documents to Unfiled', async ({ page }) => {
  await page.getByRole('button', { name: 'Folders and labels' }).click();
  await page.getByRole('button', { name: 'Actions for Work' }).click();
  await pressSheetButton(page, 'Work', 'Delete');
  await pressSheetButton(page, 'Delete “Work”?', 'Delete');
  await page.getByRole('button', { name: 'Unfiled, 3 documents' }).click();

  await expect(page.getByRole('button', { name: 'Folder: Unfiled' })).toBeVisible();
  await expectListedTitles(page, ['Ticket', 'Report', 'Invoice']);
});
