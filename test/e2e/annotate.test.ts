import type { Page } from '@playwright/test';

import { INK_COLORS } from '@/domain/annotation';
import type { AppDriver } from '@test/support/AppDriver';
import { expect, test } from '@test/support/appTest';
import { getDocumentRow, launchLibrary } from '@test/support/librarySteps';
import { getButton, getCenter } from '@test/support/locators';
import { readPdf } from '@test/support/readPdf';
import { readPixel } from '@test/support/readPixel';

function getCanvas(page: Page) {
  return page.getByRole('img', { name: /^Page with/ });
}

/** The centre of the canvas is also the centre of the page. */
async function dragThroughCenter(page: Page) {
  const { x, y } = await getCenter(getCanvas(page));
  await page.mouse.move(x - 60, y);
  await page.mouse.down();
  await page.mouse.move(x + 60, y, { steps: 4 });
  await page.mouse.up();
}

async function saveVersion(app: AppDriver) {
  await getButton(app.page, 'Save').click();
  await expect(getButton(app.page, 'Share')).toBeVisible();
  return (await app.readDocuments())[0]!;
}

test.beforeEach(async ({ app, page }) => {
  await app.seedDocument({ title: 'Survey', pageCount: 2 });
  await launchLibrary(app);
  await getDocumentRow(page, 'Survey').click();
  await getButton(page, 'Annotate').click();
});

test('acceptance 12: a saved stroke is in a new version and in the shared file', async ({
  app,
  page,
}) => {
  await dragThroughCenter(page);
  const version = await saveVersion(app);
  await expect(page.getByRole('heading', { name: 'Survey (annotated)' })).toBeVisible();
  expect((await app.readDocuments())[1]).toMatchObject({ id: version.parentId, title: 'Survey' });

  const viewerPage = app.pdfFrame.locator('canvas').first();
  await expect
    .poll(() =>
      viewerPage.evaluate((canvas: HTMLCanvasElement) => [
        ...canvas.getContext('2d')!.getImageData(canvas.width / 2, canvas.height / 2, 1, 1).data,
      ]),
    )
    .toEqual([0xdc, 0x26, 0x26, 0xff].map((value) => expect.closeTo(value, -2)));

  const sharedFile = await app.captureSharedFile(getButton(page, 'Share'));
  expect(await readPixel(sharedFile.bytes, [0.5, 0.5])).toBe(INK_COLORS.Red);
});

test('shows a saved note in the Viewer', async ({ app, page }) => {
  await page.getByRole('radio', { name: 'Note' }).click();
  await getCanvas(page).click();
  await page.getByRole('textbox', { name: 'Note text' }).fill('潮汐表を確認');
  await getButton(page, 'Done').click();
  await saveVersion(app);
  await getButton(page, 'More').click();
  await getButton(page, 'Notes').click();
  await expect(page.getByRole('dialog').getByText('潮汐表を確認')).toBeVisible();
});

test('erases an annotation of an earlier version', async ({ app, page }) => {
  await page.getByRole('radio', { name: 'Highlighter' }).click();
  await dragThroughCenter(page);
  await saveVersion(app);
  await getButton(page, 'Annotate').click();
  await expect(getCanvas(page)).toHaveAccessibleName('Page with 1 annotation');
  await page.getByRole('radio', { name: 'Eraser' }).click();
  await getCanvas(page).click();
  expect((await readPdf((await saveVersion(app)).bytes)).pages[0]!.annotations).toEqual([]);
});

test('draws at the right position after two fingers zoom', async ({ app, page }) => {
  const { x, y } = await getCenter(getCanvas(page));
  const session = await page.context().newCDPSession(page);
  for (const [type, radius] of [
    ['touchStart', 20],
    ['touchMove', 40],
    ['touchMove', 120],
  ] as const) {
    const touchPoints = [
      { id: 1, x: x - radius, y },
      { id: 2, x: x + radius, y },
    ];
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await dragThroughCenter(page);

  const annotations = await app.storage.annotations.listAnnotations((await saveVersion(app)).id);
  // Without the zoom the stroke would start at 0.34.
  expect(annotations.map(({ points }) => points[0])).toEqual([
    [expect.closeTo(0.45, 1), expect.closeTo(0.5)],
  ]);
});

test('asks before discarding unsaved annotations', async ({ page }) => {
  await dragThroughCenter(page);
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Keep editing').click();
  await expect(getCanvas(page)).toHaveAccessibleName('Page with 1 annotation');
});

test('keeps the annotations on screen when the save fails', async ({ app, page }) => {
  await dragThroughCenter(page);
  app.setDiskFull(true);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Not enough space.')).toBeVisible();
  await expect(getCanvas(page)).toHaveAccessibleName('Page with 1 annotation');
});
