import type { DocumentListItem, DocumentQuery } from '@/domain/libraryQuery';

import type { Services } from '../Services';

/** The number of rows that a list reads at first, and adds when it nears its end. */
export const LIBRARY_PAGE_SIZE = 100;

export interface SearchResult {
  documents: DocumentListItem[];
  /** Includes the matches beyond the query's `limit`. */
  matchCount: number;
}

export async function searchLibrary(
  services: Pick<Services, 'documents'>,
  { limit = LIBRARY_PAGE_SIZE, ...query }: DocumentQuery,
): Promise<SearchResult> {
  const documents = await services.documents.searchDocuments({ ...query, limit });
  if (documents.length < limit) return { documents, matchCount: documents.length };
  const { documentCount } = await services.documents.getTotals(query);
  return { documents, matchCount: documentCount };
}
