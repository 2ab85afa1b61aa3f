import type { PDFDict } from 'pdf-lib';

import type { EngineRequest, EngineResult, ProgressReporter } from '@/bridge/engine/engineApi';

import { writeFile } from '../files';
import { aesCipher } from './cipher/aesCipher';
import { loadPdf } from './editablePdf';
import { keepPages } from './selection/keepPages';
import { pruneResources } from './selection/pruneResources';
import { requiresPassword, serializePdf } from './serializePdf';
import { makeDestinationsExplicit } from './structure/destinations';
import { cloneCatalog, flattenPageTree, getPageRefs } from './structure/pageTree';

type Selection = EngineRequest<'selectPages'>['selections'][number];

/**
 * Yields a catalog for each selection, and consumes `catalog`. Each half of the selections gets a
 * copy with only its own pages, so splitting n pages n ways copies n log n pages instead of n².
 */
function* splitCatalog(
  catalog: PDFDict,
  selections: Selection[],
): Generator<{ catalog: PDFDict; outputUri: string }> {
  const keptPageNumbers = [...new Set(selections.flatMap((selection) => selection.pageNumbers))];
  keepPages(catalog, keptPageNumbers);
  if (selections.length <= 1) {
    yield* selections.map(({ outputUri }) => ({ catalog, outputUri }));
    return;
  }
  const renumberedSelections = selections.map(({ pageNumbers, outputUri }) => ({
    pageNumbers: pageNumbers.map((pageNumber) => keptPageNumbers.indexOf(pageNumber) + 1),
    outputUri,
  }));
  const middleIndex = Math.floor(selections.length / 2);
  yield* splitCatalog(cloneCatalog(catalog), renumberedSelections.slice(0, middleIndex));
  yield* splitCatalog(catalog, renumberedSelections.slice(middleIndex));
}

export async function selectPages(
  { selections, ...source }: EngineRequest<'selectPages'>,
  reportProgress: ProgressReporter,
): Promise<EngineResult<'selectPages'>> {
  const { document, ...format } = await loadPdf(source);
  const pageCount = document.getPageCount();
  const sourceCatalog = flattenPageTree(document);
  makeDestinationsExplicit(sourceCatalog);

  let completedCount = 0;
  for (const { catalog, outputUri } of splitCatalog(sourceCatalog, selections)) {
    // Loading counts as one step.
    reportProgress((completedCount + 1) / (selections.length + 1));
    if (getPageRefs(catalog).length < pageCount) pruneResources(catalog);
    await writeFile(outputUri, await serializePdf(catalog.context, format, aesCipher));
    completedCount += 1;
  }
  return { isEncrypted: requiresPassword(format) };
}
