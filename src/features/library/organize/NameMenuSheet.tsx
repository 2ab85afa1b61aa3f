import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { Card } from '@/components/Card';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { ListRow } from '@/components/ListRow';
import { ModalSheet } from '@/components/ModalSheet';
import { useAsyncAction } from '@/components/useAsyncAction';

import { clearFilter } from '../libraryStore';

interface NameMenuSheetProps {
  isOpen: boolean;
  name: string;
  editLabel: string;
  deletionMessage: string;
  onEdit: () => void;
  onDelete: () => Promise<void>;
  onClose: () => void;
}

/** The menu of a folder or a label, with the confirmation for deleting it. */
export function NameMenuSheet({
  isOpen,
  name,
  editLabel,
  deletionMessage,
  onEdit,
  onDelete,
  onClose,
}: NameMenuSheetProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheets(): void {
    onClose();
    setIsConfirming(false);
  }

  const deletion = useAsyncAction(async () => {
    await onDelete();
    // The Library's filter may refer to the deleted row.
    clearFilter();
    closeSheets();
  });

  return (
    <>
      <ModalSheet isOpen={isOpen && !isConfirming} title={name} onClose={closeSheets}>
        <Card>
          <ListRow icon={TextCursorInput} title={editLabel} hasChevron onPress={onEdit} />
          <ListRow
            icon={Trash2}
            title="Delete"
            isDestructive
            hasSeparator
            onPress={() => setIsConfirming(true)}
          />
        </Card>
      </ModalSheet>
      <ConfirmationSheet
        isOpen={isOpen && isConfirming}
        title={`Delete “${name}”?`}
        message={deletionMessage}
        confirmLabel="Delete"
        isConfirming={deletion.isRunning}
        onConfirm={deletion.run}
        onClose={closeSheets}
      />
    </>
  );
}
