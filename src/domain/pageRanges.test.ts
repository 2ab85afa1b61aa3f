import { getUserMessage } from './errors';
import {
  formatPageRanges,
  listPageNumbers,
  parsePageRanges,
  validatePageRanges,
} from './pageRanges';

function parsePageNumbers(text: string, pageCount = 10) {
  return listPageNumbers(parsePageRanges(text, pageCount));
}

it('parses single pages and ranges', () => {
  expect(parsePageRanges('1-3,5', 10)).toEqual([
    { firstPage: 1, lastPage: 3 },
    { firstPage: 5, lastPage: 5 },
  ]);
});

it.each([' 1 - 3 , 5 ', '1–3,5', '1—3;5', '1-3 5', '1-3，5', '1-3,5,'])('accepts "%s"', (text) => {
  expect(parsePageNumbers(text)).toEqual([1, 2, 3, 5]);
});

it('lists a page of overlapping ranges once, in the typed order', () => {
  expect(parsePageNumbers('3-4,1-3')).toEqual([3, 4, 1, 2]);
});

it.each([
  ['1-3,12', 'Page 12 is out of range. Use pages 1 to 10.'],
  ['0', 'Page 0 is out of range. Use pages 1 to 10.'],
  ['8-11', 'Page 11 is out of range. Use pages 1 to 10.'],
  ['5-3', '“5-3” runs backwards. Put the lower page first.'],
  ['1,2-', '“2-” isn’t a page or a range. Use a form like 1-3,5.'],
  ['1.5', '“1.5” isn’t a page or a range. Use a form like 1-3,5.'],
])('names the invalid part of "%s"', (text, expectedMessage) => {
  expect(getUserMessage(validatePageRanges(text, 10).error)).toBe(expectedMessage);
});

it('returns the valid ranges beside an invalid one', () => {
  expect(validatePageRanges('1-3,12', 10).ranges).toEqual([{ firstPage: 1, lastPage: 3 }]);
});

it('rejects text without a range', () => {
  expect(() => parsePageRanges(' , ', 10)).toThrow('has no range');
});

describe('with seeded random input', () => {
  const SEED = 20_270_108;
  const RUN_COUNT = 1000;
  let state: number;

  beforeEach(() => {
    state = SEED;
  });

  /** The Park-Miller generator. Returns an integer from 0 to `limit - 1`. */
  function getRandomInteger(limit: number) {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  }

  function createRandomArray<Item>(createItem: () => Item) {
    return Array.from({ length: 1 + getRandomInteger(12) }, createItem);
  }

  it('parses a formatted selection back to the same pages', () => {
    for (let run = 0; run < RUN_COUNT; run++) {
      const pageCount = 1 + getRandomInteger(15);
      const pageNumbers = [...new Set(createRandomArray(() => 1 + getRandomInteger(pageCount)))];
      expect(parsePageNumbers(formatPageRanges(pageNumbers), pageCount)).toEqual(pageNumbers);
    }
  });

  it('never returns a range outside the document', () => {
    const alphabet = '0112359--–,, .x';
    for (let run = 0; run < RUN_COUNT; run++) {
      const text = createRandomArray(() => alphabet[getRandomInteger(alphabet.length)]).join('');
      const invalidRanges = validatePageRanges(text, 20).ranges.filter(
        ({ firstPage, lastPage }) => !(firstPage >= 1 && firstPage <= lastPage && lastPage <= 20),
      );
      expect({ text, invalidRanges }).toEqual({ text, invalidRanges: [] });
    }
  });
});
