import { formatStrokePath } from './strokePath';

it('starts and ends at the outer vertices', () => {
  const path = formatStrokePath([
    [0, 0],
    [60, 0],
    [60, 60],
  ]);
  expect(path).toMatch(/^M0.00 0.00C.* 60.00 60.00$/);
});

it('gives a single vertex a segment, so that it is drawn as a dot', () => {
  expect(formatStrokePath([[1, 2]])).toBe('M1.00 2.00C1.00 2.00 1.00 2.00 1.00 2.00');
});
