import { skipToken, useQuery } from '@tanstack/react-query';

import type { LibraryDocument } from '@/domain/library';
import { useServices } from '@/runtime/RuntimeProvider';
import { ensureThumbnail } from '@/services/documents/ensureThumbnail';

/** Returns null until the image exists, and for an encrypted or unreadable document. */
export function useThumbnailUri(document: LibraryDocument | null): string | null {
  const services = useServices();
  const { data: thumbnailUri } = useQuery({
    queryKey: ['thumbnail', document?.id],
    queryFn: document ? ({ signal }) => ensureThumbnail(services, document, signal) : skipToken,
  });
  return thumbnailUri ?? null;
}
