import { AppError } from './errors';

/** Both ends are included, and numbered from 1. */
export interface PageRange {
  firstPage: number;
  lastPage: number;
}

// Phone keyboards substitute en and em dashes, and CJK keyboards have their own commas.
const DASH_PATTERN = /\s*[-‐‑–—−]\s*/g;
const SEPARATOR_PATTERN = /[\s,;，、]+/;
const RANGE_PATTERN = /^(\d+)(?:-(\d+))?$/;

function validatePageNumber(pageNumber: number, pageCount: number): AppError | null {
  if (Number.isInteger(pageNumber) && pageNumber >= 1 && pageNumber <= pageCount) return null;
  const message = `pageNumber ${pageNumber} is outside 1 to pageCount ${pageCount}`;
  return new AppError('pageOutOfRange', message, { pageNumber, pageCount });
}

function parseRange(range: string, pageCount: number): PageRange | AppError {
  const match = RANGE_PATTERN.exec(range);
  if (!match) return new AppError('invalidPageRange', `range "${range}" is malformed`, { range });

  const firstPage = Number(match[1]);
  const lastPage = Number(match[2] ?? match[1]);
  const error = validatePageNumber(firstPage, pageCount) ?? validatePageNumber(lastPage, pageCount);
  if (error) return error;
  if (firstPage > lastPage) {
    return new AppError('reversedPageRange', `range "${range}" is descending`, { range });
  }
  return { firstPage, lastPage };
}

/** Returns the valid ranges of text that is still being typed, and its first error. */
export function validatePageRanges(
  text: string,
  pageCount: number,
): { ranges: PageRange[]; error: AppError | null } {
  const tokens = text.replace(DASH_PATTERN, '-').split(SEPARATOR_PATTERN).filter(Boolean);
  const ranges: PageRange[] = [];
  let error: AppError | null = null;
  for (const token of tokens) {
    const result = parseRange(token, pageCount);
    if (result instanceof AppError) error ??= result;
    else ranges.push(result);
  }
  return { ranges, error };
}

/** Parses text such as "1-3,5,8-10". Throws an AppError that names the first invalid range. */
export function parsePageRanges(text: string, pageCount: number): PageRange[] {
  const { ranges, error } = validatePageRanges(text, pageCount);
  if (error) throw error;
  if (ranges.length === 0) throw new AppError('noPagesSelected', `text "${text}" has no range`);
  return ranges;
}

export function assertPageNumbers(pageNumbers: number[], pageCount: number): void {
  if (pageNumbers.length === 0) throw new AppError('noPagesSelected', 'pageNumbers is empty');
  for (const pageNumber of pageNumbers) {
    const error = validatePageNumber(pageNumber, pageCount);
    if (error) throw error;
  }
}

/** Returns each page of `ranges` once, in the order of its first occurrence. */
export function listPageNumbers(ranges: PageRange[]): number[] {
  const pageNumbers = ranges.flatMap(({ firstPage, lastPage }) =>
    Array.from({ length: lastPage - firstPage + 1 }, (_, index) => firstPage + index),
  );
  return [...new Set(pageNumbers)];
}

export function listAllPageNumbers(pageCount: number): number[] {
  return listPageNumbers([{ firstPage: 1, lastPage: pageCount }]);
}

/** Formats pages in their given order, joining consecutive ones: [1, 2, 3, 5] is "1-3,5". */
export function formatPageRanges(pageNumbers: number[]): string {
  const ranges: PageRange[] = [];
  for (const pageNumber of pageNumbers) {
    const lastRange = ranges.at(-1);
    if (lastRange?.lastPage === pageNumber - 1) lastRange.lastPage = pageNumber;
    else ranges.push({ firstPage: pageNumber, lastPage: pageNumber });
  }
  return ranges
    .map(({ firstPage, lastPage }) =>
      firstPage === lastPage ? firstPage : `${firstPage}-${lastPage}`,
    )
    .join(',');
}
