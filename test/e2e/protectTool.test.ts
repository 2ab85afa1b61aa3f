import { expect, test } from '@test/support/appTest';
import { getButton, getTextbox } from '@test/support/locators';
import { readPdf } from '@test/support/readPdf';
import { readOpenedDocument, readTitles, submitPassword } from '@test/support/toolSteps';

test.beforeEach(async ({ app, page }) => {
  await app.seedDocument({ title: 'Lease' });
  await app.launch();
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('button', { name: /^Lease,/ }).click();
  await getButton(page, 'Tools').click();
  await getButton(page, 'Protect').click();
  await getTextbox(page, 'Password').fill('abcd');
  await getTextbox(page, 'Repeat password').fill('abcd');
  await getButton(page, 'Protect').click();
  await expect(page.getByText('The unprotected original is still in your Library.')).toBeVisible();
});

test('acceptance 10: a protected document rejects a wrong password and opens with the correct one', async ({
  app,
  page,
}) => {
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Lease', exact: true })).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: /^Lease \(protected\),/ }).click();

  await submitPassword(page, 'wrong');
  await expect(page.getByText('Incorrect password.')).toBeVisible();
  await submitPassword(page, 'abcd');
  await expect(app.pdfFrame.getByText('Lease page 1')).toBeVisible();

  const { bytes } = await readOpenedDocument(app, 'Lease (protected)', 'abcd');
  await expect(readPdf(bytes, 'wrong')).rejects.toThrow('Incorrect Password');
});

test('the unprotected original can be deleted afterwards', async ({ app, page }) => {
  await getButton(page, 'Delete original').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('heading', { name: 'Lease (protected)' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
  expect(await readTitles(app)).toEqual(['Lease (protected)']);
});
