import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactNode } from 'react';

import { playLongPressHaptic, playSelectionHaptic } from '@/components/haptics';
import { IconButton } from '@/components/IconButton';
import type { DocumentListItem } from '@/domain/libraryQuery';

import { LibraryDocumentRow } from './LibraryDocumentRow';
import type { DocumentSelection } from './useDocumentSelection';

interface SelectableDocumentRowProps {
  document: DocumentListItem;
  selection: DocumentSelection;
  hasSeparator: boolean;
  onOpenMenu: (document: DocumentListItem) => void;
}

/** Memoized, because the list renders at every keystroke in the search field. */
export const SelectableDocumentRow = memo(function SelectableDocumentRow({
  selection,
  onOpenMenu,
  ...rowProps
}: SelectableDocumentRowProps): ReactNode {
  const navigation = useNavigation();
  const { document } = rowProps;
  const selectionIndex = selection.documents.findIndex(({ id }) => id === document.id);
  const isSelected = selectionIndex >= 0;

  function startSelection(): void {
    playLongPressHaptic();
    selection.addDocuments([document]);
  }

  function toggleSelection(): void {
    playSelectionHaptic();
    if (isSelected) selection.removeDocument(document.id);
    else selection.addDocuments([document]);
  }

  if (selection.isActive) {
    return (
      <LibraryDocumentRow
        {...rowProps}
        isSelected={isSelected}
        selectionOrder={selectionIndex + 1}
        onPress={toggleSelection}
        // Without a handler, releasing the long press that started the selection counts as a press.
        onLongPress={toggleSelection}
      />
    );
  }
  return (
    <LibraryDocumentRow
      {...rowProps}
      onPress={() => navigation.navigate('Viewer', { documentId: document.id })}
      onLongPress={startSelection}
      control={
        <IconButton
          icon={EllipsisVertical}
          iconSize={20}
          color="textSecondary"
          label={`Actions for ${document.title}`}
          onPress={() => onOpenMenu(document)}
        />
      }
    />
  );
});
