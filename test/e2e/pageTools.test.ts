import type { Page } from '@playwright/test';

import { expect, test } from '@test/support/appTest';
import { getButton, getCenter, getTextbox } from '@test/support/locators';
import { readPdf } from '@test/support/readPdf';
import { openTool, readOpenedDocument, readTitles } from '@test/support/toolSteps';

function getPageCell(page: Page, pageNumber: number) {
  return page.getByRole('button', { name: `Page ${pageNumber}, position` });
}

/** Holds a page until it leaves its cell. */
async function liftPage(page: Page, pageNumber: number) {
  await getPageCell(page, pageNumber).hover();
  await page.mouse.down();
  await expect(getPageCell(page, pageNumber)).toHaveText('');
}

async function dragCropEdge(page: Page, edge: string, target: { x: number; y: number }) {
  const start = await getCenter(page.getByLabel(`Crop ${edge} edge`));
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  // The gesture measures its translation from the first movement.
  await page.mouse.move(start.x + 1, start.y);
  await page.mouse.move(target.x, target.y, { steps: 2 });
  await page.mouse.up();
}

test('acceptance 9: splitting 10 pages at "1-3,12" shows an out-of-range error and creates nothing', async ({
  app,
  page,
}) => {
  await app.seedDocument({ title: 'Report', pageCount: 10 });
  await openTool(app, 'Split/Extract', 'Report');
  await getTextbox(page, 'Page ranges').fill('1-3,12');

  await expect(page.getByText('Page 12 is out of range. Use pages 1 to 10.')).toBeVisible();
  await expect(getButton(page, 'Split')).toBeDisabled();
  expect(await readTitles(app)).toEqual(['Report']);
});

test('Split makes one PDF of each range', async ({ app, page }) => {
  const original = await app.seedDocument({ title: 'Report', pageCount: 5 });
  await openTool(app, 'Split/Extract', 'Report');
  await getTextbox(page, 'Page ranges').fill('1 – 2, 5');
  await getButton(page, 'Split').click();

  await expect(page.getByRole('heading', { name: 'Split into 2 PDFs' })).toBeVisible();
  const parts = (await app.readDocuments()).filter(({ parentId }) => parentId === original.id);
  const texts = await Promise.all(parts.map(async ({ bytes }) => (await readPdf(bytes)).text));
  expect(texts.sort()).toEqual(['Report page 1\nReport page 2', 'Report page 5']);
});

test('Extract takes the pages chosen by typing and by tapping', async ({ app, page }) => {
  await app.seedDocument({ title: 'Report', pageCount: 5 });
  await openTool(app, 'Split/Extract', 'Report');
  await page.getByRole('radio', { name: 'Extract pages' }).click();
  await getTextbox(page, 'Page ranges').fill('1-2');
  await page.getByRole('checkbox', { name: 'Page 1', checked: true }).click();
  await page.getByRole('checkbox', { name: 'Page 4', checked: false }).click();
  await expect(getTextbox(page, 'Page ranges')).toHaveValue('2,4');
  await getButton(page, 'Extract').click();

  const { pageTexts } = await readOpenedDocument(app, 'Report (pages 2,4)');
  expect(pageTexts).toEqual(['Report page 2', 'Report page 4']);
});

test('Reorder saves the order left by dragging, deleting and undoing', async ({ app, page }) => {
  await app.seedDocument({ title: 'Report', pageCount: 4 });
  await openTool(app, 'Reorder', 'Report');
  await liftPage(page, 4);
  const { x, y } = await getCenter(getPageCell(page, 1));
  await page.mouse.move(x, y, { steps: 3 });
  await expect(getPageCell(page, 4)).toHaveAccessibleName('Page 4, position 1 of 4');
  await page.mouse.up();
  for (const pageNumber of [2, 3]) {
    await getPageCell(page, pageNumber).click();
    await getButton(page, 'Delete page').click();
  }
  await getButton(page, 'Undo').click();
  await getButton(page, 'Save as new').click();

  const { pageTexts } = await readOpenedDocument(app, 'Report (reordered)');
  expect(pageTexts).toEqual(['Report page 4', 'Report page 1', 'Report page 3']);
});

test('a page held at the edge scrolls through 1,000 pages, of which only a screenful is mounted', async ({
  app,
  page,
}) => {
  await app.seedDocument({ title: 'Manual', pageCount: 1000 });
  await openTool(app, 'Reorder', 'Manual');
  await liftPage(page, 1);
  const { x, y } = await getCenter(getButton(page, 'Delete page'));
  await page.mouse.move(x, y, { steps: 3 });

  await expect(getPageCell(page, 1)).toHaveAccessibleName(/position ([4-9]\d|\d{3,}) of 1000/);
  await page.mouse.up();
  await expect(getButton(page, 'Save as new')).toBeEnabled();
  expect(await page.getByRole('button', { name: /^Page / }).count()).toBeLessThan(30);
});

test('leaving with unsaved page edits asks first', async ({ app, page }) => {
  await app.seedDocument({ title: 'Report', pageCount: 2 });
  await openTool(app, 'Reorder', 'Report');
  await getPageCell(page, 1).click();
  await getButton(page, 'To end').click();

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getPageCell(page, 1)).toHaveAccessibleName('Page 1, position 2 of 2');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Organise pages' })).toBeVisible();
});

test('Rotate/Crop changes only the chosen page, within its bounds', async ({ app, page }) => {
  await app.seedDocument({ title: 'Report', pageCount: 2 });
  await openTool(app, 'Rotate/Crop', 'Report');
  await page.getByRole('radio', { name: 'Page 2' }).click();
  const { y: middleY } = await getCenter(page.getByLabel('Crop left edge'));
  await dragCropEdge(page, 'left', { x: 2, y: middleY });
  await dragCropEdge(page, 'bottom', { x: 195, y: middleY });
  await getButton(page, 'Rotate right').click();
  await getButton(page, 'Save as new').click();

  const { pages } = await readOpenedDocument(app, 'Report (rotated and cropped)');
  expect(pages).toMatchObject([
    { rotation: 0, widthMm: expect.closeTo(210, 0), heightMm: expect.closeTo(297, 0) },
    {
      rotation: 90,
      widthMm: expect.closeTo(148, -1),
      heightMm: expect.closeTo(210, 0),
      text: 'Report page 2',
    },
  ]);
});
