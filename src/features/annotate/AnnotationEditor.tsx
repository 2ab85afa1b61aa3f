import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useReducer, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { playErrorHaptic, playSuccessHaptic } from '@/components/haptics';
import { IconButton } from '@/components/IconButton';
import { InlineNotice } from '@/components/InlineNotice';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { TextButton } from '@/components/TextButton';
import { useAnnouncement } from '@/components/useAnnouncement';
import { getUserMessage } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import type { LibraryDocument } from '@/domain/library';
import { useServices } from '@/runtime/RuntimeProvider';
import { saveAnnotationDraft, type AnnotationDraft } from '@/services/annotations/annotationDraft';
import { spacing } from '@/theme/metrics';

import { createHistory, reduceHistory } from './annotationHistory';
import { AnnotationToolbar } from './AnnotationToolbar';
import { PageEditor } from './PageEditor';
import { PageNavigator } from './PageNavigator';

interface AnnotationEditorProps {
  draft: AnnotationDraft;
  initialPageNumber: number;
  onSaved: (document: LibraryDocument) => void;
}

export function AnnotationEditor({
  draft,
  initialPageNumber,
  onSaved,
}: AnnotationEditorProps): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const [canvasSize, setCanvasSize] = useState<Size | null>(null);
  const [history, dispatch] = useReducer(
    reduceHistory,
    createHistory(draft.annotations, initialPageNumber),
  );
  const saving = useMutation({
    mutationFn: () => saveAnnotationDraft(services, draft, history.annotations),
    onSuccess: playSuccessHaptic,
    onError: playErrorHaptic,
  });
  const hasChanges = history.undoStack.length > 0;
  const saveWarning = saving.isError
    ? `Your annotations couldn’t be saved. ${getUserMessage(saving.error)}`
    : undefined;
  useAnnouncement(saveWarning);

  // An effect, so that the guard is already disabled when the screen is removed.
  useEffect(() => {
    if (saving.data) onSaved(saving.data);
  }, [saving.data, onSaved]);

  const header = (
    <NavigationBar
      leading={
        <TextButton size="bar" color="text" label="Cancel" onPress={() => navigation.goBack()} />
      }
      center={
        <View style={styles.historyButtons}>
          <IconButton
            icon={Undo2}
            label="Undo"
            disabled={!hasChanges}
            onPress={() => dispatch({ type: 'undo' })}
          />
          <IconButton
            icon={Redo2}
            label="Redo"
            disabled={history.redoStack.length === 0}
            onPress={() => dispatch({ type: 'redo' })}
          />
        </View>
      }
      trailing={
        <Button
          size="bar"
          label="Save"
          disabled={!hasChanges}
          isLoading={saving.isPending}
          onPress={() => saving.mutate()}
        />
      }
    />
  );

  return (
    // A change made during the save would be lost.
    <View style={[styles.fill, saving.isPending && styles.inert]}>
      <Screen isFullWidth background="canvas" header={header} footer={<AnnotationToolbar />}>
        {saveWarning !== undefined && (
          <InlineNotice tone="warning" message={saveWarning} style={styles.warning} />
        )}
        <View
          style={styles.fill}
          onLayout={({ nativeEvent: { layout } }) =>
            setCanvasSize({ width: layout.width, height: layout.height })
          }
        >
          {canvasSize && (
            <PageEditor
              key={history.pageNumber}
              background={draft.background}
              canvasSize={canvasSize}
              history={history}
              dispatch={dispatch}
            />
          )}
        </View>
        {draft.input.pageCount > 1 && (
          <PageNavigator
            pageNumber={history.pageNumber}
            pageCount={draft.input.pageCount}
            onChange={(pageNumber) => dispatch({ type: 'goToPage', pageNumber })}
          />
        )}
      </Screen>
      <DiscardChangesGuard
        isEnabled={hasChanges && !saving.isSuccess}
        message="Your annotations haven’t been saved."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  warning: { marginTop: spacing.md, marginHorizontal: spacing.md },
  historyButtons: { flexDirection: 'row', gap: spacing.sm },
});
