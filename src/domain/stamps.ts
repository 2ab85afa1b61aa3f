import type { Numbering } from './layout';

/** The values of {title}, {url} and {date} in a header or footer. */
export type StampValues = Record<'title' | 'url' | 'date', string>;

export function expandStampText(text: string, values: StampValues): string {
  return text.replace(/\{(title|url|date)\}/g, (_, name: keyof StampValues) => values[name]);
}

export function formatPageNumber(
  numbering: Exclude<Numbering, 'none'>,
  pageNumber: number,
  pageCount: number,
): string {
  return numbering === 'n' ? String(pageNumber) : `${pageNumber} / ${pageCount}`;
}
