import type { UseQueryResult } from '@tanstack/react-query';

import type { DocumentListItem } from '@/domain/libraryQuery';
import { useStorageQuery } from '@/runtime/useStorageQuery';
import type { DocumentTotals } from '@/storage/documentSearch';
import type { LabelListItem } from '@/storage/LabelRepository';

import { useLibraryStore } from './libraryStore';

interface SearchResult {
  documents: DocumentListItem[];
  /** Includes the matches beyond the loaded `documents`. */
  matchCount: number;
}

export function useSearchResult(): UseQueryResult<SearchResult> {
  const { filter, sortOrder, limit } = useLibraryStore();
  return useStorageQuery(['librarySearch', filter, sortOrder, limit], async ({ documents }) => {
    const items = await documents.searchDocuments({ ...filter, sortOrder, limit });
    if (items.length < limit) return { documents: items, matchCount: items.length };
    const { documentCount } = await documents.getTotals(filter);
    return { documents: items, matchCount: documentCount };
  });
}

export function useLibraryTotals(): DocumentTotals | undefined {
  return useStorageQuery(['libraryTotals'], ({ documents }) => documents.getTotals()).data;
}

export function useLabels(): LabelListItem[] | undefined {
  return useStorageQuery(['labels'], ({ labels }) => labels.listLabels()).data;
}
