import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { showToast } from '@/components/toasts';
import { useAsyncAction } from '@/components/useAsyncAction';
import { formatCount } from '@/domain/formatCount';
import type { LibraryDocument } from '@/domain/library';
import { useServices } from '@/runtime/RuntimeProvider';
import { deleteDocuments } from '@/services/documents/deleteDocuments';

import { DocumentThumbnail } from '../DocumentThumbnail';

interface DeleteDocumentsSheetProps {
  isOpen: boolean;
  documents: LibraryDocument[];
  /** Also called after the documents are deleted. */
  onClose: () => void;
  onComplete?: () => void;
}

export function DeleteDocumentsSheet({
  isOpen,
  documents,
  onClose,
  onComplete,
}: DeleteDocumentsSheetProps): ReactNode {
  const services = useServices();
  const onlyDocument = documents.length === 1 ? documents[0] : undefined;
  const countText = formatCount(documents.length, 'document');
  const deletion = useAsyncAction(async () => {
    const documentIds = documents.map(({ id }) => id);
    await deleteDocuments(services, documentIds);
    showToast(onlyDocument ? 'Document deleted' : `${countText} deleted`);
    onClose();
    onComplete?.();
  });

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      illustration={<ThumbnailStack documents={documents} />}
      title={onlyDocument ? `Delete “${onlyDocument.title}”?` : `Delete ${countText}?`}
      message={`${onlyDocument ? 'Its file' : 'Their files'} and annotations will be removed from this device. This cannot be undone.`}
      confirmLabel="Delete"
      isConfirming={deletion.isRunning}
      onConfirm={deletion.run}
      onClose={onClose}
    />
  );
}

function ThumbnailStack({ documents }: { documents: LibraryDocument[] }): ReactNode {
  const positionStyles = [styles.front, styles.left, styles.right];
  return (
    <View>
      {documents.slice(0, positionStyles.length).map((document, index) => (
        <View key={document.id} style={positionStyles[index]}>
          <DocumentThumbnail document={document} width={56} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  front: { zIndex: 1 },
  left: { position: 'absolute', top: 4, left: -48, transform: [{ rotate: '-9deg' }] },
  right: { position: 'absolute', top: 4, left: 48, transform: [{ rotate: '9deg' }] },
});
