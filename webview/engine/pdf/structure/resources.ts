import type { PDFDict } from 'pdf-lib';

import { getDict, resolveDict } from '../objects/dictionaries';

/** Returns the dictionaries of the images, forms and patterns that `pages` list, at any depth. */
export function listGraphicResources(pages: PDFDict[]): PDFDict[] {
  const owners = new Set(pages);
  const pageCount = owners.size;
  const visitedCategories = new Set<PDFDict>();
  // The set grows during the iteration.
  for (const owner of owners) {
    for (const key of ['XObject', 'Pattern']) {
      const category = getDict(getDict(owner, 'Resources'), key);
      if (!category || visitedCategories.has(category)) continue;
      visitedCategories.add(category);
      for (const value of category.values()) {
        const resource = resolveDict(owner.context, value);
        if (resource) owners.add(resource);
      }
    }
  }
  return [...owners].slice(pageCount);
}
