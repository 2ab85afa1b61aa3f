import type { Sharing } from '@/adapters/deviceApis';
import { toSafeFileName } from '@/domain/fileName';
import type { LibraryDocument } from '@/domain/library';
import { copyVerifiedFile } from '@/storage/verifiedFiles';

import type { Services } from '../Services';
import { createOutgoingFile } from './outgoingFiles';

const MIME_TYPES = {
  pdf: 'application/pdf',
  png: 'image/png',
  txt: 'text/plain',
  zip: 'application/zip',
};

export interface ShareRequest {
  uri: string;
  title: string;
  extension: keyof typeof MIME_TYPES;
}

/** Shares a copy named after `title`, so the caller may delete `uri` afterwards. */
export async function shareFile(
  services: Services,
  sharing: Sharing,
  { uri, title, extension }: ShareRequest,
): Promise<void> {
  const fileName = `${toSafeFileName(title)}.${extension}`;
  const copyUri = await createOutgoingFile(services, fileName, (outputUri) =>
    copyVerifiedFile(services.fileSystem, uri, outputUri),
  );
  await sharing.shareFile(copyUri, MIME_TYPES[extension]);
}

/** An encrypted document is shared encrypted. */
export function shareDocument(
  services: Services,
  sharing: Sharing,
  document: LibraryDocument,
): Promise<void> {
  const uri = services.files.getDocumentUri(document);
  const title = document.title.replace(/\.pdf$/i, '');
  return shareFile(services, sharing, { uri, title, extension: 'pdf' });
}
