import type { LibraryDocument } from '@/domain/library';
import { copyVerifiedFile } from '@/storage/verifiedFiles';

import type { Services } from '../Services';
import { createNamedCopy } from './createNamedCopy';

/** A PDF from elsewhere can have only an owner password, and is then not marked as `encrypted`. */
function mayHaveEncryption({ encrypted, sourceType }: LibraryDocument): boolean {
  return encrypted || sourceType === 'import' || sourceType === 'tool';
}

/** Opens the print dialog with an unencrypted copy, because Android crashes on any other. */
export async function printDocument(
  services: Services,
  document: LibraryDocument,
  password?: string,
): Promise<void> {
  const copyUri = await createNamedCopy(services, document, (uri, outputUri) =>
    mayHaveEncryption(document)
      ? services.engine.runOperation('decryptPdf', { uri, password, outputUri })
      : copyVerifiedFile(services.fileSystem, uri, outputUri),
  );
  await services.printer.openPrintDialog(copyUri);
}
