import { expect, test } from '@test/support/appTest';
import { createEncryptedPdf } from '@test/support/createEncryptedPdf';
import { getButton, getCenter, getTextbox } from '@test/support/locators';
import { readPdf } from '@test/support/readPdf';
import { createImageFeature, createSamplePdf } from '@test/support/samplePdfs';
import {
  chooseDocuments,
  openChooser,
  openTool,
  readOpenedDocument,
  readTitles,
  submitPassword,
} from '@test/support/toolSteps';

test('acceptance 8: merging documents of 2 and 3 pages makes one of 5 and keeps both', async ({
  app,
  page,
}) => {
  await app.seedDocument({ title: 'Letter', pageCount: 2 });
  await app.seedDocument({ title: 'Report', pageCount: 3 });
  await openChooser(app, 'Merge');
  await chooseDocuments(page, ['Letter', 'Report']);
  await expect(page.getByText('2 PDFs · 5 pages')).toBeVisible();
  await getButton(page, 'Merge').click();

  const { pageTexts } = await readOpenedDocument(app, 'Letter (merged)');
  expect(pageTexts).toEqual([
    'Letter page 1',
    'Letter page 2',
    'Report page 1',
    'Report page 2',
    'Report page 3',
  ]);
  expect(await readTitles(app)).toEqual(['Letter', 'Letter (merged)', 'Report']);
});

test('Merge follows the order set by dragging', async ({ app, page }) => {
  await app.seedDocument({ title: 'Letter' });
  await app.seedDocument({ title: 'Report' });
  await openChooser(app, 'Merge');
  await chooseDocuments(page, ['Letter', 'Report']);

  // The handle is decorative for screen readers, and lies one target to the right of this button.
  await getButton(page, 'Remove Letter').hover();
  const { x, y } = await getCenter(getButton(page, 'Remove Letter'));
  await page.mouse.move(x + 44, y);
  await page.mouse.down();
  await expect(async () => {
    await page.mouse.move(x + 44, y + 1);
    await page.mouse.move(x + 44, y + 120, { steps: 6 });
    expect((await getCenter(getButton(page, 'Remove Report'))).y).toBeCloseTo(y, 0);
  }).toPass();
  await page.mouse.up();
  await getButton(page, 'Merge').click();

  const { pageTexts } = await readOpenedDocument(app, 'Report (merged)');
  expect(pageTexts).toEqual(['Report page 1', 'Letter page 1']);
});

test('a PDF made from an encrypted file needs its password, and stays encrypted', async ({
  app,
  page,
}) => {
  await openChooser(app, 'Merge');
  await app.pickFiles(getButton(page, 'From files'), [
    { name: 'Letter.pdf', content: await createSamplePdf('Letter', 1) },
    { name: 'Lease.pdf', content: await createEncryptedPdf(1, 'abcd') },
  ]);
  await submitPassword(page, 'wrong');
  await expect(page.getByText('Incorrect password.')).toBeVisible();
  await submitPassword(page, 'abcd');
  await expect(page.getByText('stays protected with the password of “Lease”')).toBeVisible();
  await getButton(page, 'Merge').click();

  const { pageTexts, bytes } = await readOpenedDocument(app, 'Letter (merged)', 'abcd');
  expect(pageTexts).toEqual(['Letter page 1', 'Secret page 1']);
  await expect(readPdf(bytes)).rejects.toThrow('No password given');
});

test('a picked file that is not a PDF is named and left out', async ({ app, page }) => {
  await openChooser(app, 'Merge');
  await app.pickFiles(getButton(page, 'From files'), [
    { name: 'Notes.pdf', content: 'plain text' },
    { name: 'Letter.pdf', content: await createSamplePdf('Letter', 2) },
  ]);

  await expect(page.getByText('This file isn’t a PDF.')).toBeVisible();
  await expect(page.getByText('Notes.pdf')).toBeVisible();
  await getButton(page, 'Continue without it').click();
  await expect(page.getByRole('heading', { name: '1 PDF · 2 pages' })).toBeVisible();
  await expect(getButton(page, 'Merge')).toBeDisabled();
});

test('a failure creates nothing and keeps the options', async ({ app, page }) => {
  await app.seedDocument({ title: 'Report', pageCount: 4 });
  await openTool(app, 'Split/Extract', 'Report');
  await getTextbox(page, 'Page ranges').fill('2-3');
  app.setDiskFull(true);
  await getButton(page, 'Split').click();

  await expect(page.getByText('Not enough space.')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getTextbox(page, 'Page ranges')).toHaveValue('2-3');
  expect(await readTitles(app)).toEqual(['Report']);
});

test('Compress saves a smaller copy and shows both sizes', async ({ app, page }) => {
  const original = await createSamplePdf('Photo', 1, [createImageFeature([72])]);
  await app.seedDocument({ title: 'Photo', bytes: original });
  await openTool(app, 'Compress', 'Photo');
  await page.getByRole('radio', { name: /^High/ }).click();
  await getButton(page, 'Compress').click();

  const { bytes, pageTexts } = await readOpenedDocument(app, 'Photo (compressed)');
  await expect(page.getByText(/^Compressed from \d+ KB to \d+ KB/)).toBeVisible();
  expect(bytes.length).toBeLessThan(original.length / 2);
  expect(pageTexts).toEqual(['Photo page 1']);
});

test('Compress says so when the result is not smaller', async ({ app, page }) => {
  await app.seedDocument({ title: 'Letter' });
  await openTool(app, 'Compress', 'Letter');
  await page.getByRole('radio', { name: /^Low/ }).click();
  await getButton(page, 'Compress').click();

  await expect(page.getByText('Compressing did not make this PDF smaller')).toBeVisible();
  expect(await readTitles(app)).toEqual(['Letter']);
});
