import type { CompressionLevel } from '@/domain/compression';
import type { LibraryDocument } from '@/domain/library';
import { throwIfCancelled, type TaskOptions } from '@/domain/task';

import { saveDocument } from '../documents/saveDocument';
import type { Services } from '../Services';
import { runInTemporaryDirectory } from '../temporaryFiles';
import { describeDerivedDocument } from './derivedDocument';
import { runToolOperation } from './runToolOperation';
import { toPdfSource, type ToolInput } from './toolInput';

export interface CompressionResult {
  originalSizeBytes: number;
  /** Null if the result was not smaller, in which case nothing was saved. */
  document: LibraryDocument | null;
}

export function compressDocument(
  services: Services,
  { input, level }: { input: ToolInput; level: CompressionLevel },
  task?: TaskOptions,
): Promise<CompressionResult> {
  return runInTemporaryDirectory(services, async (directoryUri) => {
    const outputUri = `${directoryUri}output.pdf`;
    const engineRequest = { ...toPdfSource(input), level, outputUri };
    const summary = await runToolOperation(services, 'compressPdf', engineRequest, task);
    throwIfCancelled(task?.signal);
    if (!summary) return { originalSizeBytes: input.sizeBytes, document: null };

    const derivation = { parent: input, titleSuffix: 'compressed' };
    const newDocument = describeDerivedDocument(derivation, outputUri, summary);
    return {
      originalSizeBytes: input.sizeBytes,
      document: await saveDocument(services, newDocument),
    };
  });
}
