import { useStorageQuery } from '@/runtime/useStorageQuery';

export const UNFILED_NAME = 'Unfiled';

export interface FolderOption {
  /** Null for Unfiled. */
  id: string | null;
  name: string;
  documentCount: number;
}

/** Returns the folders by name, followed by Unfiled; empty while loading. */
export function useFolderOptions(): FolderOption[] {
  const { data: options } = useStorageQuery(['folderOptions'], async ({ documents, folders }) => {
    const { documentCount } = await documents.getTotals({ folderId: null });
    return [...(await folders.listFolders()), { id: null, name: UNFILED_NAME, documentCount }];
  });
  return options ?? [];
}
