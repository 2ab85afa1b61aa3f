import { useNavigation } from '@react-navigation/native';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Merge from 'lucide-react-native/icons/merge';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { FloatingBar } from '@/components/FloatingBar';
import { ToolbarItem } from '@/components/ToolbarItem';
import type { ToolId } from '@/domain/routes';

import { DeleteDocumentsSheet } from './actions/DeleteDocumentsSheet';
import { MoveDocumentsSheet } from './actions/MoveDocumentsSheet';
import type { DocumentSelection } from './useDocumentSelection';

/** The actions of multi-select, shown in place of the tabs. */
export function SelectionBar({ selection }: { selection: DocumentSelection }): ReactNode {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'move' | 'delete' | null>(null);
  const { documents } = selection;
  const isEmpty = documents.length === 0;
  const sheetProps = {
    documents,
    onClose: () => setOpenSheet(null),
    onComplete: selection.endSelection,
  };

  function openTool(toolId: ToolId): void {
    navigation.navigate('Tool', { toolId, documentIds: documents.map(({ id }) => id) });
  }

  return (
    <>
      {selection.isActive && (
        <FloatingBar>
          <ToolbarItem
            icon={Merge}
            label="Merge"
            disabled={documents.length < 2}
            onPress={() => openTool('merge')}
          />
          <ToolbarItem
            icon={FolderInput}
            label="Move"
            disabled={isEmpty}
            onPress={() => setOpenSheet('move')}
          />
          <ToolbarItem
            icon={FileArchive}
            label="ZIP"
            disabled={isEmpty}
            onPress={() => openTool('zip')}
          />
          <ToolbarItem
            icon={Trash2}
            label="Delete"
            color="danger"
            disabled={isEmpty}
            onPress={() => setOpenSheet('delete')}
          />
        </FloatingBar>
      )}
      <MoveDocumentsSheet isOpen={openSheet === 'move'} {...sheetProps} />
      <DeleteDocumentsSheet isOpen={openSheet === 'delete'} {...sheetProps} />
    </>
  );
}
