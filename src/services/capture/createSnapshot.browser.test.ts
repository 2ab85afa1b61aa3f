import { randomFillSync } from 'node:crypto';

import { createCanvas, loadImage } from '@napi-rs/canvas';

import { MAX_SNAPSHOT_BYTES, type StoredCapture } from '@/domain/capture';
import { DEFAULT_LAYOUT, type LayoutSettings } from '@/domain/layout';
import { expect, readUri, test } from '@test/support/engineTest';

import type { Services } from '../Services';
import { createTemporaryDirectory } from '../temporaryFiles';
import { createSnapshot } from './createSnapshot';

/** Noise does not compress, so its file size is predictable. */
function createNoiseUrl(size: number, format: 'jpeg' | 'png') {
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  const pixels = context.createImageData(size, size);
  randomFillSync(pixels.data);
  context.putImageData(pixels, 0, 0);
  return format === 'png' ? canvas.toDataURL('image/png') : canvas.toDataURL('image/jpeg');
}

async function storeCapture(services: Services, body: string): Promise<StoredCapture> {
  const directoryUri = await createTemporaryDirectory(services);
  const [htmlUri, resourceIndexUri] = [`${directoryUri}page.html`, `${directoryUri}index.jsonl`];
  await services.fileSystem.writeText(htmlUri, `<!doctype html><body>${body}`);
  await services.fileSystem.writeText(resourceIndexUri, '');
  const url = 'https://site.example/';
  return {
    directoryUri,
    htmlUri,
    resourceIndexUri,
    url,
    title: '',
    colorScheme: 'light',
    usedFontKeys: [],
    warnings: [],
  };
}

async function readSnapshot(
  services: Services,
  capture: StoredCapture,
  changes: Partial<LayoutSettings> = {},
) {
  const outputUri = `${capture.directoryUri}snapshot.html`;
  const result = await createSnapshot(services, {
    capture,
    layout: { ...DEFAULT_LAYOUT, ...changes },
    outputUri,
  });
  const html = String(await readUri(outputUri));
  const [imageUrl = ''] = /data:image[^ "&]+/.exec(html) ?? [];
  return { ...result, html, imageUrl };
}

const PHOTO_URL = createNoiseUrl(800, 'jpeg');

const RESOLUTION_CASES: [Partial<LayoutSettings>, number][] = [
  [{ imageDpi: 72 }, 144],
  [{ imageDpi: 150 }, 300],
  [{ imageDpi: 300 }, 600],
  [{ imageDpi: 300, scale: 50 }, 300],
  [{ imageDpi: 300, scale: 200 }, 800],
];

for (const [layout, expectedWidth] of RESOLUTION_CASES) {
  test(`gives a 2 inch image of 800 pixels ${expectedWidth} pixels at ${JSON.stringify(layout)}`, async ({
    services,
  }) => {
    const capture = await storeCapture(services, `<img style="width:2in" src="${PHOTO_URL}">`);
    const { imageUrl } = await readSnapshot(services, capture, layout);
    expect((await loadImage(imageUrl)).width).toBe(expectedWidth);
  });
}

test('resamples a background image', async ({ services }) => {
  const capture = await storeCapture(
    services,
    `<p style="width:2in;height:1in;background:url(${PHOTO_URL}) 0 0/cover">`,
  );
  expect((await loadImage((await readSnapshot(services, capture)).imageUrl)).width).toBe(300);
});

test('keeps the pixels of a sprite sheet', async ({ services }) => {
  const capture = await storeCapture(
    services,
    `<p style="width:1in;height:1in;background:url(${PHOTO_URL}) -96px 0">`,
  );
  expect((await readSnapshot(services, capture, { imageDpi: 72 })).imageUrl).toBe(PHOTO_URL);
});

test('keeps transparency', async ({ services }) => {
  const capture = await storeCapture(
    services,
    `<img width=100 src="${createNoiseUrl(400, 'png')}">`,
  );
  expect((await readSnapshot(services, capture)).imageUrl).toMatch(/^data:image\/png/);
});

test('leaves SVG as vectors', async ({ services }) => {
  const url = `data:image/svg+xml;base64,${btoa('<svg xmlns="http://www.w3.org/2000/svg" width="4000" height="4000"/>')}`;
  const capture = await storeCapture(services, `<img width=100 src="${url}">`);
  expect((await readSnapshot(services, capture)).imageUrl).toBe(url);
});

test('lowers the resolution until the snapshot fits its budget, and says so', async ({
  services,
}) => {
  const capture = await storeCapture(services, `<img width=256 src="${PHOTO_URL}">`.repeat(30));
  const { html, warnings } = await readSnapshot(services, capture, { imageDpi: 300 });
  expect(html.length).toBeLessThanOrEqual(MAX_SNAPSHOT_BYTES);
  expect(warnings).toMatchObject([{ code: 'reducedImages' }]);
});

test('fails when the markup alone exceeds the budget', async ({ services }) => {
  const capture = await storeCapture(services, `<p class="${'a'.repeat(MAX_SNAPSHOT_BYTES)}">`);
  await expect(readSnapshot(services, capture)).rejects.toMatchObject({ code: 'snapshotTooLarge' });
});

test('lays one capture out for each paper', async ({ services }) => {
  const capture = await storeCapture(
    services,
    '<style>@media (min-width:900px){p{color:teal}}</style><p>Text',
  );
  expect((await readSnapshot(services, capture)).html).not.toContain('teal');
  expect((await readSnapshot(services, capture, { orientation: 'landscape' })).html).toContain(
    'teal',
  );
});

test('removes active content that a tampered capture holds', async ({ services }) => {
  const capture = await storeCapture(
    services,
    '<script>active</script><meta http-equiv=refresh content="0;url=active"><iframe srcdoc=active></iframe>' +
      '<div><template shadowrootmode=open><img onerror=active><a href="javascript:active">Link</a></template></div>',
  );
  expect((await readSnapshot(services, capture)).html).not.toContain('active');
});

test('starts with a policy that allows only inline styles and data URLs', async ({ services }) => {
  const { html } = await readSnapshot(services, await storeCapture(services, 'Text'));
  expect(html).toContain(
    `<head><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:">`,
  );
});
