import { formatCount } from './formatCount';
import { formatSize } from './formatSize';
import type { LibraryDocument } from './library';

/** The `pageCount` of an imported encrypted PDF until its password is first entered. */
export const UNKNOWN_PAGE_COUNT = 0;

export function formatPageCount(pageCount: number): string {
  return pageCount === UNKNOWN_PAGE_COUNT ? 'Protected' : formatCount(pageCount, 'page');
}

/** Returns the page count and the size, such as "4 pages · 412 KB". */
export function formatDocumentSummary({
  pageCount,
  sizeBytes,
}: Pick<LibraryDocument, 'pageCount' | 'sizeBytes'>): string {
  return `${formatPageCount(pageCount)} · ${formatSize(sizeBytes)}`;
}
