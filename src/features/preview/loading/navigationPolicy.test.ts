import { findNavigationError, hasPdfExtension } from './navigationPolicy';

const REMOTE_SOURCE = { uri: 'https://news.example/', contentType: 'remotePage' } as const;
const LOCAL_SOURCE = { uri: 'file:///var/cache/page.html', contentType: 'localPage' } as const;

describe('a web page', () => {
  it('may follow an HTTPS link to another site', () => {
    expect(
      findNavigationError(REMOTE_SOURCE, { url: 'https://shop.example/', isTopFrame: true }),
    ).toBeNull();
  });

  it.each([
    'http://news.example/',
    'mailto:a@news.example',
    'intent://open',
    'file:///a.pdf',
    'data:text/html,a',
  ])('may not open %s', (url) => {
    expect(findNavigationError(REMOTE_SOURCE, { url, isTopFrame: true })?.code).toBe('insecureUrl');
  });
});

describe('a local page', () => {
  it.each([LOCAL_SOURCE.uri, `${LOCAL_SOURCE.uri}#totals`, 'file:///private/var/cache/page.html'])(
    'may load itself as %s',
    (url) => {
      expect(findNavigationError(LOCAL_SOURCE, { url, isTopFrame: true })).toBeNull();
    },
  );

  it.each(['https://news.example/', 'file:///var/documents/library.db'])(
    'may not open %s',
    (url) => {
      expect(findNavigationError(LOCAL_SOURCE, { url, isTopFrame: true })?.code).toBe(
        'localNavigation',
      );
    },
  );

  it('may load an inline frame', () => {
    expect(
      findNavigationError(LOCAL_SOURCE, { url: 'about:srcdoc', isTopFrame: false }),
    ).toBeNull();
  });

  it('may not load a remote frame', () => {
    expect(
      findNavigationError(LOCAL_SOURCE, { url: 'https://news.example/', isTopFrame: false }),
    ).not.toBeNull();
  });
});

it.each([
  ['https://news.example/report.PDF?download=1', true],
  ['https://news.example/view?file=report.pdf', false],
])('hasPdfExtension(%s) is %s', (url, expected) => {
  expect(hasPdfExtension(url)).toBe(expected);
});
