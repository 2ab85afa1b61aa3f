import type { Sharing } from '@/adapters/deviceApis';
import type { LibraryDocument } from '@/domain/library';
import { copyVerifiedFile } from '@/storage/verifiedFiles';

import type { Services } from '../Services';
import { createNamedCopy } from './createNamedCopy';

/** Opens the share sheet. An encrypted document is shared encrypted. */
export async function shareDocument(
  services: Services,
  sharing: Sharing,
  document: LibraryDocument,
): Promise<void> {
  const copyUri = await createNamedCopy(services, document, (uri, outputUri) =>
    copyVerifiedFile(services.fileSystem, uri, outputUri),
  );
  await sharing.shareFile(copyUri, 'application/pdf');
}
