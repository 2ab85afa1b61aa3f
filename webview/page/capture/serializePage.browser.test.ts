import { expect, test, type Page } from '@playwright/test';

import { loadModule } from '@test/support/loadModule';

import type * as SerializePage from './serializePage';
import type * as SerializeHtml from '../../dom/serializeHtml';

/** Serializes a page in which the monitors never ran, as when Android loses the first injection. */
async function serializeBody(page: Page, body: string) {
  await page.setContent(`<!doctype html><base href="https://site.example/docs/"><body>${body}`);
  const pageModule = await loadModule<typeof SerializePage>(
    page,
    require.resolve('./serializePage'),
  );
  const htmlModule = await loadModule<typeof SerializeHtml>(
    page,
    require.resolve('../../dom/serializeHtml'),
  );
  return pageModule.evaluate(
    ({ createPageSerializer }, { serializeDocument }) =>
      serializeDocument(document, createPageSerializer()),
    htmlModule,
  );
}

test.use({ offline: true });

const INCLUDED_CASES: [title: string, body: string, expected: string][] = [
  [
    'captureFormControl writes the current value',
    '<input id=a><script>a.value="typed"</script>',
    'value="typed"',
  ],
  [
    'captureStylesheet writes an inserted rule',
    '<style id=a></style><script>a.sheet.insertRule("p{top:1px}")</script>',
    'top: 1px',
  ],
  [
    'captureStylesheet escapes an end tag in a rule',
    '<style id=a></style><script>a.append(`p{content:"</style>"}`)</script>',
    '"<\\/style>"',
  ],
  [
    'captureImage uses the deferred source of a placeholder',
    '<img data-src="a.png">',
    ' src="https://site.example/docs/a.png"',
  ],
  [
    'captureCanvas writes an image',
    '<canvas></canvas>',
    '<img data-pagefold-tag="canvas" src="data:image/png',
  ],
  [
    'captureShadowRoot writes a template',
    '<p id=a></p><script>a.attachShadow({mode:"open"}).append("inner")</script>',
    '<template shadowrootmode="open">inner',
  ],
  [
    'captureElementState marks an undefined element',
    '<my-card></my-card>',
    '<my-card data-pagefold-undefined',
  ],
  [
    'captureEmbed writes the poster of a video',
    '<video poster="a.png" width=300 height=200></video>',
    ' src="https://site.example/docs/a.png"',
  ],
  [
    'preserveNesting renames a row outside a table',
    '<script>document.body.append(document.createElement("tr"))</script>',
    '<pagefold-element data-pagefold-tag="tr"',
  ],
  [
    'resolveReferences resolves a style attribute',
    '<p style="background:url(a.png)">',
    'https://site.example/docs/a.png',
  ],
  ['resolveReferences keeps a fragment', '<a href="#top">', 'href="#top"'],
];

const OMITTED_CASES: [title: string, body: string][] = [
  ['a password', '<input type=password value=secret>'],
  ['a revealed password', '<input autocomplete=current-password value=secret>'],
  ['a hidden field', '<input type=hidden value=secret>'],
  ['a script in SVG', '<svg><script>"secret"</script></svg>'],
  ['an event handler', '<p onclick="secret()">'],
  ['a script URL', '<a href=" JavaScript:secret()">'],
  ['a meta refresh', '<meta http-equiv=refresh content="600;url=secret">'],
  [
    'a disabled stylesheet',
    '<style id=a>.secret{top:0}</style><script>a.sheet.disabled=true</script>',
  ],
];

for (const [title, body, expected] of INCLUDED_CASES) {
  test(title, async ({ page }) => {
    expect(await serializeBody(page, body)).toContain(expected);
  });
}

for (const [title, body] of OMITTED_CASES) {
  test(`omits ${title}`, async ({ page }) => {
    expect(await serializeBody(page, body)).not.toContain('secret');
  });
}
