import type { ReactNode } from 'react';

import { TextPromptSheet } from '@/components/TextPromptSheet';

interface FolderFormSheetProps {
  isOpen: boolean;
  /** The name of the folder to rename; undefined for a new folder. */
  currentName?: string;
  /** An error that it throws is shown below the field. The caller closes the sheet. */
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

export function FolderFormSheet({
  currentName,
  onSave,
  ...sheetProps
}: FolderFormSheetProps): ReactNode {
  const isNew = currentName === undefined;
  return (
    <TextPromptSheet
      {...sheetProps}
      title={isNew ? 'New folder' : 'Rename folder'}
      label="Folder name"
      placeholder="Folder name"
      initialValue={currentName}
      submitLabel={isNew ? 'Create' : 'Save'}
      onSubmit={onSave}
    />
  );
}
