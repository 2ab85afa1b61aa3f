import { DEFAULT_LAYOUT, type LayoutSettings } from './layout';
import { validateLayout } from './layoutValidation';

const getInvalidFields = (changes: Partial<LayoutSettings>) =>
  validateLayout({ ...DEFAULT_LAYOUT, ...changes }).map(({ field }) => field);

const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };
const SMALLEST_PAPER = { paper: 'custom', widthMm: 50, heightMm: 50 } as const;

describe('validateLayout', () => {
  it.each([50, 1000])('accepts a custom side of %d mm', (sideMm) => {
    expect(getInvalidFields({ paper: 'custom', widthMm: sideMm, heightMm: sideMm })).toEqual([]);
  });

  it.each([49.9, 1000.1, NaN])('rejects a custom side of %d mm', (sideMm) => {
    expect(getInvalidFields({ paper: 'custom', widthMm: sideMm, heightMm: sideMm })).toEqual([
      'widthMm',
      'heightMm',
    ]);
  });

  it('ignores the custom size of a named paper', () => {
    expect(getInvalidFields({ paper: 'A5', widthMm: 30 })).toEqual([]);
  });

  it.each([0, 50])('accepts a margin of %d mm', (left) => {
    expect(getInvalidFields({ margins: { ...NO_MARGINS, left } })).toEqual([]);
  });

  it.each([-1, 50.1, NaN])('rejects a margin of %d mm', (left) => {
    expect(getInvalidFields({ margins: { ...NO_MARGINS, left } })).toEqual(['left']);
  });

  it('accepts decimal margins that leave exactly 20 mm', () => {
    const margins = { ...NO_MARGINS, left: 0.2, right: 29.8 };
    expect(getInvalidFields({ ...SMALLEST_PAPER, margins })).toEqual([]);
  });

  it('rejects margins that leave less than 20 mm', () => {
    const margins = { ...NO_MARGINS, left: 15, right: 15.1 };
    expect(getInvalidFields({ ...SMALLEST_PAPER, margins })).toEqual(['contentWidth']);
  });

  it('measures the printable space after applying the orientation', () => {
    const margins = { ...NO_MARGINS, top: 40 };
    expect(
      getInvalidFields({ ...SMALLEST_PAPER, heightMm: 200, orientation: 'landscape', margins }),
    ).toEqual(['contentHeight']);
  });

  it('counts the space that a page number needs', () => {
    const margins = { ...NO_MARGINS, top: 30 };
    expect(getInvalidFields({ ...SMALLEST_PAPER, margins, numbering: 'n' })).toEqual([
      'contentHeight',
    ]);
  });

  it.each([24, 201])('rejects a scale of %d', (scale) => {
    expect(getInvalidFields({ scale })).toEqual(['scale']);
  });
});
