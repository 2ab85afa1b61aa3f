import { PDFRef, type PDFDict, type PDFObject } from 'pdf-lib';

import { AppError } from '@/domain/errors';

import { pruneFormFields } from './pruneFormFields';
import { pruneNavigation } from './pruneNavigation';
import { pruneStructureTree } from './pruneStructureTree';
import { getElements, resolveDict, setValue } from '../objects/dictionaries';
import { hasPageLabels, readPageLabels, writePageLabels } from '../structure/pageLabels';
import { getPageRefs, getPages, setPageRefs } from '../structure/pageTree';

/** Catalog entries that can describe any page, in a form that cannot be pruned. */
const UNPRUNABLE_KEYS = ['PieceInfo', 'SpiderInfo', 'Threads'];

function deletePageObjects(
  catalog: PDFDict,
  removedRefs: PDFObject[],
  removedPages: PDFDict[],
): void {
  const keptAnnotations = new Set(getPages(catalog).flatMap((page) => getElements(page, 'Annots')));
  const removedAnnotations = removedPages
    .flatMap((page) => getElements(page, 'Annots'))
    .filter((annotation) => !keptAnnotations.has(annotation));
  for (const ref of [...removedRefs, ...removedAnnotations]) {
    if (ref instanceof PDFRef) catalog.context.delete(ref);
  }
}

/**
 * Makes `pageNumbers` the document's pages, in that order. The other pages and their annotations are
 * deleted, so the pruning steps recognise them as references that no longer resolve.
 */
export function keepPages(catalog: PDFDict, pageNumbers: number[]): void {
  function selectItems<Item>(items: Item[]): Item[] {
    return pageNumbers.map((pageNumber) => {
      const item = items[pageNumber - 1];
      if (item) return item;
      throw new AppError(
        'damagedPdf',
        `pageNumber ${pageNumber} exceeds pageCount ${items.length}`,
      );
    });
  }

  const pageRefs = getPageRefs(catalog);
  const keptRefs = new Set(selectItems(pageRefs));
  if (hasPageLabels(catalog)) writePageLabels(catalog, selectItems(readPageLabels(catalog)));
  setPageRefs(catalog, selectItems(pageRefs));

  const removedRefs = pageRefs.filter((ref) => !keptRefs.has(ref));
  if (removedRefs.length === 0) return;
  const removedPages = removedRefs.flatMap((ref) => resolveDict(catalog.context, ref) ?? []);
  deletePageObjects(catalog, removedRefs, removedPages);
  pruneNavigation(catalog);
  pruneFormFields(catalog);
  pruneStructureTree(catalog);
  for (const key of UNPRUNABLE_KEYS) setValue(catalog, key, undefined);
}
