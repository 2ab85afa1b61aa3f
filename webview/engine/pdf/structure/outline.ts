import { PDFName, PDFNumber, PDFRef, type PDFDict } from 'pdf-lib';

import { getDict, getNumber, resolveDict, setValue } from '../objects/dictionaries';

export interface OutlineItem {
  ref: PDFRef;
  dict: PDFDict;
  children: OutlineItem[];
}

function readChildren(parent: PDFDict, visitedRefs: Set<PDFRef>): OutlineItem[] {
  const items: OutlineItem[] = [];
  let ref = parent.get(PDFName.of('First'));
  while (ref instanceof PDFRef && !visitedRefs.has(ref)) {
    visitedRefs.add(ref);
    const dict = resolveDict(parent.context, ref);
    if (!dict) break;
    items.push({ ref, dict, children: readChildren(dict, visitedRefs) });
    ref = dict.get(PDFName.of('Next'));
  }
  return items;
}

export function readOutline(catalog: PDFDict): OutlineItem[] {
  const root = getDict(catalog, 'Outlines');
  return root ? readChildren(root, new Set()) : [];
}

export function flattenOutline(items: OutlineItem[]): PDFDict[] {
  return items.flatMap((item) => [item.dict, ...flattenOutline(item.children)]);
}

/** Returns the number of visible descendants. A closed item stores that number negated. */
function linkChildren({ ref, dict, children }: OutlineItem): number {
  let descendantCount = children.length;
  children.forEach((child, index) => {
    setValue(child.dict, 'Parent', ref);
    setValue(child.dict, 'Prev', children[index - 1]?.ref);
    setValue(child.dict, 'Next', children[index + 1]?.ref);
    descendantCount += linkChildren(child);
  });
  const isClosed = (getNumber(dict, 'Count') ?? 0) < 0;
  const count = PDFNumber.of(isClosed ? -descendantCount : descendantCount);
  setValue(dict, 'First', children[0]?.ref);
  setValue(dict, 'Last', children.at(-1)?.ref);
  setValue(dict, 'Count', descendantCount > 0 ? count : undefined);
  return isClosed ? 0 : descendantCount;
}

export function writeOutline(catalog: PDFDict, items: OutlineItem[]): void {
  const dict = catalog.context.obj({ Type: 'Outlines' });
  const ref = catalog.context.register(dict);
  linkChildren({ ref, dict, children: items });
  setValue(catalog, 'Outlines', items.length > 0 ? ref : undefined);
}
