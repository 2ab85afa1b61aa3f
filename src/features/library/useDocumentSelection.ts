import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';

import { useBackHandler } from '@/components/useBackHandler';
import type { LibraryDocument } from '@/domain/library';
import type { MainTabParamList } from '@/domain/routes';

export interface DocumentSelection {
  isActive: boolean;
  /** In the order of selection. */
  documents: LibraryDocument[];
  /** Starts multi-select if necessary, and appends the documents that are not yet selected. */
  addDocuments: (documents: LibraryDocument[]) => void;
  removeDocument: (documentId: string) => void;
  removeAllDocuments: () => void;
  endSelection: () => void;
}

/** Multi-select hides the tabs, and ends with the back button or when the Library loses focus. */
export function useDocumentSelection(): DocumentSelection {
  const navigation = useNavigation<BottomTabNavigationProp<MainTabParamList>>();
  const [selectedDocuments, setSelectedDocuments] = useState<LibraryDocument[] | null>(null);
  const isActive = selectedDocuments !== null;

  useBackHandler(isActive, () => setSelectedDocuments(null));
  useEffect(() => navigation.addListener('blur', () => setSelectedDocuments(null)), [navigation]);
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isActive ? 'none' : 'flex' } });
  }, [navigation, isActive]);

  function addDocuments(documents: LibraryDocument[]): void {
    setSelectedDocuments((current) => {
      const selectedIds = new Set(current?.map(({ id }) => id));
      return [...(current ?? []), ...documents.filter(({ id }) => !selectedIds.has(id))];
    });
  }

  return {
    isActive,
    documents: selectedDocuments ?? [],
    addDocuments,
    removeDocument: (documentId) =>
      setSelectedDocuments((current) => current && current.filter(({ id }) => id !== documentId)),
    removeAllDocuments: () => setSelectedDocuments([]),
    endSelection: () => setSelectedDocuments(null),
  };
}
