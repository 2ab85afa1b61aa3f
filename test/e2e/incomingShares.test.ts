import { mock } from 'node:test';

import { PDFDocument } from 'pdf-lib';

import { expect, FIXTURE_URLS, test } from '@test/support/appTest';

test('a link that launches the app fills the URL field and is not requested', async ({
  app,
  page,
}) => {
  const { network } = app.device;
  const requestSpies = [
    mock.method(network, 'fetchMetadata'),
    mock.method(network, 'downloadFile'),
    mock.method(network, 'sendRequest'),
  ];

  await app.shareText(`How salt marshes hold back the sea\n${FIXTURE_URLS.article}`);
  await app.launch();

  await expect(page.getByRole('textbox', { name: 'Web page URL' })).toHaveValue(
    FIXTURE_URLS.article,
  );
  expect(requestSpies.map((spy) => spy.mock.callCount())).toEqual([0, 0, 0]);
});

test('a shared link replaces a Preview that holds no selection', async ({ app, page }) => {
  await app.shareText(FIXTURE_URLS.article);
  await app.launch();
  await expect(page.getByRole('textbox')).toHaveValue(FIXTURE_URLS.article);
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByRole('button', { name: 'Layout' })).toBeEnabled();

  await app.shareText(FIXTURE_URLS.receipt);

  await expect(page.getByRole('textbox', { name: 'Web page URL' })).toHaveValue(
    FIXTURE_URLS.receipt,
  );
});

test('a shared link is deferred while Preview holds a selection', async ({ app, page }) => {
  await app.shareFile({ name: 'page.html', content: '<h1>Title</h1><p>Text</p>' });
  await app.launch();
  await expect(page.getByRole('button', { name: 'Layout' })).toBeEnabled();
  await page.getByRole('radio', { name: 'Select' }).click();
  await app.previewFrame.getByText('Text').click();
  await page.getByRole('button', { name: 'Hide' }).click();
  await expect(page.getByText('Hidden:')).toBeVisible();

  await app.shareText(FIXTURE_URLS.receipt);
  await expect(page.getByText('Link received.')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('textbox', { name: 'Web page URL' })).toHaveValue(
    FIXTURE_URLS.receipt,
  );
});

test('a shared HTML file without a name opens in Preview from another tab', async ({
  app,
  page,
}) => {
  await app.launch();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await app.shareFile({ name: '1042', content: '<!doctype html><h1>Boarding pass</h1>' });

  await expect(app.previewFrame.getByRole('heading')).toHaveText('Boarding pass');
});

test('a shared PDF opens in the Viewer', async ({ app, page }) => {
  const pdf = await PDFDocument.create();

  await app.shareFile({ name: 'Tide table.pdf', content: await pdf.save() });
  await app.launch();

  await expect(page.getByRole('heading', { name: 'Tide table', exact: true })).toBeVisible();
});
