import type { Label, LibraryDocument } from './library';

type SortField = 'date' | 'name' | 'size';

export interface SortOrder {
  field: SortField;
  direction: 'ascending' | 'descending';
}

export const DEFAULT_SORT_ORDER: SortOrder = { field: 'date', direction: 'descending' };

/** The number of rows that the Library reads at first, and adds when the list nears its end. */
export const LIBRARY_PAGE_SIZE = 100;

export interface DocumentFilter {
  documentId?: string;
  /** Each word must occur in the title, the source, the folder name or a label name. */
  text?: string;
  /** Null selects documents without a folder; undefined selects every folder. */
  folderId?: string | null;
  /** A document must have all of these labels. */
  labelIds?: string[];
}

export interface DocumentQuery extends DocumentFilter {
  sortOrder?: SortOrder;
  limit?: number;
}

/** A document with what its list row shows. */
export interface DocumentListItem extends LibraryDocument {
  folderName: string | null;
  labels: Label[];
}
