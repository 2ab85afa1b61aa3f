import { useNavigation } from '@react-navigation/native';
import * as Clipboard from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { InlineNotice } from '@/components/InlineNotice';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/toasts';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useAsyncAction } from '@/components/useAsyncAction';
import { getLineNumber, MAX_DRAFT_BYTES, MAX_EDITABLE_LENGTH } from '@/domain/codeDraft';
import { getUserMessage } from '@/domain/errors';
import { formatSize } from '@/domain/formatSize';
import { useServices } from '@/runtime/RuntimeProvider';
import { createCodeJob } from '@/services/conversion/createJob';
import { spacing } from '@/theme/metrics';

import { CodeInput } from './CodeInput';
import type { SaveState } from './DraftAutosaver';
import { EditorStatusRow } from './EditorStatusRow';
import { LargeDraftSummary } from './LargeDraftSummary';
import { useCodeDraft } from './useCodeDraft';
import { useTextSelection } from './useTextSelection';

export function CodeEditor({ initialText }: { initialText: string }): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const { text, previousText, byteCount, saveState, isChangeRefused, changeText } =
    useCodeDraft(initialText);
  const selectionControl = useTextSelection(initialText.length);
  const isEditable = text.length <= MAX_EDITABLE_LENGTH;
  const warning = getWarning(saveState, isChangeRefused);
  useAnnouncement(warning);

  const paste = useAsyncAction(async () => {
    const clipboardText = await Clipboard.getStringAsync();
    if (clipboardText === '') return showToast('There’s no text to paste.', 'error');
    changeText(clipboardText);
    selectionControl.recordSelection({ start: clipboardText.length, end: clipboardText.length });
  });

  const preview = useAsyncAction(async () => {
    Keyboard.dismiss();
    const job = await createCodeJob(services, text);
    navigation.navigate('Preview', { jobId: job.id });
  });

  const header = (
    <NavigationBar
      title="Code editor"
      onBack={() => navigation.goBack()}
      trailing={
        <Button label="Preview" size="bar" disabled={!/\S/.test(text)} onPress={preview.run} />
      }
    >
      <EditorStatusRow
        saveStatus={saveState.status}
        byteCount={byteCount}
        lineNumber={isEditable ? getLineNumber(text, selectionControl.selection.start) : null}
      />
    </NavigationBar>
  );

  return (
    <Screen isFullWidth background={isEditable ? 'surface' : 'background'} header={header}>
      {warning !== undefined && (
        <InlineNotice tone="warning" message={warning} style={styles.warning} />
      )}
      {isEditable ? (
        <CodeInput
          {...selectionControl}
          text={text}
          onChangeText={changeText}
          onPaste={paste.run}
        />
      ) : (
        <LargeDraftSummary
          text={text}
          onUndo={previousText === '' ? undefined : () => changeText(previousText)}
          onClear={() => changeText('')}
        />
      )}
      <DiscardChangesGuard
        isEnabled={saveState.status === 'failed'}
        message="Your latest edits couldn’t be saved and will be lost."
      />
    </Screen>
  );
}

function getWarning(saveState: SaveState, isChangeRefused: boolean): string | undefined {
  if (isChangeRefused) {
    return `That text wasn’t added: the editor holds up to ${formatSize(MAX_DRAFT_BYTES)}. Import it as a file instead.`;
  }
  return saveState.status === 'failed'
    ? `The draft couldn’t be saved. ${getUserMessage(saveState.error)}`
    : undefined;
}

const styles = StyleSheet.create({
  warning: { marginTop: spacing.md, marginHorizontal: spacing.gutter },
});
