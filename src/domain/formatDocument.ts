import { formatCount } from './formatCount';
import { formatSize } from './formatSize';
import type { LibraryDocument } from './library';
import { formatDisplayUrl, isHttpsUrl } from './url';

/** The `pageCount` of an imported encrypted PDF until its password is first entered. */
export const UNKNOWN_PAGE_COUNT = 0;

const SOURCE_TYPE_NAMES = {
  url: 'Web page',
  file: 'Imported file',
  code: 'Code editor',
  tool: 'Edited in Pagefold',
  import: 'Imported PDF',
};

export function formatPageCount(pageCount: number): string {
  return pageCount === UNKNOWN_PAGE_COUNT ? 'Locked' : formatCount(pageCount, 'page');
}

/** Returns the page count and the size, such as "4 pages · 412 KB". */
export function formatDocumentSummary({
  pageCount,
  sizeBytes,
}: Pick<LibraryDocument, 'pageCount' | 'sizeBytes'>): string {
  return `${formatPageCount(pageCount)} · ${formatSize(sizeBytes)}`;
}

export function formatDocumentSource({ sourceType, sourceRef }: LibraryDocument): string {
  if (!sourceRef) return SOURCE_TYPE_NAMES[sourceType];
  return isHttpsUrl(sourceRef) ? formatDisplayUrl(sourceRef) : sourceRef;
}
