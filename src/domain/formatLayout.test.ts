import { formatMargins, formatPaper } from './formatLayout';
import { DEFAULT_LAYOUT } from './layout';

describe('formatPaper', () => {
  it('names a standard paper', () => {
    expect(formatPaper(DEFAULT_LAYOUT)).toBe('A4 · Portrait');
  });

  it('gives the size of a custom paper', () => {
    expect(
      formatPaper({ ...DEFAULT_LAYOUT, paper: 'custom', widthMm: 101.64, heightMm: 150 }),
    ).toBe('101.6 × 150 mm · Portrait');
  });
});

describe('formatMargins', () => {
  it.each([
    [15, 15, '15 mm margins'],
    [20, 12.5, '12.5–20 mm margins'],
    [0, 0, 'No margins'],
  ])('formats %d mm and %d mm as "%s"', (vertical, horizontal, expected) => {
    expect(
      formatMargins({ top: vertical, bottom: vertical, left: horizontal, right: horizontal }),
    ).toBe(expected);
  });
});
