import { PDFRef, type PDFDict } from 'pdf-lib';

import { getDict, getElements, resolveDict, setValue } from '../objects/dictionaries';

/** Returns whether `parent` had children and has lost them all. */
function pruneChildren(parent: PDFDict, key: string, visitedFields: Set<PDFDict>): boolean {
  const children = getElements(parent, key);
  if (children.length === 0) return false;
  const keptChildren = children.filter((child) => {
    const field = resolveDict(parent.context, child);
    if (!field) return false;
    if (visitedFields.has(field)) return true;
    visitedFields.add(field);
    const isEmptied = pruneChildren(field, 'Kids', visitedFields);
    if (isEmptied && child instanceof PDFRef) parent.context.delete(child);
    return !isEmptied;
  });
  setValue(parent, key, keptChildren);
  return keptChildren.length === 0;
}

/** Deletes the fields, and so the values, whose widgets have all been deleted. */
export function pruneFormFields(catalog: PDFDict): void {
  const form = getDict(catalog, 'AcroForm');
  if (!form) return;
  const visitedFields = new Set<PDFDict>();
  pruneChildren(form, 'Fields', visitedFields);
  pruneChildren(form, 'CO', visitedFields);
  // XFA holds a second copy of the whole form.
  setValue(form, 'XFA', undefined);
}
