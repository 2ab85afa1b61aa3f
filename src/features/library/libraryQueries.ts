import type { UseQueryResult } from '@tanstack/react-query';

import { useStorageQuery } from '@/runtime/useStorageQuery';
import { searchLibrary, type SearchResult } from '@/services/documents/searchLibrary';
import type { DocumentTotals } from '@/storage/documentSearch';
import type { LabelListItem } from '@/storage/LabelRepository';

import { useLibraryStore } from './libraryStore';

export function useSearchResult(): UseQueryResult<SearchResult> {
  const { filter, sortOrder, limit } = useLibraryStore();
  return useStorageQuery(['librarySearch', filter, sortOrder, limit], (services) =>
    searchLibrary(services, { ...filter, sortOrder, limit }),
  );
}

export function useLibraryTotals(): DocumentTotals | undefined {
  return useStorageQuery(['libraryTotals'], ({ documents }) => documents.getTotals()).data;
}

export function useLabels(): LabelListItem[] | undefined {
  return useStorageQuery(['labels'], ({ labels }) => labels.listLabels()).data;
}
