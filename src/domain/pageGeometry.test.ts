import { DEFAULT_LAYOUT } from './layout';
import { getEffectiveMargins, getPaperSize, getPrintSize } from './pageGeometry';

const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };

it('swaps the sides of landscape paper', () => {
  expect(getPaperSize({ ...DEFAULT_LAYOUT, orientation: 'landscape' })).toEqual({
    widthMm: 297,
    heightMm: 210,
  });
});

it('reserves a bottom margin for page numbers', () => {
  const layout = { ...DEFAULT_LAYOUT, margins: NO_MARGINS, numbering: 'n' as const };
  expect(getEffectiveMargins(layout)).toEqual({ ...NO_MARGINS, bottom: 10 });
});

it('doubles the layout width at a scale of 50%', () => {
  expect(getPrintSize({ ...DEFAULT_LAYOUT, scale: 50 }).widthPx).toBeCloseTo(1360.6, 1);
});

it('lays out a tiny content box at 320 px, in its proportions', () => {
  const layout = { ...DEFAULT_LAYOUT, paper: 'custom' as const, widthMm: 50, heightMm: 70 };
  expect(getPrintSize(layout)).toEqual({ widthPx: 320, heightPx: 640 });
});
