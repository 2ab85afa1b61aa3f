import { expect, test } from '@test/support/importTest';

import { createCodeJob } from '../conversion/createJob';
import { createTemporaryDirectory } from '../temporaryFiles';
import { prepareLocalSource } from './prepareLocalSource';

const ENCODED_PAGES: [string, Buffer, string][] = [
  ['undeclared UTF-8', Buffer.from('<p>Grüße'), 'Grüße'],
  ['undeclared windows-1252', Buffer.from('<p>Grüße \x80', 'latin1'), 'Grüße €'],
  ['UTF-16BE', Buffer.from('\uFEFF<p>Grüße', 'utf16le').swap16(), 'Grüße'],
  ['declared windows-1251', Buffer.from('<meta charset=windows-1251><p>\xC4\xE0', 'latin1'), 'Да'],
];

for (const [encoding, bytes, expectedText] of ENCODED_PAGES) {
  test(`decodes ${encoding}`, async ({ previewFile, preview }) => {
    await previewFile('page.html', bytes);
    await expect(preview.page.getByRole('paragraph')).toHaveText(expectedText);
  });
}

test.describe('editor text', () => {
  test.beforeEach(async ({ services, preview }) => {
    const job = await createCodeJob(services, '<meta charset="shift_jis"><h1>Grüße</h1>');
    const directoryUri = await createTemporaryDirectory(services);
    const { htmlUri } = await prepareLocalSource(services, { job, directoryUri });
    await preview.loadPage({ uri: htmlUri, contentType: 'localPage' });
  });

  test('ignores a declared encoding', async ({ preview }) => {
    await expect(preview.page.getByRole('heading')).toHaveText('Grüße');
  });

  test('is laid out in standards mode at the device width', async ({ preview }) => {
    const layout = await preview.page.evaluate(() => [document.compatMode, window.innerWidth]);
    expect(layout).toEqual(['CSS1Compat', 390]);
  });
});

test('applies the stylesheet part of an MHTML file', async ({ previewFile, preview }) => {
  const mhtml = `MIME-Version: 1.0
Content-Type: multipart/related; boundary="part"

--part
Content-Type: text/html; charset=utf-8
Content-Transfer-Encoding: quoted-printable
Content-Location: https://shop.example/

<link rel=3Dstylesheet href=3Dstyle.css><h1>Caf=C3=A9</h1>
--part
Content-Type: text/css
Content-Location: https://shop.example/style.css

h1 { color: green }
--part--
`;
  await previewFile('page.MHT', mhtml);
  await expect(preview.page.getByText('Café')).toHaveCSS('color', 'rgb(0, 128, 0)');
});

test('runs the scripts of a file despite its own policy', async ({ previewFile, preview }) => {
  await previewFile(
    'page.html',
    `<meta http-equiv="Content-Security-Policy" content="default-src 'self'">
     <p></p><script>document.querySelector('p').innerHTML = 6 * 7</script>`,
  );
  await expect(preview.page.getByRole('paragraph')).toHaveText('42');
});

test('applies print rules instead of screen rules', async ({ previewFile, preview }) => {
  await previewFile(
    'page.html',
    '<style>@media print { p { color: green } } @media screen { p { color: red } }</style><p>Text',
  );
  await expect(preview.page.getByText('Text')).toHaveCSS('color', 'rgb(0, 128, 0)');
});

test('keeps the screen rules of a file without print rules', async ({ previewFile, preview }) => {
  await previewFile('page.html', '<style media="screen">p { color: green }</style><p>Text');
  await expect(preview.page.getByText('Text')).toHaveCSS('color', 'rgb(0, 128, 0)');
});

test('returns the layout of the @page rule that covers every page', async ({ previewFile }) => {
  const { pageRuleLayout } = await previewFile(
    'page.html',
    `<style>
       @page { size: A5 landscape; margin: 2cm; @top-left { margin: 0 } }
       @page :first { margin: 0 }
     </style><p>Text`,
  );
  expect(pageRuleLayout).toEqual({
    paper: 'A5',
    orientation: 'landscape',
    margins: { top: 20, right: 20, bottom: 20, left: 20 },
  });
});
