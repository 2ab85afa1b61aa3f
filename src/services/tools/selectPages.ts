import { formatCount } from '@/domain/formatCount';
import type { LibraryDocument } from '@/domain/library';
import {
  assertPageNumbers,
  formatPageRanges,
  listPageNumbers,
  type PageRange,
} from '@/domain/pageRanges';
import { throwIfCancelled, type TaskOptions } from '@/domain/task';

import { saveDocuments } from '../documents/saveDocument';
import type { Services } from '../Services';
import { runInTemporaryDirectory } from '../temporaryFiles';
import { createDerivedDocument, describeDerivedDocument } from './derivedDocument';
import { runToolOperation } from './runToolOperation';
import { toPdfSource, type ToolInput } from './toolInput';

/** A longer list of ranges is replaced in the title by the page count. */
const MAX_TITLE_RANGES_LENGTH = 20;

interface PageSelectionRequest {
  input: ToolInput;
  /** In output order. A repeated page is kept once. */
  pageNumbers: number[];
}

function describePages(pageNumbers: number[]): string {
  const ranges = formatPageRanges(pageNumbers);
  if (ranges.length > MAX_TITLE_RANGES_LENGTH) return formatCount(pageNumbers.length, 'page');
  return `${pageNumbers.length === 1 ? 'page' : 'pages'} ${ranges}`;
}

async function saveSelectedPages(
  services: Services,
  request: PageSelectionRequest,
  titleSuffix: string,
  task?: TaskOptions,
): Promise<LibraryDocument> {
  const { input } = request;
  const pageNumbers = [...new Set(request.pageNumbers)];
  assertPageNumbers(pageNumbers, input.pageCount);
  const derivation = { parent: input, titleSuffix, task };
  return createDerivedDocument(services, derivation, async (outputUri) => {
    const engineRequest = { ...toPdfSource(input), selections: [{ pageNumbers, outputUri }] };
    const { isEncrypted } = await runToolOperation(services, 'selectPages', engineRequest, task);
    return { pageCount: pageNumbers.length, isEncrypted };
  });
}

/** Makes one PDF of the given pages. */
export function extractPages(
  services: Services,
  request: PageSelectionRequest,
  task?: TaskOptions,
): Promise<LibraryDocument> {
  return saveSelectedPages(services, request, describePages(request.pageNumbers), task);
}

/** A page that `pageNumbers` omits is deleted. */
export function reorderPages(
  services: Services,
  request: PageSelectionRequest,
  task?: TaskOptions,
): Promise<LibraryDocument> {
  return saveSelectedPages(services, request, 'reordered', task);
}

/** Makes one PDF of each range, and saves all of them or none. */
export async function splitDocument(
  services: Services,
  { input, ranges }: { input: ToolInput; ranges: PageRange[] },
  task?: TaskOptions,
): Promise<LibraryDocument[]> {
  assertPageNumbers(listPageNumbers(ranges), input.pageCount);
  return runInTemporaryDirectory(services, async (directoryUri) => {
    const selections = ranges.map((range, index) => ({
      pageNumbers: listPageNumbers([range]),
      outputUri: `${directoryUri}${index}.pdf`,
    }));
    const engineRequest = { ...toPdfSource(input), selections };
    const { isEncrypted } = await runToolOperation(services, 'selectPages', engineRequest, task);
    throwIfCancelled(task?.signal);

    const newDocuments = selections.map(({ pageNumbers, outputUri }) => {
      const derivation = { parent: input, titleSuffix: describePages(pageNumbers) };
      const summary = { pageCount: pageNumbers.length, isEncrypted };
      return describeDerivedDocument(derivation, outputUri, summary);
    });
    return saveDocuments(services, newDocuments);
  });
}
