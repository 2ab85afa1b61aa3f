import type { LibraryDocument } from '@/domain/library';
import type { PageEdit } from '@/domain/pageEdit';
import { assertPageNumbers } from '@/domain/pageRanges';
import type { TaskOptions } from '@/domain/task';

import type { Services } from '../Services';
import { createDerivedDocument } from './derivedDocument';
import { runToolOperation } from './runToolOperation';
import { toPdfSource, type ToolInput } from './toolInput';

function describeEdits(edits: PageEdit[]): string {
  if (!edits.some((edit) => edit.cropBox)) return 'rotated';
  return edits.some((edit) => edit.rotation % 360 !== 0) ? 'rotated and cropped' : 'cropped';
}

export async function rotateAndCropPages(
  services: Services,
  { input, edits }: { input: ToolInput; edits: PageEdit[] },
  task?: TaskOptions,
): Promise<LibraryDocument> {
  const pageNumbers = edits.map((edit) => edit.pageNumber);
  assertPageNumbers(pageNumbers, input.pageCount);
  const derivation = { parent: input, titleSuffix: describeEdits(edits), task };
  return createDerivedDocument(services, derivation, (outputUri) =>
    runToolOperation(services, 'editPages', { ...toPdfSource(input), edits, outputUri }, task),
  );
}
