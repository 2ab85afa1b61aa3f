import type { AppDriver } from '@test/support/AppDriver';
import { expect, test } from '@test/support/appTest';
import { readPdf } from '@test/support/readPdf';

const PRINT_REQUEST_PATTERN = '**/api/printToFile';

async function openLayout(
  app: AppDriver,
  html = '<title>Invoice</title><h1>Total</h1>',
): Promise<void> {
  await app.storage.draft.saveDraft(html);
  await app.launch();
  await app.page.getByRole('button', { name: 'Code editor' }).click();
  await app.page.getByRole('textbox', { name: 'HTML code' }).waitFor();
  await app.page.getByRole('button', { name: 'Preview' }).click();
  await app.page.getByRole('button', { name: 'Layout' }).click();
  await app.page.getByRole('heading', { name: 'Layout' }).waitFor();
}

async function convertToPdf(app: AppDriver): ReturnType<typeof readPdf> {
  await app.page.getByRole('button', { name: 'Convert' }).click();
  await app.page.getByRole('button', { name: 'Share' }).waitFor();
  const [document] = await app.readDocuments();
  return readPdf(document!.bytes);
}

test('acceptance 7: a custom width of 30 mm shows an error and disables Convert until it is corrected', async ({
  app,
  page,
}) => {
  await openLayout(app);
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('textbox', { name: 'Width' }).fill('30');

  await expect(page.getByRole('alert')).toHaveText('Width must be between 50 and 1000 mm.');
  await expect(page.getByRole('button', { name: 'Convert' })).toBeDisabled();

  await page.getByRole('textbox', { name: 'Width' }).fill('120,5');
  const pdf = await convertToPdf(app);
  expect(pdf.pages[0]?.widthMm).toBeCloseTo(120.5, 1);
});

test('the PDF has the paper, stamps and metadata of the form', async ({ app, page }) => {
  await openLayout(app);
  await page.getByRole('radio', { name: 'A5' }).click();
  await page.getByRole('radio', { name: 'Landscape' }).click();
  await page.getByRole('textbox', { name: 'Header' }).fill('Copy of {title}');
  await page.getByRole('textbox', { name: 'Footer' }).fill('Thank you');
  await page.getByRole('textbox', { name: 'Watermark text' }).fill('DRAFT');
  await page.getByRole('textbox', { name: 'Title' }).fill('Invoice 7');
  await page.getByRole('textbox', { name: 'Author' }).fill('Marit');
  await page.getByRole('textbox', { name: 'Subject' }).fill('March');

  const pdf = await convertToPdf(app);

  expect(pdf.pages[0]?.heightMm).toBeCloseTo(148, 1);
  expect(pdf.pages[0]?.textRuns.map(({ text }) => text)).toEqual(
    expect.arrayContaining(['Copy of Invoice 7', 'Thank you', 'DRAFT']),
  );
  expect(pdf.metadata).toMatchObject({ Title: 'Invoice 7', Author: 'Marit', Subject: 'March' });
});

test('the form starts from an @page rule, and keeps the user’s choice on a second visit', async ({
  app,
  page,
}) => {
  await openLayout(app, '<style>@page { size: A5; margin: 8mm }</style><p>Ticket</p>');
  await expect(page.getByText('@page rule set the paper size and margins')).toBeVisible();
  await expect(page.getByRole('img', { name: 'A5 · Portrait · 8 mm margins' })).toBeVisible();

  await page.getByRole('radio', { name: 'A4' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Layout' }).click();

  await expect(page.getByRole('img', { name: 'A4 · Portrait · 8 mm margins' })).toBeVisible();
});

test('Reset asks before it removes typed text', async ({ app, page }) => {
  await openLayout(app);
  await page.getByRole('textbox', { name: 'Header' }).fill('Private');
  await page.getByRole('button', { name: 'Reset' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Reset' }).click();

  await expect(page.getByRole('textbox', { name: 'Header' })).toHaveValue('');
});

test('Cancel during printing returns to Layout and saves nothing', async ({ app, page }) => {
  await openLayout(app);
  // The print request is never answered, so the conversion stays at that stage.
  await page.route(PRINT_REQUEST_PATTERN, () => {});
  await page.getByRole('button', { name: 'Convert' }).click();
  await page.getByText('Step 3 of 5').waitFor();
  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByRole('heading', { name: 'Layout' })).toBeVisible();
  expect(await app.readDocuments()).toEqual([]);
});

test('a conversion that failed to print succeeds on Retry', async ({ app, page }) => {
  await openLayout(app);
  await page.route(PRINT_REQUEST_PATTERN, (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Convert' }).click();
  await expect(page.getByRole('heading', { name: 'Couldn’t create your PDF' })).toBeVisible();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(app.pdfFrame.getByText('Total')).toBeVisible();
  expect(await app.storage.jobs.listJobs()).toMatchObject([{ state: 'done', error: null }]);
});
