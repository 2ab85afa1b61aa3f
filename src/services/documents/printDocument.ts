import { toSafeFileName } from '@/domain/fileName';
import type { LibraryDocument } from '@/domain/library';

import type { Services } from '../Services';
import { createOutgoingFile } from './outgoingFiles';

/**
 * Opens the print dialog with a decrypted copy. Android crashes on any encrypted PDF, including one
 * that has only an owner password and so is not marked as `encrypted`.
 */
export async function printDocument(
  services: Services,
  document: LibraryDocument,
  password?: string,
): Promise<void> {
  const uri = services.files.getDocumentUri(document);
  const fileName = `${toSafeFileName(document.title)}.pdf`;
  const copyUri = await createOutgoingFile(services, fileName, (outputUri) =>
    services.engine.runOperation('decryptPdf', { uri, password, outputUri }),
  );
  await services.printer.openPrintDialog(copyUri);
}
