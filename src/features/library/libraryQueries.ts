import type { UseQueryResult } from '@tanstack/react-query';

import type { DocumentFilter, DocumentListItem } from '@/domain/libraryQuery';
import { useStorageQuery } from '@/runtime/useStorageQuery';
import type { DocumentTotals } from '@/storage/documentSearch';
import type { LabelListItem } from '@/storage/LabelRepository';

import { useLibraryStore } from './libraryStore';

export function useListedDocuments(): UseQueryResult<DocumentListItem[]> {
  const { filter, sortOrder, limit } = useLibraryStore();
  const query = { ...filter, sortOrder, limit };
  return useStorageQuery(['listedDocuments', query], ({ documents }) =>
    documents.searchDocuments(query),
  );
}

export function useDocumentTotals(filter: DocumentFilter = {}): DocumentTotals | undefined {
  const query = useStorageQuery(['documentTotals', filter], ({ documents }) =>
    documents.getTotals(filter),
  );
  return query.data;
}

export function useLabels(): LabelListItem[] | undefined {
  return useStorageQuery(['labels'], ({ labels }) => labels.listLabels()).data;
}
