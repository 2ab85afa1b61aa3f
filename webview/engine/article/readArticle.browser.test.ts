import { expect, test as baseTest, type JSHandle } from '@playwright/test';

import { loadModule } from '@test/support/loadModule';

import type * as ReadArticleModule from './readArticle';

const PARAGRAPH = `<p>${'Twice a day, the tide leaves a film of silt on the marsh. '.repeat(6)}</p>`;
const FIGURE =
  '<figure><img src="https://news.example/creek.png" alt=""><figcaption>The creek</figcaption></figure>';

const test = baseTest.extend<object, { reader: JSHandle<typeof ReadArticleModule> }>({
  reader: [
    async ({ browser }, provideFixture) => {
      const page = await browser.newPage({ offline: true });
      await provideFixture(await loadModule(page, require.resolve('./readArticle')));
      await page.close();
    },
    { scope: 'worker' },
  ],
});

function embedInArticle(html: string) {
  return `<article>${PARAGRAPH}${html}${PARAGRAPH}</article>`;
}

function readHtml(
  reader: JSHandle<typeof ReadArticleModule>,
  pageHtml: string,
  includesImages = true,
) {
  return reader.evaluate(
    ({ readArticle }, request) => {
      const page = new DOMParser().parseFromString(request.pageHtml, 'text/html');
      const { content, ...article } = readArticle(page, request.includesImages);
      return { ...article, html: content.innerHTML };
    },
    { pageHtml, includesImages },
  );
}

const RETAINED_CONTENT = {
  'a figure in a wrapper named "media"': [`<div class="media">${FIGURE}</div>`, FIGURE],
  'a caption that is marked by its class name': [
    '<div class="wp-caption"><img src="https://news.example/creek.png"><p class="wp-caption-text">The creek</p></div>',
    '<figcaption>The creek</figcaption></figure>',
  ],
  'a quoted post in a wrapper named "social"': [
    '<div class="social-embed"><blockquote>High tide!</blockquote></div>',
    'High tide!',
  ],
  'a comment in highlighted code': [
    '<div class="scroll"><pre>x = 1 <span class="comment"># metres</span></pre></div>',
    '<pre>x = 1 # metres</pre>',
  ],
  'the line breaks of code with one element a line': [
    '<pre><div>a</div><div>b</div></pre>',
    '<pre>a\nb</pre>',
  ],
  'the MathML of a KaTeX formula': [
    '<p>Depth <span class="katex"><span><math><mi>h</mi></math></span><span aria-hidden="true">h</span></span></p>',
    '<math><mi>h</mi></math>',
  ],
  'the attribution of a quote': [
    '<blockquote><p>Mud is slow.</p><footer>A warden</footer></blockquote>',
    'A warden',
  ],
  'a footnote in an aside': [
    '<aside class="footnote" id="note"><p>Measured in spring.</p></aside>',
    'Measured in spring.',
  ],
  'the displayed size of an icon': [
    '<p>Done <img src="https://news.example/tick.svg" data-pagefold-displayed-width="16"></p>',
    ' width="16"',
  ],
  'a table': ['<table><tr><th>Year</th></tr><tr><td>1990</td></tr></table>', '<td>1990</td>'],
  'a link': [
    '<p>See <a href="https://news.example/tides">the tide table</a> for today.</p>',
    'href="https://news.example/tides"',
  ],
  'slotted text in a shadow tree': [
    '<x-note><template shadowrootmode="open"><p>Note: <slot></slot></p></template>neap tide</x-note>',
    'Note: neap tide',
  ],
} as const;

for (const [name, [html, expectedHtml]] of Object.entries(RETAINED_CONTENT)) {
  test(`retains ${name}`, async ({ reader }) => {
    expect((await readHtml(reader, embedInArticle(html))).html).toContain(expectedHtml);
  });
}

const REMOVED_CONTENT = {
  navigation: '<nav><p>unexpected</p></nav>',
  'an aside': '<aside><p>unexpected</p></aside>',
  'an advert': '<p class="advert">unexpected</p>',
  'a video frame': '<iframe src="https://www.youtube.com/embed/unexpected"></iframe>',
  'a captured frame':
    '<pagefold-element data-pagefold-tag="iframe"><template shadowrootmode="open"><p>unexpected</p></template></pagefold-element>',
  'an element that a stylesheet hid': '<div data-pagefold-hidden>unexpected</div>',
  'an event handler': '<p onclick="unexpected()">Text</p>',
  'a script URL': '<p>A <a href=" JavaScript:unexpected()">link</a> in a sentence.</p>',
  'an icon': '<p>Text <svg viewBox="0 0 24 24" id="unexpected"><path d="M0 0h24"/></svg></p>',
};

for (const [name, html] of Object.entries(REMOVED_CONTENT)) {
  test(`removes ${name}`, async ({ reader }) => {
    expect((await readHtml(reader, embedInArticle(html))).html).not.toContain('unexpected');
  });
}

test('restores a lead figure that lies outside the body text', async ({ reader }) => {
  const pageHtml = `<main><header class="header"><h1>Tides</h1>${FIGURE}</header><div>${PARAGRAPH.repeat(4)}</div></main>`;
  expect((await readHtml(reader, pageHtml)).html).toContain(FIGURE);
});

test('omits a figure and its caption when images are off', async ({ reader }) => {
  expect((await readHtml(reader, embedInArticle(FIGURE), false)).html).not.toContain('creek');
});

test('takes the headline without the name of the site', async ({ reader }) => {
  const { title } = await readHtml(
    reader,
    `<title>Salt marshes | Field Notes</title><h1>Salt marshes</h1>${embedInArticle('')}`,
  );
  expect(title).toBe('Salt marshes');
});

test('does not repeat a headline in a non-Latin script', async ({ reader }) => {
  const { html } = await readHtml(
    reader,
    `<title>Приливы</title><article><h1>Приливы</h1>${PARAGRAPH.repeat(2)}</article>`,
  );
  expect(html).not.toContain('Приливы');
});

test('joins the author and the date in the byline', async ({ reader }) => {
  const head =
    '<meta name="author" content="Marit Okafor"><meta property="article:published_time" content="2027-01-06T23:30:00-08:00">';
  expect((await readHtml(reader, head + embedInArticle(''))).byline).toBe(
    'Marit Okafor · 6 January 2027',
  );
});

test('moves the page’s own byline out of the text', async ({ reader }) => {
  const pageHtml = `<meta name="author" content="Okafor"><article><p>By Okafor, 2027</p>${PARAGRAPH.repeat(2)}</article>`;
  expect(await readHtml(reader, pageHtml)).toMatchObject({
    byline: 'By Okafor, 2027',
    html: expect.not.stringContaining('Okafor'),
  });
});

test('keeps the language and the text direction', async ({ reader }) => {
  expect(await readHtml(reader, `<html lang="ar" dir="rtl">${embedInArticle('')}`)).toMatchObject({
    language: 'ar',
    direction: 'rtl',
  });
});

test('requires 200 characters', async ({ reader }) => {
  await expect(readHtml(reader, `<p>${'a'.repeat(199)}</p>`)).rejects.toThrow('textLength 199');
  await expect(readHtml(reader, `<p>${'a'.repeat(200)}</p>`)).resolves.toBeDefined();
});
