import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import type { LibraryDocument } from '@/domain/library';

import { ViewerHeader } from './ViewerHeader';
import { DeleteDocumentsSheet } from '../library/actions/DeleteDocumentsSheet';

const FAILURE_TEXTS = {
  missing: {
    title: 'Couldn’t find this PDF',
    message: 'The file is no longer on this device. Convert or import it again to get it back.',
  },
  unreadable: {
    title: 'Couldn’t open this PDF',
    message: 'The file may be damaged. Try again, or convert or import it once more.',
  },
};

interface UnavailableDocumentProps {
  document: LibraryDocument;
  reason: keyof typeof FAILURE_TEXTS;
  onRetry: () => void;
}

export function UnavailableDocument({
  document,
  reason,
  onRetry,
}: UnavailableDocumentProps): ReactNode {
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  return (
    <Screen isFullWidth header={<ViewerHeader document={document} />}>
      <ErrorState
        icon={FileX}
        {...FAILURE_TEXTS[reason]}
        actions={
          <>
            <Button
              label="Delete from Library"
              icon={Trash2}
              variant="outlined"
              onPress={() => setIsDeleteSheetOpen(true)}
            />
            <Button label="Retry" icon={RotateCw} onPress={onRetry} />
          </>
        }
      />
      <DeleteDocumentsSheet
        isOpen={isDeleteSheetOpen}
        documents={[document]}
        onClose={() => setIsDeleteSheetOpen(false)}
      />
    </Screen>
  );
}
