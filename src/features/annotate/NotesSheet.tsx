import { useQuery } from '@tanstack/react-query';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { InlineNotice } from '@/components/InlineNotice';
import { ModalSheet } from '@/components/ModalSheet';
import { SkeletonRows } from '@/components/SkeletonRows';
import { SpringPressable } from '@/components/SpringPressable';
import { StatusMessage } from '@/components/StatusMessage';
import { getUserMessage } from '@/domain/errors';
import type { LibraryDocument } from '@/domain/library';
import { useServices } from '@/runtime/RuntimeProvider';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

interface NoteListProps {
  document: LibraryDocument;
  password: string | undefined;
  onSelectPage: (pageNumber: number) => void;
}

interface NotesSheetProps extends NoteListProps {
  isOpen: boolean;
  onClose: () => void;
}

function NoteList({ document, password, onSelectPage }: NoteListProps): ReactNode {
  const styles = useStyles();
  const { engine, files } = useServices();
  const notes = useQuery({
    queryKey: ['notes', document.id],
    queryFn: () =>
      engine.runOperation('listNotes', { uri: files.getDocumentUri(document), password }),
  });

  if (notes.isPending) return <SkeletonRows rowCount={2} />;
  if (notes.isError) return <InlineNotice tone="warning" message={getUserMessage(notes.error)} />;
  if (notes.data.length === 0) {
    return (
      <StatusMessage
        size="compact"
        icon={StickyNote}
        title="No notes yet"
        message="Choose Annotate, then Note, and tap the page."
      />
    );
  }
  return (
    <View style={styles.list}>
      {notes.data.map(({ pageNumber, text }, index) => (
        <SpringPressable
          key={index}
          role="button"
          style={styles.note}
          onPress={() => onSelectPage(pageNumber)}
        >
          <AppText variant="label" color="noteText">
            Page {pageNumber}
          </AppText>
          <AppText color="noteText">{text}</AppText>
        </SpringPressable>
      ))}
    </View>
  );
}

/** Lists the notes in a PDF, whichever app wrote them. Selecting one goes to its page. */
export function NotesSheet({ isOpen, onClose, ...listProps }: NotesSheetProps): ReactNode {
  return (
    <ModalSheet isOpen={isOpen} onClose={onClose} title="Notes">
      <NoteList {...listProps} />
    </ModalSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  note: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.button,
    backgroundColor: colors.noteBubble,
  },
}));
