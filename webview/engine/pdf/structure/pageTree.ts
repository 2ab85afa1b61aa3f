// Merging and page selection work on a catalog whose page tree is flat: one node holds every page.
import { PDFDict, PDFName, type PDFDocument, type PDFObject } from 'pdf-lib';

import { copyReachableObjects } from '../objects/copyObjects';
import { getDict, getDictElements, getElements, setValue } from '../objects/dictionaries';

const INHERITABLE_KEYS = ['Resources', 'MediaBox', 'CropBox', 'Rotate'];

export function getPageRefs(catalog: PDFDict): PDFObject[] {
  return getElements(getDict(catalog, 'Pages'), 'Kids');
}

export function getPages(catalog: PDFDict): PDFDict[] {
  return getDictElements(getDict(catalog, 'Pages'), 'Kids');
}

export function setPageRefs(catalog: PDFDict, pageRefs: PDFObject[]): void {
  const { context } = catalog;
  const rootRef = context.register(
    context.obj({ Type: 'Pages', Kids: pageRefs, Count: pageRefs.length }),
  );
  setValue(catalog, 'Pages', rootRef);
  for (const page of getPages(catalog)) setValue(page, 'Parent', rootRef);
}

/** Returns the catalog. The page methods of `document` must not be used afterwards. */
export function flattenPageTree(document: PDFDocument): PDFDict {
  const pages = document.getPages();
  for (const { node } of pages) {
    for (const key of INHERITABLE_KEYS) {
      setValue(node, key, node.getInheritableAttribute(PDFName.of(key)));
    }
  }
  const pageRefs = pages.map((page) => page.ref);
  setPageRefs(document.catalog, pageRefs);
  return document.catalog;
}

export function cloneCatalog(catalog: PDFDict): PDFDict {
  const context = copyReachableObjects(catalog.context);
  return context.lookup(context.trailerInfo.Root, PDFDict);
}

export function getAnnotations(pages: PDFDict[]): PDFDict[] {
  return pages.flatMap((page) => getDictElements(page, 'Annots'));
}
