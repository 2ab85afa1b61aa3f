import type { ComponentProps, ReactNode } from 'react';

import { DocumentRow } from '@/components/DocumentRow';
import { formatDate } from '@/domain/formatDate';
import { formatDocumentSummary } from '@/domain/formatDocument';
import type { LibraryDocument } from '@/domain/library';
import type { DocumentListItem } from '@/domain/libraryQuery';

import { useThumbnailUri } from './useThumbnailUri';

interface LibraryDocumentRowProps extends Partial<ComponentProps<typeof DocumentRow>> {
  /** A DocumentListItem also shows its folder and labels. */
  document: LibraryDocument & Partial<DocumentListItem>;
}

export function LibraryDocumentRow({ document, ...rowProps }: LibraryDocumentRowProps): ReactNode {
  const thumbnailUri = useThumbnailUri(document);
  return (
    <DocumentRow
      title={document.title}
      caption={`${formatDocumentSummary(document)} · ${formatDate(document.createdAt)}`}
      thumbnailUri={thumbnailUri}
      isLocked={document.encrypted}
      folderName={document.folderName}
      labels={document.labels}
      {...rowProps}
    />
  );
}
