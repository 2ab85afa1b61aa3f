import type { AppDriver } from '@test/support/AppDriver';
import { expect, FIXTURE_URLS, test } from '@test/support/appTest';
import { getButton } from '@test/support/locators';
import { chooseMode, convertPreview, previewUrl } from '@test/support/previewSteps';

const SIDEBAR_CHIP = 'Remove Hidden: Sidebar · Most read';

async function hideSidebar({ page, previewFrame }: AppDriver) {
  await previewUrl(page, FIXTURE_URLS.article);
  await chooseMode(page, 'Select');
  await previewFrame.getByRole('link', { name: 'Ten winter walks' }).click();
  await getButton(page, 'Hide').click();
  await expect(getButton(page, SIDEBAR_CHIP)).toBeVisible();
}

test.beforeEach(({ app }) => app.launch());

test('acceptance 6: a sidebar that is tapped and hidden is missing from the PDF', async ({
  app,
}) => {
  await hideSidebar(app);

  const { text } = await convertPreview(app);

  expect(text).toContain('Twice a day');
  expect(text).not.toMatch(/Most read|Ten winter walks|Sidebar/);
});

test('switching modes keeps the page and its rules', async ({ app, page }) => {
  await hideSidebar(app);
  const readTimeOrigin = () =>
    app.previewFrame.locator('body').evaluate(() => performance.timeOrigin);
  const expectedTimeOrigin = await readTimeOrigin();

  await chooseMode(page, 'Original');
  await expect(app.previewFrame.getByText('Most read')).toBeVisible();
  await chooseMode(page, 'Article');
  await chooseMode(page, 'Select');

  await expect(app.previewFrame.getByText('Most read')).toBeHidden();
  expect(await readTimeOrigin()).toBe(expectedTimeOrigin);
});

test('Undo restores a rule whose chip was removed', async ({ app, page }) => {
  await hideSidebar(app);
  await getButton(page, SIDEBAR_CHIP).click();
  await expect(app.previewFrame.getByText('Most read')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(app.previewFrame.getByText('Most read')).toBeHidden();
});

test('Retry restores the mode and rules, and reports a rule that no longer matches', async ({
  app,
  page,
}) => {
  const { jobs } = app.storage;
  await hideSidebar(app);
  await expect
    .poll(() => jobs.listJobs())
    .toMatchObject([{ selectionRules: [{ action: 'hide' }] }]);
  const [job] = await jobs.listJobs();
  const staleRule = { selector: '#offer', action: 'hide', label: 'Pop-up' } as const;
  await jobs.updateJob(job!.id, { selectionRules: [...job!.selectionRules, staleRule] });
  await app.launch();

  await getButton(page, /^Retry /).click();

  await expect(page.getByText('1 selected part was not found on the page.')).toBeVisible();
  await expect(getButton(page, 'Remove Not found: Pop-up')).toBeVisible();
  await expect(app.previewFrame.getByText('Most read')).toBeHidden();
});

test('Article mode prints what it shows, and remembers its options', async ({ app, page }) => {
  await previewUrl(page, FIXTURE_URLS.article);
  await chooseMode(page, 'Article');
  await expect(app.articleFrame.getByText('The main creek')).toBeVisible();
  await page.getByRole('switch', { name: 'Images' }).click();
  await expect(app.articleFrame.getByRole('article').first()).not.toContainText('The main creek');

  const { text } = await convertPreview(app);

  expect(text).toMatch(/^How salt marshes hold back the sea\s+.*Marit Okafor/);
  expect(text).not.toMatch(/The main creek|Most read|Advertisement|Woodland/);
  await app.launch();
  await previewUrl(page, FIXTURE_URLS.linkedArticle);
  await chooseMode(page, 'Article');
  await expect(page.getByRole('switch', { name: 'Images' })).not.toBeChecked();
});

test('Article mode offers Original mode for a short page', async ({ page }) => {
  await previewUrl(page, FIXTURE_URLS.shortPage);
  await chooseMode(page, 'Article');
  await expect(page.getByText('This page has too little text for Article mode.')).toBeVisible();

  await getButton(page, 'Use Original').click();

  await expect(page.getByRole('radio', { name: 'Original' })).toBeChecked();
});
