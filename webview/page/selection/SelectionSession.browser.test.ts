import type { Locator } from '@playwright/test';

import type { SelectionStatus } from '@/bridge/page/selectionOperations';
import type { SelectionRule } from '@/domain/conversionJob';
import { expect, test } from '@test/support/engineTest';

import type { ChromiumPreview } from '../../../dev/node/chromiumPreview';

const PAGE_URL = 'https://selection.example/';
const STRICT_POLICY =
  "default-src 'none'; require-trusted-types-for 'script'; trusted-types 'none'";
const COLORS = { accent: 'rgb(0, 0, 255)', text: 'white' };
const NEWS_HTML = `
  <article><h1>Tides</h1><p>First paragraph</p><p>Second paragraph</p></article>
  <aside><h2>Most read</h2><ul><li><a href="/walks">Winter walks</a></li><li>Curlews</li></ul></aside>`;

async function openSelection(
  { page, pageClient }: ChromiumPreview,
  html: string,
  initialRules: SelectionRule[] = [],
) {
  const body = `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width">${html}`;
  const headers = { 'content-security-policy': STRICT_POLICY };
  await page.route('**', (route) => route.fulfill({ body, headers, contentType: 'text/html' }));
  await page.goto(PAGE_URL);

  let status: SelectionStatus | undefined;
  pageClient.subscribeToEvent('selectionChanged', (nextStatus) => (status = nextStatus));
  const applyRules = (rules: SelectionRule[]) =>
    pageClient.runOperation('startSelection', { rules, colors: COLORS });
  await applyRules(initialRules);

  return {
    getLabel: () => status?.target?.label,
    getUnmatchedSelectors: () => status?.unmatchedSelectors,
    addRule: async (action: SelectionRule['action'], target?: Locator) => {
      await target?.tap();
      const rules = await pageClient.runOperation('createSelectionRule', { action });
      await applyRules(rules);
      return rules;
    },
  };
}

test('a tap on a link outlines its region and does not follow it', async ({ preview }) => {
  await openSelection(preview, NEWS_HTML);
  await preview.page.getByRole('link').tap();
  await expect(preview.page.getByText('Sidebar · Most read')).toHaveCSS(
    'background-color',
    COLORS.accent,
  );
  expect(preview.page.url()).toBe(PAGE_URL);
});

test('a second tap inside a region selects the tapped block', async ({ preview }) => {
  const { getLabel } = await openSelection(preview, NEWS_HTML);
  await preview.page.getByRole('heading', { name: 'Most read' }).tap();
  await preview.page.getByRole('link').tap();
  await expect.poll(getLabel).toBe('List item · Winter walks');
});

test('selectParent skips a wrapper of the same size', async ({ preview }) => {
  const { getLabel } = await openSelection(
    preview,
    '<article><h1>Tides</h1><div><p>Text</p></div></article>',
  );
  await preview.page.getByText('Text').tap();
  await preview.pageClient.runOperation('selectParent', null);
  await expect.poll(getLabel).toBe('Article');
});

test('a tap does not operate a control', async ({ preview }) => {
  const { getLabel } = await openSelection(preview, '<p><input type="checkbox" title="Subscribe">');
  await preview.page.getByRole('checkbox').tap({ force: true });
  await expect.poll(getLabel).toBe('Field · Subscribe');
  await expect(preview.page.getByRole('checkbox')).not.toBeChecked();
});

test('a frame is selected as a whole', async ({ preview }) => {
  const { getLabel } = await openSelection(preview, '<iframe title="Map" srcdoc="Roads"></iframe>');
  await preview.page.getByTitle('Map').tap({ force: true });
  await expect.poll(getLabel).toBe('Embedded page · Map');
});

test('a shadow tree is hidden as a whole', async ({ preview }) => {
  const { addRule } = await openSelection(
    preview,
    '<tide-clock><template shadowrootmode="open"><p>High</p><p>Low</p></template></tide-clock>',
  );
  await addRule('hide', preview.page.getByText('High'));
  await expect(preview.page.getByText('Low')).toBeHidden();
});

test('an element outside a kept one can be kept as well', async ({ preview }) => {
  const { addRule } = await openSelection(preview, NEWS_HTML);
  await addRule('keep', preview.page.getByText('Tides'));
  const rules = await addRule('keep', preview.page.getByRole('link'));
  expect(rules.map((rule) => rule.label)).toEqual(['Heading · Tides', 'Sidebar · Most read']);
});

test('keeping only a part of a kept element replaces its rule', async ({ preview }) => {
  const { addRule } = await openSelection(preview, NEWS_HTML, [
    { selector: 'article', action: 'keep' },
  ]);
  const rules = await addRule('keep', preview.page.getByText('Second'));
  expect(rules.map((rule) => rule.label)).toEqual(['Paragraph · Second paragraph']);
});

test('a rule applies again after a reload', async ({ preview }) => {
  const { addRule } = await openSelection(preview, NEWS_HTML);
  await openSelection(preview, NEWS_HTML, await addRule('hide', preview.page.getByText('Second')));
  await expect(preview.page.getByRole('paragraph')).toHaveText(['First paragraph']);
});

test('a rule whose position now holds another element is reported', async ({ preview }) => {
  const { addRule } = await openSelection(preview, NEWS_HTML);
  const rules = await addRule('hide', preview.page.getByText('Second'));
  const { getUnmatchedSelectors } = await openSelection(
    preview,
    NEWS_HTML.replace('<p>', '<p>Update</p><p>'),
    rules,
  );
  await expect.poll(getUnmatchedSelectors).toEqual(rules.map((rule) => rule.selector));
});

test('a rule applies to an element that the page adds later', async ({ preview }) => {
  await openSelection(preview, NEWS_HTML, [{ selector: 'hr', action: 'hide' }]);
  await preview.page.evaluate(() => document.body.append(document.createElement('hr')));
  await expect(preview.page.locator('hr')).toHaveCSS('display', 'none');
});

test('stopSelection leaves the page as it was', async ({ preview }) => {
  const { page, pageClient } = preview;
  const { addRule } = await openSelection(preview, NEWS_HTML);
  const expectedHtml = await page.content();
  await addRule('keep', page.getByText('Tides'));
  await page.getByRole('link').tap();
  await pageClient.runOperation('stopSelection', null);
  expect(await page.content()).toBe(expectedHtml);
});
