import { expect, test } from '@test/support/appTest';

test('a database that cannot be opened offers Retry and loses nothing', async ({ app, page }) => {
  await app.seedDocument({ title: 'Receipt', pageCount: 1 });
  await page.route('**/api/*', (route) => route.abort());
  await app.launch();
  await expect(page.getByRole('heading', { name: 'Couldn’t open your Library' })).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('tab', { name: 'Library' }).click();

  await expect(page.getByRole('button', { name: /^Receipt,/ })).toBeVisible();
});
