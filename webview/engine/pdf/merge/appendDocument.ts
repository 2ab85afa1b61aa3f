import { PDFDict } from 'pdf-lib';

import { mergeAttachments } from './mergeAttachments';
import { mergeForms } from './mergeForms';
import { mergeLayers } from './mergeLayers';
import { mergeStructureTrees } from './mergeStructureTrees';
import { createObjectCopier } from '../objects/copyObjects';
import { makeDestinationsExplicit } from '../structure/destinations';
import { readOutline, writeOutline } from '../structure/outline';
import { hasPageLabels, readPageLabels, writePageLabels } from '../structure/pageLabels';
import { getPageRefs, setPageRefs } from '../structure/pageTree';

/** Appends another document to the catalog `target`, which keeps its metadata and preferences. */
export function appendDocument(target: PDFDict, appendedCatalog: PDFDict): void {
  const copyObject = createObjectCopier(appendedCatalog.context, target.context);
  const source = target.context.lookup(copyObject(appendedCatalog), PDFDict);

  makeDestinationsExplicit(source);
  writeOutline(target, [...readOutline(target), ...readOutline(source)]);
  if (hasPageLabels(target) || hasPageLabels(source)) {
    writePageLabels(target, [...readPageLabels(target), ...readPageLabels(source)]);
  }
  mergeForms(target, source);
  mergeLayers(target, source);
  mergeAttachments(target, source);
  mergeStructureTrees(target, source);
  setPageRefs(target, [...getPageRefs(target), ...getPageRefs(source)]);
}
