import { randomBytes } from 'node:crypto';

import { createZip } from '@test/support/createZip';
import { readUri } from '@test/support/engineTest';
import { expect, test } from '@test/support/importTest';

import { loadSource } from '../conversion/loadSource';

const GREEN = 'rgb(0, 128, 0)';
const STYLESHEET = 'h1 { color: green }';
const IMAGE = '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="40"/>';

const STYLESHEET_REFERENCES = [
  ['a root-relative link', '/css/a.css', 'site/css/a.css'],
  ['a query string', 'a.css?v=2', 'site/a.css'],
  ['another letter case', 'CSS/A.css', 'site/css/a.css'],
  ['backslashes', 'css\\a.css', 'site\\css\\a.css'],
  ['a decomposed non-ASCII name', 'caf%C3%A9 50%.css', 'site/cafe\u0301 50%.css'],
] as const;

for (const [title, reference, path] of STYLESHEET_REFERENCES) {
  test(`resolves ${title}`, async ({ previewFile, preview }) => {
    const html = `<link rel="stylesheet" href="${reference}"><h1>Title</h1>`;
    await previewFile('site.zip', createZip({ 'site/index.html': html, [path]: STYLESHEET }));
    await expect(preview.page.getByRole('heading')).toHaveCSS('color', GREEN);
  });
}

test('embeds cyclic and conditional imports', async ({ previewFile, preview }) => {
  const zip = createZip({
    'index.html': '<style>@import "css/a.css";</style><h1>Title</h1>',
    'css/a.css':
      '@import "a.css"; @import url(b.css) layer(base); @import "c.css" (max-width: 1px);',
    'css/b.css': STYLESHEET,
    'css/c.css': 'h1 { color: red }',
  });
  await previewFile('site.zip', zip);
  await expect(preview.page.getByRole('heading')).toHaveCSS('color', GREEN);
});

test('embeds the image of a frame', async ({ previewFile, preview }) => {
  const zip = createZip({
    'index.html': '<frameset><frame src="pages/a.html"></frameset>',
    'pages/a.html': '<img alt="Logo" srcset="missing.svg 2x, ../logo.svg 1x">',
    'logo.svg': IMAGE,
  });
  await previewFile('site.zip', zip);
  const image = preview.page.frameLocator('iframe').getByAltText('Logo');
  await expect(image).toHaveJSProperty('naturalWidth', 40);
});

test('embeds a symbol of a sprite sheet', async ({ previewFile, preview }) => {
  const zip = createZip({
    'index.html': '<svg><use href="icons.svg#box"/></svg>',
    'icons.svg': '<svg><symbol id="box"><rect width="20" height="20"/></symbol></svg>',
  });
  await previewFile('site.zip', zip);
  expect(await preview.page.locator('use').boundingBox()).toMatchObject({ width: 20 });
});

test('runs a deferred script after the page is parsed', async ({ previewFile, preview }) => {
  const zip = createZip({
    'index.html': '<script defer src="main.js"></script><h1></h1>',
    'main.js': 'document.querySelector("h1").textContent = "Grüße";',
  });
  await previewFile('site.zip', zip);
  await expect(preview.page.getByRole('heading')).toHaveText('Grüße');
});

test('writes a member that spans several chunks unchanged', async ({ previewFile }) => {
  const bytes = randomBytes(1_200_001);
  const zip = createZip({ 'index.html': '<img src="a.png">', 'a.png': bytes }, 6);
  const { uri } = await previewFile('site.zip', zip);
  expect((await readUri(uri)).includes(`image/png;base64,${bytes.toString('base64')}"`)).toBe(true);
});

test('reads no file outside the archive', async ({ previewFile, preview, writeInputFile }) => {
  const outsideUri = await writeInputFile('outside.css', STYLESHEET);
  const html = `<h1>Title</h1>
    <link rel="stylesheet" href="${'../'.repeat(12)}${outsideUri.replace('file:///', '')}">
    <script>document.write('<link rel="stylesheet" href="${outsideUri}">')</script>`;
  await previewFile('site.zip', createZip({ 'index.html': html }));
  await expect(preview.page.getByRole('heading')).toHaveCSS('color', 'rgb(0, 0, 0)');
});

test('refuses a page that embeds more than 150 MB', async ({ services, createImportJob }) => {
  const html = '<img src="a.png">'.repeat(151);
  const zip = createZip({ 'index.html': html, 'a.png': new Uint8Array(1024 * 1024) });
  const job = await createImportJob('site.zip', zip);
  await expect(loadSource(services, job)).rejects.toMatchObject({ code: 'embeddedFilesTooLarge' });
});

test('leaves no temporary file when unpacking is cancelled', async ({
  services,
  createImportJob,
}) => {
  const zip = createZip({ 'index.html': '<img src="a.png">', 'a.png': new Uint8Array(4_000_000) });
  const job = await createImportJob('site.zip', zip);
  const temporaryUri = `${services.fileSystem.cacheDirectoryUri}temporary/`;
  await services.fileSystem.createDirectory(temporaryUri);
  const initialNames = await services.fileSystem.listDirectory(temporaryUri);
  const controller = new AbortController();

  const task = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(loadSource(services, job, task)).rejects.toMatchObject({ code: 'cancelled' });

  expect(await services.fileSystem.listDirectory(temporaryUri)).toEqual(initialNames);
});
