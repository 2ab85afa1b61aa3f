import FolderInput from 'lucide-react-native/icons/folder-input';
import Tag from 'lucide-react-native/icons/tag';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ModalSheet } from '@/components/ModalSheet';
import { TextPromptSheet } from '@/components/TextPromptSheet';
import type { DocumentListItem } from '@/domain/libraryQuery';
import { useServices } from '@/runtime/RuntimeProvider';

import { UNFILED_NAME } from '../useFolderOptions';
import { DeleteDocumentsSheet } from './DeleteDocumentsSheet';
import { DocumentDetails } from './DocumentDetails';
import { DocumentLabelsSheet } from './DocumentLabelsSheet';
import { LabelSummary } from './LabelSummary';
import { MoveDocumentsSheet } from './MoveDocumentsSheet';

type SheetName = 'menu' | 'rename' | 'move' | 'labels' | 'delete';

interface DocumentActionSheetsProps {
  isOpen: boolean;
  document: DocumentListItem;
  onClose: () => void;
  /** Shown between the document's details and the rows. */
  buttons?: ReactNode;
  /** Further ListRows, shown after Labels. */
  rows?: ReactNode;
}

/** A document's menu, and the sheets that its rows lead to. */
export function DocumentActionSheets({
  isOpen,
  document,
  onClose,
  buttons,
  rows,
}: DocumentActionSheetsProps): ReactNode {
  const { documents } = useServices();
  const [currentSheet, setCurrentSheet] = useState<SheetName>('menu');
  const openSheet = isOpen ? currentSheet : null;

  function closeSheets(): void {
    onClose();
    setCurrentSheet('menu');
  }

  async function renameDocument(title: string): Promise<void> {
    await documents.renameDocument(document.id, title);
    closeSheets();
  }

  return (
    <>
      <ModalSheet isOpen={openSheet === 'menu'} aria-label="Document actions" onClose={closeSheets}>
        <DocumentDetails document={document} />
        {buttons}
        <Card>
          <ListRow
            icon={TextCursorInput}
            title="Rename"
            hasChevron
            onPress={() => setCurrentSheet('rename')}
          />
          <ListRow
            icon={FolderInput}
            title="Move to folder"
            value={document.folderName ?? UNFILED_NAME}
            hasChevron
            hasSeparator
            onPress={() => setCurrentSheet('move')}
          />
          <ListRow
            icon={Tag}
            title="Labels"
            trailing={<LabelSummary labels={document.labels} />}
            hasChevron
            hasSeparator
            onPress={() => setCurrentSheet('labels')}
          />
          {rows}
        </Card>
        <Card>
          <ListRow
            icon={Trash2}
            title="Delete"
            isDestructive
            onPress={() => setCurrentSheet('delete')}
          />
        </Card>
      </ModalSheet>
      <TextPromptSheet
        isOpen={openSheet === 'rename'}
        title="Rename"
        label="Document name"
        initialValue={document.title}
        onSubmit={renameDocument}
        onClose={closeSheets}
      />
      <MoveDocumentsSheet
        isOpen={openSheet === 'move'}
        documents={[document]}
        onClose={closeSheets}
      />
      <DocumentLabelsSheet
        isOpen={openSheet === 'labels'}
        documentId={document.id}
        onClose={closeSheets}
      />
      <DeleteDocumentsSheet
        isOpen={openSheet === 'delete'}
        documents={[document]}
        onClose={closeSheets}
      />
    </>
  );
}
