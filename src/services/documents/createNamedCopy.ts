import { toSafeFileName } from '@/domain/fileName';
import type { LibraryDocument } from '@/domain/library';

import type { Services } from '../Services';
import { populateTemporaryDirectory } from '../temporaryFiles';

/**
 * Returns the URI of a copy named after the document's title. Neither the share sheet nor the print
 * dialog reports when it has finished reading, so the copy remains until the next launch.
 */
export function createNamedCopy(
  services: Services,
  document: LibraryDocument,
  writeCopy: (uri: string, outputUri: string) => Promise<void>,
): Promise<string> {
  const baseName = toSafeFileName(document.title.replace(/\.pdf$/i, ''));
  return populateTemporaryDirectory(services, async (directoryUri) => {
    const outputUri = `${directoryUri}${encodeURIComponent(baseName)}.pdf`;
    await writeCopy(services.files.getDocumentUri(document), outputUri);
    return outputUri;
  });
}
