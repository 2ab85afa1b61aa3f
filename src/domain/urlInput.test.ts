import { findAddress } from './urlInput';

describe('findAddress', () => {
  it.each([
    [' example.com/page\n', 'example.com/page'],
    ['https://example.com/page is worth reading', 'https://example.com/page'],
    ['Soup: http://example.com/soup', 'http://example.com/soup'],
    ['No link here.', null],
  ])('finds the address in %j', (text, expectedAddress) => {
    expect(findAddress(text)).toBe(expectedAddress);
  });
});
