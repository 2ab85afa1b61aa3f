import { PDFNumber, type PDFDict } from 'pdf-lib';

import { getPageRefs } from './pageTree';
import {
  getDict,
  getNumber,
  getOrCreateDict,
  resolveDict,
  setValue,
} from '../objects/dictionaries';
import { readTree, writeTree, type TreeEntry } from '../objects/trees';

/** A label such as "iv": the style of its range, and its number in that style. */
interface PageLabel {
  style: PDFDict;
  number: number;
}

export function hasPageLabels(catalog: PDFDict): boolean {
  return getDict(catalog, 'PageLabels') !== undefined;
}

/** Returns the label of each page. Pages without one are numbered from 1. */
export function readPageLabels(catalog: PDFDict): PageLabel[] {
  const stylesByPageIndex = new Map<number, PDFDict | undefined>();
  for (const [key, value] of readTree(getDict(catalog, 'PageLabels'), 'Nums')) {
    if (key instanceof PDFNumber) {
      stylesByPageIndex.set(key.asNumber(), resolveDict(catalog.context, value));
    }
  }
  let label: PageLabel = { style: catalog.context.obj({ S: 'D' }), number: 0 };
  return getPageRefs(catalog).map((_, pageIndex) => {
    const style = stylesByPageIndex.get(pageIndex);
    label = style
      ? { style, number: getNumber(style, 'St') ?? 1 }
      : { ...label, number: label.number + 1 };
    return label;
  });
}

export function writePageLabels(catalog: PDFDict, labels: PageLabel[]): void {
  const entries = labels.flatMap(({ style, number }, pageIndex): TreeEntry[] => {
    const previousLabel = labels[pageIndex - 1];
    if (previousLabel?.style === style && previousLabel.number === number - 1) return [];
    const range = style.clone();
    setValue(range, 'St', PDFNumber.of(number));
    return [[PDFNumber.of(pageIndex), range]];
  });
  writeTree(getOrCreateDict(catalog, 'PageLabels'), 'Nums', entries);
}
