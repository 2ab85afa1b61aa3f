import { formatPageRanges, listPageNumbers, type PageRange } from '@/domain/pageRanges';

function containsPage({ firstPage, lastPage }: PageRange, pageNumber: number): boolean {
  return firstPage <= pageNumber && pageNumber <= lastPage;
}

function removePage(ranges: PageRange[], pageNumber: number): PageRange[] {
  return ranges
    .flatMap((range) =>
      containsPage(range, pageNumber)
        ? [
            { ...range, lastPage: pageNumber - 1 },
            { ...range, firstPage: pageNumber + 1 },
          ]
        : range,
    )
    .filter(({ firstPage, lastPage }) => firstPage <= lastPage);
}

function addPage(ranges: PageRange[], pageNumber: number): PageRange[] {
  const precedingRange = ranges.find(({ lastPage }) => lastPage === pageNumber - 1);
  const followingRange = ranges.find(({ firstPage }) => firstPage === pageNumber + 1);
  const newRange = {
    firstPage: precedingRange?.firstPage ?? pageNumber,
    lastPage: followingRange?.lastPage ?? pageNumber,
  };
  const nextRange =
    precedingRange ?? followingRange ?? ranges.find(({ firstPage }) => firstPage > pageNumber);
  const newRanges = [...ranges];
  newRanges.splice(nextRange ? ranges.indexOf(nextRange) : ranges.length, 0, newRange);
  return newRanges.filter((range) => range !== precedingRange && range !== followingRange);
}

/**
 * Returns the text of `ranges` with `pageNumber` added or removed. Ranges that do not touch that
 * page stay separate, because each one is a PDF of its own in a split.
 */
export function togglePage(ranges: PageRange[], pageNumber: number): string {
  const isSelected = ranges.some((range) => containsPage(range, pageNumber));
  const newRanges = isSelected ? removePage(ranges, pageNumber) : addPage(ranges, pageNumber);
  return newRanges.map((range) => formatPageRanges(listPageNumbers([range]))).join(',');
}

/** Removes a final range that more digits could still complete, such as "8-" or "8-1" in "8-10". */
export function trimIncompleteRange(text: string): string {
  return text.replace(/(\d+)\s*[-–—]\s*(\d*)$/, (range, firstPage: string, lastPage: string) =>
    Number(lastPage) < Number(firstPage) ? firstPage : range,
  );
}
