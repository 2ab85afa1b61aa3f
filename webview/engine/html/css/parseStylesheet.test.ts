import { parseStylesheet } from './parseStylesheet';

const ORIGIN = 'https://site.example/';

async function parseFiles(files: Record<string, string>) {
  const root = await parseStylesheet(
    { text: files['main.css'] ?? '', baseUrl: `${ORIGIN}main.css` },
    (url) => {
      const text = files[url.replace(ORIGIN, '')];
      return Promise.resolve(text === undefined ? null : { text, baseUrl: url });
    },
  );
  return root.toString().replace(/\s/g, '');
}

it('resolves URLs against the stylesheet that holds them', async () => {
  const css = await parseFiles({
    'main.css': '@import "theme/a.css";',
    'theme/a.css': 'p{background:url(b.png)}',
  });
  expect(css).toBe(`p{background:url("${ORIGIN}theme/b.png")}`);
});

it('stops at a cyclic import', async () => {
  const css = await parseFiles({
    'main.css': '@import url(a.css);p{top:0}',
    'a.css': '@import "main.css";a{top:0}',
  });
  expect(css).toBe('a{top:0}p{top:0}');
});

it('keeps the layer and conditions of an import', async () => {
  const css = await parseFiles({
    'main.css': '@import "a.css" layer(base) supports(display:grid) print;',
    'a.css': 'a{top:0}',
  });
  expect(css).toBe('@layerbase{@supports(display:grid){@mediaprint{a{top:0}}}}');
});

it('drops an import that cannot be read', async () => {
  expect(await parseFiles({ 'main.css': '@import "missing.css";p{top:0}' })).toBe('p{top:0}');
});

it('ignores an import that follows a rule', async () => {
  expect(await parseFiles({ 'main.css': 'p{top:0}@import "a.css";', 'a.css': 'a{top:0}' })).toBe(
    'p{top:0}',
  );
});

it('accepts an unclosed block', async () => {
  expect(await parseFiles({ 'main.css': 'p{top:0' })).toBe('p{top:0}');
});
