import { AppError } from '@/domain/errors';
import type { LibraryDocument } from '@/domain/library';
import type { TaskOptions } from '@/domain/task';

import type { Services } from '../Services';
import { createDerivedDocument } from './derivedDocument';
import { runToolOperation } from './runToolOperation';
import { toPdfSource, type ToolInput } from './toolInput';

/** The first input is the parent of the result. */
export async function mergeDocuments(
  services: Services,
  { inputs }: { inputs: ToolInput[] },
  task?: TaskOptions,
): Promise<LibraryDocument> {
  const [parent] = inputs;
  if (!parent || inputs.length < 2) {
    throw new AppError('tooFewDocuments', `inputs has length ${inputs.length}`);
  }
  const sources = inputs.map(toPdfSource);
  return createDerivedDocument(services, { parent, titleSuffix: 'merged', task }, (outputUri) =>
    runToolOperation(services, 'mergePdfs', { sources, outputUri }, task),
  );
}
