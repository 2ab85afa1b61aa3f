import type { ReactNode } from 'react';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { showToast } from '@/components/toasts';
import { useAsyncAction } from '@/components/useAsyncAction';
import { useServices } from '@/runtime/RuntimeProvider';
import { clearHistory } from '@/services/documents/clearHistory';

interface ClearHistorySheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ClearHistorySheet({ isOpen, onClose }: ClearHistorySheetProps): ReactNode {
  const services = useServices();
  const deletion = useAsyncAction(async (deletesDocuments: boolean) => {
    await clearHistory(services, { deletesDocuments });
    onClose();
    showToast(deletesDocuments ? 'History and documents deleted' : 'History cleared');
  });

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title="Clear history?"
      message="This removes the list of past conversions and the files kept to retry them. Your documents stay in the Library."
      checkboxLabel="Also delete all documents"
      checkedMessage="This removes the list of past conversions and every document in the Library, with its annotations. This cannot be undone."
      confirmLabel="Clear"
      isConfirming={deletion.isRunning}
      onConfirm={deletion.run}
      onClose={onClose}
    />
  );
}
