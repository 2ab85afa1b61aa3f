import { expect, FIXTURE_URLS, test } from '@test/support/appTest';
import { getButton } from '@test/support/locators';
import { convertPreview, previewUrl } from '@test/support/previewSteps';

const ARTICLE_TITLE = 'How salt marshes hold back the sea';
const OFFLINE_MESSAGE = 'No connection. Import a file or use the editor.';

test.beforeEach(({ app }) => app.launch());

test('acceptance 1: converts an HTTPS address to an A4 PDF that the Viewer and Library show', async ({
  app,
  page,
}) => {
  await previewUrl(page, FIXTURE_URLS.article);
  await expect(page.getByRole('radio', { name: 'Original' })).toBeChecked();

  const { pages, text } = await convertPreview(app);

  expect(text).toContain('Most read');
  expect(pages[0]).toMatchObject({
    widthMm: expect.closeTo(210, 0),
    heightMm: expect.closeTo(297, 0),
  });
  await expect(app.pdfFrame.getByText('Twice a day').first()).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(getButton(page, /^Actions for /)).toHaveAccessibleName(new RegExp(ARTICLE_TITLE));
});

test('acceptance 3: offline, an address shows the offline message and fails its job', async ({
  app,
  page,
}) => {
  app.setAirplaneMode(true);

  await previewUrl(page, FIXTURE_URLS.article);

  await expect(page.getByRole('heading', { name: 'Couldn’t load this page' })).toBeVisible();
  await expect(page.getByText(OFFLINE_MESSAGE).filter({ visible: true })).toBeVisible();
  expect(await app.storage.jobs.listJobs()).toMatchObject([
    { state: 'failed', error: OFFLINE_MESSAGE },
  ]);
});

test('each load failure shows its own message and fails its job', async ({ app, page }) => {
  const expectedMessages = {
    [FIXTURE_URLS.unknownHost]: 'This site couldn’t be found. Check the address.',
    [FIXTURE_URLS.invalidCertificate]: 'This site’s security certificate can’t be trusted.',
    [FIXTURE_URLS.notFound]: 'The site answered with error 404.',
    [FIXTURE_URLS.insecureRedirect]: 'Only secure HTTPS links are supported.',
  };
  for (const [url, error] of Object.entries(expectedMessages)) {
    await previewUrl(page, url);
    await expect(page.getByText(error).filter({ visible: true })).toBeVisible();
    await expect
      .poll(() => app.storage.jobs.listJobs(1))
      .toMatchObject([{ state: 'failed', error }]);
    await getButton(page, 'Back').click();
  }
});

test('Retry loads a readable page although one of its requests hangs', async ({ app, page }) => {
  app.setAirplaneMode(true);
  await previewUrl(page, FIXTURE_URLS.hangingRequest);
  await expect(getButton(page, 'Retry')).toBeVisible();
  app.setAirplaneMode(false);

  await getButton(page, 'Retry').click();

  await expect(getButton(page, 'Layout')).toBeEnabled();
});

test('the job’s source follows a link and Back', async ({ app, page }) => {
  const readSource = async () => (await app.storage.jobs.listJobs())[0]?.source;
  await previewUrl(page, FIXTURE_URLS.redirect);

  await app.previewFrame.getByRole('link', { name: 'a tide table' }).click();
  await expect.poll(readSource).toBe(FIXTURE_URLS.linkedArticle);
  await expect(getButton(page, 'Close')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(app.previewFrame.getByRole('heading', { name: ARTICLE_TITLE })).toBeVisible();
  await expect.poll(readSource).toBe(FIXTURE_URLS.article);
});

test('a link to a PDF opens it in the Viewer', async ({ app, page }) => {
  await previewUrl(page, FIXTURE_URLS.shortPage);
  await expect(getButton(page, 'Layout')).toBeEnabled();

  await app.previewFrame
    .locator('body')
    .evaluate((_, url) => location.assign(url), FIXTURE_URLS.pdf);

  await expect(getButton(page, 'Share')).toBeVisible();
  expect(await app.storage.jobs.listJobs()).toMatchObject([
    { state: 'done', source: FIXTURE_URLS.pdf },
  ]);
});

test('a local file does not follow a link', async ({ app, page }) => {
  await app.shareFile({
    name: 'note.html',
    content: `<a href="${FIXTURE_URLS.receipt}">Receipt</a>`,
  });

  await app.previewFrame.getByRole('link').click({ noWaitAfter: true });

  await expect(page.getByText('Links don’t open from a file')).toBeVisible();
  await expect(app.previewFrame.locator('body')).toHaveText('Receipt');
});

test('leaving discards an unfinished job with its files', async ({ app, page }) => {
  await app.shareFile({ name: 'note.html', content: '<h1>Note</h1>' });
  await getButton(page, 'Layout').click();
  await expect(getButton(page, 'Convert')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await expect.poll(() => app.storage.jobs.listJobs()).toEqual([]);
  await expect.poll(() => app.listFiles('cache')).toEqual([]);
});
