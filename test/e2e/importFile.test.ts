import { expect, test } from '@test/support/appTest';
import { createZip } from '@test/support/createZip';
import { readPdf } from '@test/support/readPdf';

test.beforeEach(({ app }) => app.launch());

test('acceptance 5: the stylesheet of an imported ZIP is applied in the PDF', async ({
  app,
  page,
}) => {
  const content = createZip({
    'index.html': '<link rel="stylesheet" href="style.css"><h1>Invoice</h1>',
    'style.css': 'h1 { font-size: 48pt; text-transform: uppercase }',
  });

  await app.pickFiles(page.getByRole('button', { name: 'Import file' }), [
    { name: 'site.zip', content },
  ]);
  await page.getByRole('button', { name: 'Layout' }).click();
  await page.getByRole('button', { name: 'Convert' }).click();
  await expect(page.getByRole('button', { name: 'Share' })).toBeVisible();

  const [document] = await app.readDocuments();
  const { pages } = await readPdf(document!.bytes);
  expect(pages[0]?.textRuns).toMatchObject([
    { text: 'INVOICE', fontSizePt: expect.closeTo(48, 0) },
  ]);
});

test('a ZIP without an index opens the page that the user picks', async ({ app, page }) => {
  const content = createZip({ 'first.html': '<h1>First</h1>', 'b/second.html': '<h1>Second</h1>' });

  await app.pickFiles(page.getByRole('button', { name: 'Import file' }), [
    { name: 'book.zip', content },
  ]);
  await page.getByRole('radio', { name: 'second.html' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Preview' }).click();

  await expect(app.previewFrame.getByRole('heading')).toHaveText('Second');
});

test('a ZIP without HTML is refused and its copy is deleted', async ({ app, page }) => {
  await app.pickFiles(page.getByRole('button', { name: 'Import file' }), [
    { name: 'photos.zip', content: createZip({ 'photo.png': '' }) },
  ]);

  await expect(page.getByText('No HTML file found in archive.')).toBeVisible();
  await expect.poll(() => app.listFiles('cache')).toEqual([]);
});
