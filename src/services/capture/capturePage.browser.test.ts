import { MAX_ELEMENT_COUNT, TRANSFER_CHUNK_LENGTH } from '@/domain/capture';
import { DEFAULT_LAYOUT } from '@/domain/layout';
import type { TaskOptions } from '@/domain/task';
import { expect, test } from '@test/capture/captureTest';
import { readUri } from '@test/support/engineTest';

import { openChromiumWebView } from '../../../dev/node/chromiumWebView';
import pageScript from '../../../generated/page-script';
import { PageClient } from '../conversion/PageClient';
import type { Services } from '../Services';
import { createTemporaryDirectory } from '../temporaryFiles';
import { capturePage } from './capturePage';

async function captureHtml(services: Services, page: PageClient, task?: TaskOptions) {
  const directoryUri = await createTemporaryDirectory(services);
  const request = { page, directoryUri, selectionRules: [], layout: DEFAULT_LAYOUT };
  return String(await readUri((await capturePage(services, request, task)).htmlUri));
}

/** Scrolls as a user would, and adds a listener that makes the capture widen the viewport. */
function interactWithPage() {
  scrollTo(0, 500);
  addEventListener('resize', () => undefined);
}

function readViewState() {
  return [innerWidth, scrollY, visualViewport?.scale, document.head.innerHTML];
}

test('lets scripts compute their sizes for the width of the paper', async ({
  services,
  preview,
  fixtureServer,
}) => {
  await preview.page.goto(fixtureServer.getFixtureUrl('links'));
  await preview.page.evaluate(() =>
    addEventListener('resize', () => (document.title = `${innerWidth} px`)),
  );
  expect(await captureHtml(services, preview.pageClient)).toMatch(/68[01] px/);
});

for (const fixtureName of ['scroll-reveal', 'fixed-width-layout']) {
  test(`restores the viewport and scroll position of ${fixtureName}`, async ({
    services,
    preview,
    fixtureServer,
  }) => {
    await preview.page.goto(fixtureServer.getFixtureUrl(fixtureName));
    await preview.page.evaluate(interactWithPage);
    const expectedState = await preview.page.evaluate(readViewState);
    await captureHtml(services, preview.pageClient);
    expect(await preview.page.evaluate(readViewState)).toEqual(expectedState);
  });
}

test('restores the page when it is cancelled', async ({ services, preview, fixtureServer }) => {
  await preview.page.goto(fixtureServer.getFixtureUrl('scroll-reveal'));
  await preview.page.evaluate(interactWithPage);
  const expectedState = await preview.page.evaluate(readViewState);
  const controller = new AbortController();
  const task = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(captureHtml(services, preview.pageClient, task)).rejects.toMatchObject({
    code: 'cancelled',
  });
  await expect.poll(() => preview.page.evaluate(readViewState)).toEqual(expectedState);
});

test('reports increasing progress while a feed grows', async ({
  services,
  preview,
  fixtureServer,
}) => {
  await preview.page.goto(fixtureServer.getFixtureUrl('infinite-scroll'));
  const fractions: number[] = [];
  await captureHtml(services, preview.pageClient, {
    onProgress: (fraction) => fractions.push(fraction),
  });
  expect(fractions.length).toBeGreaterThan(2);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
});

test('captures a virtualized list when the page script is injected after the load', async ({
  services,
  browser,
  fixtureServer,
}) => {
  const webView = await openChromiumWebView(browser, (data) => pageClient.receiveMessage(data));
  const pageClient = new PageClient(webView.injectJavaScript);
  await webView.page.goto(fixtureServer.getFixtureUrl('virtualized-list'));
  await webView.page.evaluate(pageScript);
  expect((await captureHtml(services, pageClient)).match(/cleared/g)).toHaveLength(80);
  await webView.close();
});

test('transfers a page of several chunks without splitting a character', async ({
  services,
  preview,
  fixtureServer,
}) => {
  const text = '😀a'.repeat(TRANSFER_CHUNK_LENGTH);
  await preview.page.goto(fixtureServer.getFixtureUrl('links'));
  await preview.page.evaluate((value) => (document.body.dataset.text = value), text);
  expect((await captureHtml(services, preview.pageClient)).includes(text)).toBe(true);
});

test('refuses a page with more than MAX_ELEMENT_COUNT elements', async ({
  services,
  preview,
  fixtureServer,
}) => {
  await preview.page.goto(fixtureServer.getFixtureUrl('links'));
  await preview.page.evaluate((count) => {
    document.body.innerHTML = `<p hidden>${'<br>'.repeat(count)}</p>`;
  }, MAX_ELEMENT_COUNT);
  await expect(captureHtml(services, preview.pageClient)).rejects.toMatchObject({
    code: 'snapshotTooLarge',
  });
});
