import {
  extractUrl,
  formatDisplayUrl,
  getUrlFileName,
  parseHttpsUrl,
  removeCredentials,
} from './url';

describe('parseHttpsUrl', () => {
  it.each([
    ['  https://example.com/page\n', 'https://example.com/page'],
    ['HTTPS://Example.com/Page', 'https://example.com/Page'],
    ['example.com/page', 'https://example.com/page'],
    ['example.com:8443/page', 'https://example.com:8443/page'],
    ['example.com/?next=http://other.example', 'https://example.com/?next=http://other.example'],
    ['\u200Ehttps://example.com/a b\u200B', 'https://example.com/a%20b'],
  ])('reads %j as %s', (text, expectedUrl) => {
    expect(parseHttpsUrl(text)).toBe(expectedUrl);
  });

  it.each([
    'http://example.com',
    'HTTP://example.com',
    'ftp://example.com',
    'javascript:1',
    'file:///a.html',
  ])('rejects the scheme of %s', (text) => {
    expect(() => parseHttpsUrl(text)).toThrow('does not use the https scheme');
  });

  it.each(['', 'recipes', 'salt marsh.com', 'https://', 'ana@example.com', 'example..com'])(
    'rejects %j as invalid',
    (text) => {
      expect(() => parseHttpsUrl(text)).toThrow('is not a valid URL');
    },
  );
});

describe('extractUrl', () => {
  it.each([
    ['Salt marshes\nhttps://example.com/a?b=1', 'https://example.com/a?b=1'],
    ['Read this (https://example.com/a).', 'https://example.com/a'],
    ['See https://example.com/wiki/Tide_(sea)', 'https://example.com/wiki/Tide_(sea)'],
    ['https://example.com/wiki/Inc.', 'https://example.com/wiki/Inc.'],
    ['記事「https://example.com/a」です', 'https://example.com/a'],
    ['No link here', null],
  ])('finds in %j the link %s', (text, expectedUrl) => {
    expect(extractUrl(text)).toBe(expectedUrl);
  });
});

it('displays a URL as its site and path', () => {
  expect(formatDisplayUrl('https://www.example.com/coast/?ref=1')).toBe('example.com/coast');
});

it('decodes the file name of a URL', () => {
  expect(getUrlFileName('https://example.com/files/Caf%C3%A9%20menu.pdf?v=2')).toBe(
    'Café menu.pdf',
  );
});

it('removes a password from a URL', () => {
  expect(removeCredentials('https://ana:secret@example.com/@ana')).toBe('https://example.com/@ana');
});
