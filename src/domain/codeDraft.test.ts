import { getLineNumber, replaceSelection } from './codeDraft';

describe('getLineNumber', () => {
  it.each([
    [0, 1],
    [2, 1],
    [3, 2],
    [6, 3],
  ])('maps offset %d to line %d', (offset, expected) => {
    expect(getLineNumber('ab\ncd\n', offset)).toBe(expected);
  });
});

describe('replaceSelection', () => {
  it('inserts at a cursor', () => {
    expect(replaceSelection('<p', { start: 1, end: 1 }, '/')).toBe('</p');
  });

  it('replaces a selected range', () => {
    expect(replaceSelection('a is b', { start: 2, end: 4 }, '=')).toBe('a = b');
  });
});
