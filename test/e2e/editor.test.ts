import type { Locator } from '@playwright/test';

import type { AppDriver } from '@test/support/AppDriver';
import { expect, test } from '@test/support/appTest';
import { readPdf } from '@test/support/readPdf';

async function openEditor(app: AppDriver): Promise<Locator> {
  await app.launch();
  await app.page.getByRole('button', { name: 'Code editor' }).click();
  return app.page.getByRole('textbox', { name: 'HTML code' });
}

test('acceptance 4: pasted HTML becomes a one-page PDF numbered "1 / 1"', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openEditor(app);
  await page.evaluate(() => navigator.clipboard.writeText('<h1>Hi</h1>'));
  await page.getByRole('button', { name: 'Paste' }).click();
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByRole('button', { name: 'Layout' }).click();
  await page.getByRole('radio', { name: '3 / 12' }).click();
  await page.getByRole('button', { name: 'Convert' }).click();

  await expect(app.pdfFrame.getByText('1 / 1')).toBeVisible();
  const [document] = await app.readDocuments();
  const pdf = await readPdf(document!.bytes);
  expect(pdf.pageCount).toBe(1);
  expect(pdf.text).toMatch(/Hi\s*1 \/ 1/);
});

test('an autosaved draft survives a restart', async ({ app, page }) => {
  const editor = await openEditor(app);
  await editor.fill('<p>Café 東京</p>');
  await expect(page.getByText('Draft saved')).toBeVisible();

  await expect(await openEditor(app)).toHaveValue('<p>Café 東京</p>');
});

test('leaving the editor saves the draft', async ({ app, page }) => {
  const editor = await openEditor(app);
  await editor.fill('<p>Unfinished');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Code editor' }).click();

  await expect(editor).toHaveValue('<p>Unfinished');
});

test('a symbol key inserts at the cursor, and typing continues after it', async ({ app, page }) => {
  const editor = await openEditor(app);
  await editor.pressSequentially('ab');
  await editor.press('ArrowLeft');
  await page.getByRole('button', { name: 'Less-than sign' }).click();
  await page.keyboard.type('br');
  await page.getByRole('button', { name: 'Greater-than sign' }).click();

  await expect(editor).toHaveValue('a<br>b');
});

test('the editor refuses more than 2 MB, and summarizes exactly 2 MB', async ({
  app,
  page,
  context,
}) => {
  const largestText = 'é'.repeat(1024 * 1024);
  const pasteText = async (text: string) => {
    await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
    await page.getByRole('button', { name: 'Paste' }).click();
  };
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const editor = await openEditor(app);

  await pasteText(`${largestText}a`);
  await expect(page.getByText('the editor holds up to 2 MB')).toBeVisible();
  await expect(editor).toHaveValue('');

  await pasteText(largestText);
  await expect(page.getByRole('heading', { name: 'Too long to edit here' })).toBeVisible();
  await expect(page.getByText('Draft saved')).toBeVisible();
  expect((await app.storage.draft.getDraft()).length).toBe(largestText.length);
});

test('leaving with a draft that could not be saved asks first', async ({ app, page }) => {
  const editor = await openEditor(app);
  await page.route('**/api/*', (route) =>
    route.request().postData()?.includes('INSERT INTO codeDrafts')
      ? route.fulfill({ json: { error: { name: 'Error', message: 'database or disk is full' } } })
      : route.continue(),
  );
  await editor.fill('<p>Important</p>');
  await expect(page.getByText('The draft couldn’t be saved. Not enough space.')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(editor).toHaveValue('<p>Important</p>');
});
