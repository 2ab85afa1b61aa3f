type DocumentSourceType = 'url' | 'file' | 'code' | 'tool' | 'import';

export interface LibraryDocument {
  id: string;
  title: string;
  /** Relative to the document directory, because the iOS container path can change. */
  filePath: string;
  sourceType: DocumentSourceType;
  sourceRef: string | null;
  pageCount: number;
  sizeBytes: number;
  /** Whether the document needs a password to open. */
  encrypted: boolean;
  folderId: string | null;
  createdAt: string;
  updatedAt: string;
  parentId: string | null;
}

export interface Folder {
  id: string;
  name: string;
  createdAt: string;
}

export interface Label {
  id: string;
  name: string;
  color: string;
}
