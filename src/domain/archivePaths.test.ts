import { findDefaultPagePath, listPagePaths, normalizeArchivePath } from './archivePaths';

describe('normalizeArchivePath', () => {
  it.each([
    ['css\\style.css', 'css/style.css'],
    ['../../index.html', 'index.html'],
    ['/site/./index.html', 'site/index.html'],
    ['cafe\u0301.png', 'café.png'],
  ])('turns %s into %s', (name, expectedPath) => {
    expect(normalizeArchivePath(name)).toBe(expectedPath);
  });
});

describe('listPagePaths', () => {
  it('omits macOS metadata and other file types', () => {
    expect(listPagePaths(['__MACOSX/._a.html', '._a.html', 'a.css', 'A.HTM'])).toEqual(['A.HTM']);
  });

  it('omits the frames that a browser saved with a page', () => {
    expect(listPagePaths(['Order.html', 'Order_files/index.html'])).toEqual(['Order.html']);
  });

  it('sorts by depth and then by number', () => {
    expect(listPagePaths(['a/1.html', '10.html', '2.html'])).toEqual([
      '2.html',
      '10.html',
      'a/1.html',
    ]);
  });
});

describe('findDefaultPagePath', () => {
  it.each([
    ['the only page', ['docs/report.html'], 'docs/report.html'],
    ['the shallowest index', ['site/INDEX.HTM', 'site/blog/index.html'], 'site/INDEX.HTM'],
    ['an index one level down', ['licence.html', 'dist/index.html'], 'dist/index.html'],
  ])('returns %s', (_title, pagePaths, expectedPath) => {
    expect(findDefaultPagePath(pagePaths)).toBe(expectedPath);
  });

  it.each([
    ['no index', ['a.html', 'b.html']],
    ['two indexes at one depth', ['de/index.html', 'en/index.html']],
    ['only a deeply nested index', ['report.html', 'vendor/charts/index.html']],
  ])('returns null for %s', (_title, pagePaths) => {
    expect(findDefaultPagePath(pagePaths)).toBeNull();
  });
});
