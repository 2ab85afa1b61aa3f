import Folder from 'lucide-react-native/icons/folder';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactNode } from 'react';

import { useServices } from '@/runtime/RuntimeProvider';

import { useFolderOptions } from '../useFolderOptions';
import { FolderFormSheet } from './FolderFormSheet';
import { NameMenuSheet } from './NameMenuSheet';
import { NameRow } from './NameRow';
import { NameSection } from './NameSection';

interface SheetState {
  openSheet: 'menu' | 'form' | null;
  /** Undefined while a new folder is being named. */
  folder?: { id: string; name: string };
}

export function FolderSection(): ReactNode {
  const { folders } = useServices();
  const folderOptions = useFolderOptions();
  const [{ openSheet, folder }, setSheetState] = useState<SheetState>({ openSheet: null });
  const closeSheet = (): void => setSheetState({ openSheet: null, folder });

  async function saveFolder(name: string): Promise<void> {
    await (folder ? folders.renameFolder(folder.id, name) : folders.createFolder(name));
    closeSheet();
  }

  return (
    <>
      <NameSection
        title="Folders"
        createLabel="New folder"
        footnote="Deleting a folder moves its documents to Unfiled."
        isLoading={folderOptions.length === 0}
        onCreate={() => setSheetState({ openSheet: 'form' })}
      >
        {folderOptions.map(({ id, name, documentCount }, index) => (
          <NameRow
            key={id ?? 'unfiled'}
            title={name}
            documentCount={documentCount}
            filter={{ folderId: id }}
            hasSeparator={index > 0}
            icon={id === null ? Inbox : Folder}
            iconColor={id === null ? 'textSecondary' : 'primary'}
            onOpenMenu={
              id === null
                ? undefined
                : () => setSheetState({ openSheet: 'menu', folder: { id, name } })
            }
          />
        ))}
      </NameSection>
      <FolderFormSheet
        isOpen={openSheet === 'form'}
        currentName={folder?.name}
        onSave={saveFolder}
        onClose={closeSheet}
      />
      {folder && (
        <NameMenuSheet
          isOpen={openSheet === 'menu'}
          name={folder.name}
          editLabel="Rename"
          deletionMessage="The documents in this folder are kept, and move to Unfiled."
          onEdit={() => setSheetState({ openSheet: 'form', folder })}
          onDelete={() => folders.deleteFolder(folder.id)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
