import type { PdfSummary } from '@/bridge/engine/pdfOperations';
import type { LibraryDocument } from '@/domain/library';
import { throwIfCancelled, type TaskOptions } from '@/domain/task';

import { saveDocument, type SaveDocumentRequest } from '../documents/saveDocument';
import type { Services } from '../Services';
import { runInTemporaryDirectory } from '../temporaryFiles';
import type { ToolInput } from './toolInput';

interface Derivation {
  parent: ToolInput;
  /** Shown in brackets after the parent's title. */
  titleSuffix: string;
}

export function describeDerivedDocument(
  { parent, titleSuffix }: Derivation,
  temporaryUri: string,
  { pageCount, isEncrypted }: PdfSummary,
): SaveDocumentRequest {
  return {
    temporaryUri,
    title: `${parent.title} (${titleSuffix})`,
    sourceType: 'tool',
    sourceRef: parent.title,
    pageCount,
    encrypted: isEncrypted,
    parentId: parent.document?.id,
  };
}

/** Saves the PDF that `writePdf` writes as a new document. A failure leaves nothing behind. */
export function createDerivedDocument(
  services: Services,
  { task, ...derivation }: Derivation & { task: TaskOptions | undefined },
  writePdf: (outputUri: string) => Promise<PdfSummary>,
): Promise<LibraryDocument> {
  return runInTemporaryDirectory(services, async (directoryUri) => {
    const outputUri = `${directoryUri}output.pdf`;
    const summary = await writePdf(outputUri);
    throwIfCancelled(task?.signal);
    return saveDocument(services, describeDerivedDocument(derivation, outputUri, summary));
  });
}
