import { validatePageRanges } from '@/domain/pageRanges';

import { togglePage, trimIncompleteRange } from './rangeText';

describe('togglePage', () => {
  it.each([
    ['starts a selection', '', 4, '4'],
    ['extends the preceding range', '1-3', 4, '1-4'],
    ['extends the following range', '5-6', 4, '4-6'],
    ['joins the ranges on both sides', '1-3,5', 4, '1-5'],
    ['inserts a separate page in order', '1,9', 4, '1,4,9'],
    ['divides a range at a removed page', '1-6', 4, '1-3,5-6'],
    ['removes the only page', '4', 4, ''],
    ['removes a page from every range that has it', '1-4,4-6', 4, '1-3,5-6'],
    ['keeps other adjacent ranges separate', '1-3,4-6', 9, '1-3,4-6,9'],
    ['keeps the typed order of other ranges', '8,1-2', 10, '8,1-2,10'],
    ['extends a range at its typed index', '8,1-2', 3, '8,1-3'],
  ])('%s', (_, text, pageNumber, expectedText) => {
    expect(togglePage(validatePageRanges(text, 10).ranges, pageNumber)).toBe(expectedText);
  });
});

describe('trimIncompleteRange', () => {
  it.each([
    ['1-3,8-', '1-3,8'],
    ['8 – 1', '8'],
    ['8-10', '8-10'],
    ['1-3,12', '1-3,12'],
    ['8-1,2', '8-1,2'],
  ])('turns "%s" into "%s"', (text, expectedText) => {
    expect(trimIncompleteRange(text)).toBe(expectedText);
  });
});
