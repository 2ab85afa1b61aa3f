import { listCssUrls, replaceCssUrls } from './cssUrls';

it.each([
  ['url(a.png)', ['a.png']],
  [`URL( 'a b.png' ), url("c).png")`, ['a b.png', 'c).png']],
  ['image-set("a.png" 1x, url(b.png) 2x type("image/png"))', ['a.png', 'b.png']],
  ['url(a\\28 1\\).png)', ['a(1).png']],
  ['"url(a.png)"', []],
])('lists the URLs of %s', (value, expectedUrls) => {
  expect(listCssUrls(value)).toEqual(expectedUrls);
});

it('escapes quotes in a replacement', () => {
  expect(replaceCssUrls('red url(a) top', () => 'b"c')).toBe('red url("b\\"c") top');
});
