import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useEffect, useImperativeHandle, useState, type Ref, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme/metrics';
import { typography, type TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import { SheetPhaseContext } from './SheetPhaseContext';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
}

/** An unframed, themed input. Inside a ModalSheet it lifts the sheet above the keyboard. */
export function AppTextInput({
  variant = 'field',
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const isInsideSheet = use(SheetPhaseContext) !== null;
  const Input = isInsideSheet ? SheetTextInput : TextInput;
  // iOS misaligns the text of a single-line input that has a lineHeight.
  const { lineHeight, ...fontStyle } = typography[variant];

  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[
        styles.input,
        fontStyle,
        inputProps.multiline && { lineHeight },
        { color: colors.text },
        style,
      ]}
    />
  );
}

function SheetTextInput({
  ref,
  autoFocus,
  value,
  onChangeText,
  ...inputProps
}: Omit<AppTextInputProps, 'variant'>): ReactNode {
  const [input, setInput] = useState<TextInput | null>();
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input ?? null, [input]);

  // Focusing a field that is still off screen scrolls its ancestors and interrupts the animation.
  const isSheetOpen = use(SheetPhaseContext) === 'open';
  useEffect(() => {
    if (autoFocus && isSheetOpen) input?.focus();
  }, [autoFocus, isSheetOpen, input]);

  // A sheet's portal delivers `value` one commit late, which would revert each keystroke and move the
  // cursor. The local copy changes in the same commit as the native text.
  const [localValue, setLocalValue] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setLocalValue(value);
  }

  function handleChangeText(text: string): void {
    if (value !== undefined) setLocalValue(text);
    onChangeText?.(text);
  }

  return (
    <BottomSheetTextInput
      {...inputProps}
      ref={setInput}
      value={localValue}
      onChangeText={handleChangeText}
    />
  );
}

const styles = StyleSheet.create({
  // The frame around the input shows focus.
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
