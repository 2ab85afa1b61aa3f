import { create } from 'zustand';

import {
  DEFAULT_SORT_ORDER,
  LIBRARY_PAGE_SIZE,
  type DocumentFilter,
  type SortOrder,
} from '@/domain/libraryQuery';

interface LibraryState {
  filter: DocumentFilter;
  sortOrder: SortOrder;
  limit: number;
}

export const useLibraryStore = create<LibraryState>(() => ({
  filter: {},
  sortOrder: DEFAULT_SORT_ORDER,
  limit: LIBRARY_PAGE_SIZE,
}));

export function setFilter(filter: DocumentFilter): void {
  useLibraryStore.setState({ filter, limit: LIBRARY_PAGE_SIZE });
}

export function updateFilter(changes: DocumentFilter): void {
  setFilter({ ...useLibraryStore.getState().filter, ...changes });
}

export function clearFilter(): void {
  setFilter({});
}

export function setSortOrder(sortOrder: SortOrder): void {
  useLibraryStore.setState({ sortOrder, limit: LIBRARY_PAGE_SIZE });
}

/** Does nothing while a page is loading or after the last one, when fewer rows than `limit` exist. */
export function loadNextPage(loadedRowCount: number): void {
  const { limit } = useLibraryStore.getState();
  if (loadedRowCount === limit) useLibraryStore.setState({ limit: limit + LIBRARY_PAGE_SIZE });
}

export function isFilterActive({ text = '', folderId, labelIds = [] }: DocumentFilter): boolean {
  return text.trim() !== '' || folderId !== undefined || labelIds.length > 0;
}
