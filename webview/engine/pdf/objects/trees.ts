import type { PDFDict, PDFObject } from 'pdf-lib';

import { getDictElements, getElements, setValue } from './dictionaries';

/** A name tree keeps its entries in Names arrays, and a number tree in Nums arrays. */
type EntriesKey = 'Names' | 'Nums';

export type TreeEntry = [key: PDFObject, value: PDFObject];

export function readTree(
  root: PDFDict | undefined,
  entriesKey: EntriesKey,
  visitedNodes = new Set<PDFDict>(),
): TreeEntry[] {
  if (!root || visitedNodes.has(root)) return [];
  visitedNodes.add(root);
  const entries = getDictElements(root, 'Kids').flatMap((kid) =>
    readTree(kid, entriesKey, visitedNodes),
  );
  const elements = getElements(root, entriesKey);
  for (let index = 0; index < elements.length; index += 2) {
    const key = root.context.lookup(elements[index]);
    const value = elements[index + 1];
    if (key && value) entries.push([key, value]);
  }
  return entries;
}

/** Replaces the tree with a single node. `entries` must be sorted by key. */
export function writeTree(root: PDFDict, entriesKey: EntriesKey, entries: TreeEntry[]): void {
  setValue(root, 'Kids', undefined);
  setValue(root, 'Limits', undefined);
  setValue(root, entriesKey, entries.flat());
}

export function filterTree(
  root: PDFDict | undefined,
  entriesKey: EntriesKey,
  isKept: (entry: TreeEntry) => boolean,
): void {
  if (root) writeTree(root, entriesKey, readTree(root, entriesKey).filter(isKept));
}
