import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { FooterBar } from '@/components/FooterBar';
import { GroupHeading } from '@/components/GroupHeading';
import { InlineNotice } from '@/components/InlineNotice';
import { PasswordField } from '@/components/PasswordField';
import { Screen } from '@/components/Screen';
import type { TextFieldProps } from '@/components/TextField';
import { getUserMessage } from '@/domain/errors';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/domain/password';
import { protectDocument } from '@/services/tools/protectDocument';
import { spacing } from '@/theme/metrics';

import { getVisibleErrors, isPasswordFormValid, type PasswordFieldName } from './passwordForm';
import { ToolNavigationBar } from '../flow/ToolNavigationBar';
import type { SingleInputOptionsProps } from '../flow/toolOperation';
import { InputCard } from '../inputs/InputCard';

export function ProtectOptions({
  input,
  onChooseInput,
  onRun,
}: SingleInputOptionsProps): ReactNode {
  const repeatedPasswordRef = useRef<TextInput>(null);
  const [values, setValues] = useState({ password: '', repeatedPassword: '' });
  const [focusedField, setFocusedField] = useState<PasswordFieldName | null>(null);
  const errors = getVisibleErrors(values, focusedField);
  const isValid = isPasswordFormValid(values);

  function getFieldProps(fieldName: PasswordFieldName): Partial<TextFieldProps> {
    const error = errors[fieldName];
    return {
      value: values[fieldName],
      error: error && getUserMessage(error),
      onChangeText: (text) => setValues((current) => ({ ...current, [fieldName]: text })),
      onFocus: () => setFocusedField(fieldName),
      onBlur: () => setFocusedField((current) => (current === fieldName ? null : current)),
    };
  }

  function runProtection(): void {
    if (!isValid) return;
    const { password } = values;
    onRun(async (services, task) => {
      const document = await protectDocument(services, { input, newPassword: password }, task);
      return { type: 'protected', document, password, original: input };
    });
  }

  const footer = (
    <FooterBar caption={isValid ? null : 'Enter the same password twice to continue.'}>
      <Button label="Protect" disabled={!isValid} onPress={runProtection} />
    </FooterBar>
  );

  return (
    <Screen isScrollable header={<ToolNavigationBar />} footer={footer}>
      <InputCard input={input} onChange={onChooseInput} />
      <GroupHeading
        title="Password"
        caption={`${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`}
      />
      <PasswordField
        {...getFieldProps('password')}
        label="Password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => repeatedPasswordRef.current?.focus()}
      />
      <GroupHeading title="Repeat password" />
      <PasswordField
        {...getFieldProps('repeatedPassword')}
        ref={repeatedPasswordRef}
        label="Repeat password"
        enterKeyHint="done"
        onSubmitEditing={runProtection}
      />
      <InlineNotice
        tone="warning"
        message="Pagefold does not store this password and cannot recover it for you."
        style={styles.notice}
      />
      {input.encrypted && (
        <InlineNotice
          icon={LockKeyhole}
          message="This PDF already has a password. The copy opens only with the new one."
          style={styles.notice}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.lg },
});
