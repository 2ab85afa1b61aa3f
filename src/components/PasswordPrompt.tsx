import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { contentColumnStyle, spacing } from '@/theme/metrics';

import { Button } from './Button';
import { PasswordField } from './PasswordField';
import { StatusMessage } from './StatusMessage';
import { useBottomPadding } from './useBottomPadding';

// Keeps the error message and the button between the field and the keyboard.
const KEYBOARD_OFFSET = 128;

interface PasswordPromptProps {
  title?: string;
  message?: string;
  submitLabel?: string;
  /** The error of the last submission. It is hidden once the password is edited. */
  error?: string | null;
  isSubmitting?: boolean;
  onSubmit: (password: string) => void;
}

/** Fills the body of a `<Screen isFullWidth>`. */
export function PasswordPrompt({
  title = 'This document is protected',
  message = 'Enter its password to open it.',
  submitLabel = 'Open',
  error,
  isSubmitting = false,
  onSubmit,
}: PasswordPromptProps): ReactNode {
  const paddingBottom = useBottomPadding();
  const [password, setPassword] = useState('');
  const [submittedPassword, setSubmittedPassword] = useState('');

  function submitPassword(): void {
    if (password === '' || isSubmitting) return;
    setSubmittedPassword(password);
    onSubmit(password);
  }

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <View style={styles.spacer} />
      <StatusMessage icon={LockKeyhole} title={title} message={message} />
      <PasswordField
        label="Password"
        placeholder="Password"
        autoFocus
        enterKeyHint="go"
        submitBehavior="submit"
        value={password}
        error={password === submittedPassword && !isSubmitting ? error : null}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
        style={styles.field}
      />
      <Button
        label={submitLabel}
        disabled={password === ''}
        isLoading={isSubmitting}
        onPress={submitPassword}
      />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumnStyle, flexGrow: 1, paddingHorizontal: spacing.gutter },
  spacer: { flexGrow: 1, minHeight: spacing.lg, maxHeight: 74 },
  field: { marginTop: spacing.xl, marginBottom: spacing.lg },
});
