import type { ReactNode } from 'react';

import { PageImage } from '@/components/PageImage';
import type { LibraryDocument } from '@/domain/library';

import { useThumbnailUri } from './useThumbnailUri';

interface DocumentThumbnailProps {
  document: LibraryDocument;
  width: number;
}

export function DocumentThumbnail({ document, width }: DocumentThumbnailProps): ReactNode {
  return <PageImage uri={useThumbnailUri(document)} width={width} isLocked={document.encrypted} />;
}
