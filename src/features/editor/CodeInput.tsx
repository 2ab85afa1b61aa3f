import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppTextInput } from '@/components/AppTextInput';
import { Button } from '@/components/Button';
import { replaceSelection } from '@/domain/codeDraft';
import { spacing } from '@/theme/metrics';

import { SymbolRow } from './SymbolRow';
import type { TextSelectionControl } from './useTextSelection';

interface CodeInputProps extends TextSelectionControl {
  text: string;
  onChangeText: (text: string) => void;
  onPaste: () => void;
}

export function CodeInput({
  text,
  onChangeText,
  onPaste,
  selection,
  requestedSelection,
  recordSelection,
  moveCursor,
}: CodeInputProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const bottomInset = useSafeAreaInsets().bottom;
  // The animated height is negative while the keyboard is open, and includes the bottom inset.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const keyboardStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(0, -keyboardOffset.get() - bottomInset),
  }));

  function insertText(insertedText: string): void {
    inputRef.current?.focus();
    onChangeText(replaceSelection(text, selection, insertedText));
    moveCursor(Math.min(selection.start, text.length) + insertedText.length);
  }

  return (
    <Animated.View style={[styles.fill, keyboardStyle]}>
      <View style={styles.fill}>
        <AppTextInput
          ref={inputRef}
          aria-label="HTML code"
          variant="code"
          multiline
          placeholder={'<h1>Hello</h1>\n<p>Write or paste HTML here.</p>'}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          smartInsertDelete={false}
          disableFullscreenUI
          // iOS has no prop for smart quotes and dashes; its ASCII keyboard types neither.
          keyboardType={Platform.OS === 'ios' ? 'ascii-capable' : 'default'}
          value={text}
          selection={requestedSelection}
          onChangeText={onChangeText}
          onSelectionChange={(event) => recordSelection(event.nativeEvent.selection)}
          style={styles.input}
        />
        {text === '' && (
          <Button
            label="Paste"
            icon={ClipboardPaste}
            variant="tinted"
            size="compact"
            onPress={onPaste}
            style={styles.pasteButton}
          />
        )}
      </View>
      <SymbolRow bottomInset={bottomInset} onInsert={insertText} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  input: { flex: 1, padding: spacing.lg, paddingTop: spacing.lg, textAlignVertical: 'top' },
  pasteButton: { position: 'absolute', bottom: spacing.lg, alignSelf: 'center' },
});
