import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ModalSheet } from '@/components/ModalSheet';
import { showToast } from '@/components/toasts';
import { useAsyncAction } from '@/components/useAsyncAction';
import type { LibraryDocument } from '@/domain/library';
import { useServices } from '@/runtime/RuntimeProvider';

import { FolderChoiceRows } from '../FolderChoiceRows';
import { FolderFormSheet } from '../organize/FolderFormSheet';
import { useFolderOptions, type FolderOption } from '../useFolderOptions';

interface MoveDocumentsSheetProps {
  isOpen: boolean;
  documents: LibraryDocument[];
  /** Also called after the documents are moved. */
  onClose: () => void;
  onComplete?: () => void;
}

/** Returns undefined if the documents are in different folders. */
function getCommonFolderId(documents: LibraryDocument[]): string | null | undefined {
  const firstFolderId = documents[0]?.folderId;
  return documents.every(({ folderId }) => folderId === firstFolderId) ? firstFolderId : undefined;
}

export function MoveDocumentsSheet({
  isOpen,
  documents,
  onClose,
  onComplete,
}: MoveDocumentsSheetProps): ReactNode {
  const services = useServices();
  const folderOptions = useFolderOptions();
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);
  const move = useAsyncAction(async (folder: Pick<FolderOption, 'id' | 'name'>) => {
    const documentIds = documents.map(({ id }) => id);
    await services.documents.moveDocuments(documentIds, folder.id);
    showToast(`Moved to ${folder.name}`);
    setIsCreatingFolder(false);
    onClose();
    onComplete?.();
  });

  return (
    <>
      <ModalSheet
        isOpen={isOpen && !isCreatingFolder}
        title="Move to folder"
        onClose={onClose}
        footer={
          <Button
            label="New folder"
            icon={Plus}
            variant="tinted"
            onPress={() => setIsCreatingFolder(true)}
          />
        }
      >
        <Card role="radiogroup">
          <FolderChoiceRows
            options={folderOptions}
            selectedId={getCommonFolderId(documents)}
            onSelect={move.run}
          />
        </Card>
      </ModalSheet>
      <FolderFormSheet
        isOpen={isOpen && isCreatingFolder}
        onSave={async (name) => move.run(await services.folders.createFolder(name))}
        onClose={() => setIsCreatingFolder(false)}
      />
    </>
  );
}
