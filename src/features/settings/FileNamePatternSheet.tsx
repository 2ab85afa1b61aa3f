import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { InlineNotice } from '@/components/InlineNotice';
import { ModalSheet } from '@/components/ModalSheet';
import { TextField } from '@/components/TextField';
import { ToggleChip } from '@/components/ToggleChip';
import { useAsyncAction } from '@/components/useAsyncAction';
import { formatFileName, toSafeFileName } from '@/domain/fileName';
import { useServices } from '@/runtime/RuntimeProvider';
import { useSettings } from '@/runtime/useSettings';

import {
  appendPlaceholder,
  MAX_PATTERN_LENGTH,
  PLACEHOLDERS,
  validatePattern,
} from './fileNamePattern';

const EXAMPLE_PAGE = { title: 'Lentil soup', site: 'example.com' };

interface FileNamePatternSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function FileNamePatternSheet({ isOpen, onClose }: FileNamePatternSheetProps): ReactNode {
  return (
    <ModalSheet
      isOpen={isOpen}
      onClose={onClose}
      title="File name pattern"
      subtitle="How new conversions are named."
    >
      <FileNamePatternForm onSaved={onClose} />
    </ModalSheet>
  );
}

function FileNamePatternForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const { settings } = useServices();
  const { fileNamePattern } = useSettings();
  const [pattern, setPattern] = useState(fileNamePattern);
  const [date] = useState(() => new Date());
  const errorMessage = validatePattern(pattern);
  const exampleName = toSafeFileName(formatFileName(pattern, { ...EXAMPLE_PAGE, date }));

  const save = useAsyncAction(async () => {
    await settings.updateSettings({ fileNamePattern: pattern.trim() });
    onSaved();
  });

  return (
    <>
      <TextField
        label="Pattern"
        placeholder="{title}"
        isClearable
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={MAX_PATTERN_LENGTH}
        value={pattern}
        error={errorMessage}
        onChangeText={setPattern}
      />
      <View style={styles.placeholders}>
        {PLACEHOLDERS.map((placeholder) => (
          <ToggleChip
            key={placeholder}
            role="button"
            shape="block"
            label={placeholder}
            aria-label={`Add ${placeholder}`}
            onPress={() => setPattern(appendPlaceholder(pattern, placeholder))}
            style={styles.placeholder}
          />
        ))}
      </View>
      <InlineNotice icon={FileText} message={`Example: ${exampleName}.pdf`} />
      <Button
        label="Save"
        disabled={pattern.trim() === '' || errorMessage !== null}
        onPress={save.run}
      />
    </>
  );
}

const styles = StyleSheet.create({
  placeholders: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  placeholder: { flexGrow: 1 },
});
