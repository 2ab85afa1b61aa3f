import { expect, test, type Page } from '@playwright/test';

import { loadModule } from '@test/support/loadModule';

import type * as Boxes from './boxes';

const PAGE_SIZE = { widthPx: 600, heightPx: 800 };

test.use({ viewport: { width: PAGE_SIZE.widthPx, height: PAGE_SIZE.heightPx } });

type Transforms = Record<string, (root: Boxes.Box, ...parameters: unknown[]) => void>;

/** Runs one transform alone, and returns the element with the id "subject". */
async function applyTransform(page: Page, name: string, body: string, ...parameters: unknown[]) {
  await page.setContent(`<!doctype html><body style="margin:0">${body}`);
  const boxes = await loadModule<typeof Boxes>(page, require.resolve('./boxes'));
  const transforms = await loadModule<Transforms>(page, require.resolve(`./${name}`));
  await page.evaluate(
    (call) => call.transforms[call.name]?.(call.boxes.createBoxTree(document), ...call.parameters),
    { boxes, transforms, name, parameters },
  );
  return page.locator('#subject');
}

const ARTICLE = `<p>${'The harbour is calm. '.repeat(20)}</p>`;

test('resolveFixedBoxes gives the content the column of a hidden side panel', async ({ page }) => {
  const body = `<nav style="position:fixed;inset:0 auto 0 0;width:200px">Menu</nav><main id=subject style="margin-left:216px">${ARTICLE}`;
  await expect(await applyTransform(page, 'resolveFixedBoxes', body, PAGE_SIZE, false)).toHaveCSS(
    'margin-left',
    '16px',
  );
});

test('resolveFixedBoxes keeps a section that a scroll animation has pinned', async ({ page }) => {
  const body = `<div style="height:900px"><h1 id=subject style="position:fixed;width:100%;height:500px">Hero</h1></div>${ARTICLE}`;
  await expect(
    await applyTransform(page, 'resolveFixedBoxes', body, PAGE_SIZE, false),
  ).toBeVisible();
});

test('resolveFixedBoxes keeps a header in a positioned wrapper at the top of the page', async ({
  page,
}) => {
  const body = `<div style="position:relative;margin-top:60px"><nav id=subject style="position:fixed;top:0">Menu</nav>${ARTICLE}`;
  const subject = await applyTransform(page, 'resolveFixedBoxes', body, PAGE_SIZE, true);
  expect(await subject.boundingBox()).toMatchObject({ y: 0 });
});

test('resolveStickyBoxes keeps navigation when fixed elements are on', async ({ page }) => {
  const body = `<nav id=subject style="position:sticky;top:0">Menu</nav>${ARTICLE}`;
  await expect(await applyTransform(page, 'resolveStickyBoxes', body, true)).toBeVisible();
});

test('expandScrollContainers leaves a closed menu at its size', async ({ page }) => {
  const body = `<div id=subject style="height:30px;overflow:auto;opacity:0">${ARTICLE}</div>`;
  await expect(await applyTransform(page, 'expandScrollContainers', body, PAGE_SIZE)).toHaveCSS(
    'height',
    '30px',
  );
});

test('expandTextFields wraps a value that its input clips', async ({ page }) => {
  await applyTransform(page, 'expandTextFields', '<input size=5 value="14 Orchard Lane, Whitby">');
  await expect(page.getByText('14 Orchard Lane, Whitby')).toBeVisible();
});

test('closeDropDowns closes an expanded element whose content floats', async ({ page }) => {
  const body =
    '<details open data-pagefold-expanded><summary>Sort</summary><ul id=subject style="position:absolute"><li>Date';
  await expect(await applyTransform(page, 'closeDropDowns', body)).toBeHidden();
});

test('allowPageBreaks scales a picture that is slightly taller than a page', async ({ page }) => {
  const body = '<svg id=subject width=500 height=1000></svg>';
  await expect(await applyTransform(page, 'allowPageBreaks', body, PAGE_SIZE)).toHaveCSS(
    'width',
    '360px',
  );
});

test('fitToWidth leaves a box whose background alone bleeds past the edge', async ({ page }) => {
  const body = `<h1 id=subject style="margin-right:-100px;background:gold">Total</h1>${ARTICLE}`;
  await expect(await applyTransform(page, 'fitToWidth', body, PAGE_SIZE.widthPx)).toHaveCSS(
    'zoom',
    '1',
  );
});
