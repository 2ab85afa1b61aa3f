import { DEFAULT_LAYOUT } from '@/domain/layout';

import { parseMeasurement, toFormValues, toLayout } from './layoutFormValues';

describe('parseMeasurement', () => {
  it.each([
    ['12.5', 12.5],
    ['12,5', 12.5],
    [' 12, ', 12],
    [',5', 0.5],
  ])('parses "%s" as %d', (text, expected) => {
    expect(parseMeasurement(text)).toBe(expected);
  });

  it.each(['', ',', '1,2,3', '1e2', '0x10', '-5', '5 mm'])('returns NaN for "%s"', (text) => {
    expect(parseMeasurement(text)).toBeNaN();
  });
});

describe('toLayout', () => {
  it('reverses toFormValues', () => {
    const layout = { ...DEFAULT_LAYOUT, margins: { top: 19.05, right: 2, bottom: 3, left: 0 } };
    expect(toLayout(toFormValues(layout))).toEqual(layout);
  });
});
