import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppTextInput } from '@/components/AppTextInput';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

import { FormRow } from './FormRow';

const MAX_TEXT_LENGTH = 200;

interface TextRowProps {
  label: string;
  /** Defaults to `label`. */
  'aria-label'?: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  hasSeparator?: boolean;
}

export function TextRow({
  label,
  hasSeparator,
  placeholder = 'Optional',
  ...inputProps
}: TextRowProps): ReactNode {
  return (
    <FormRow label={label} hasSeparator={hasSeparator}>
      <AppTextInput
        aria-label={label}
        {...inputProps}
        variant="body"
        placeholder={placeholder}
        maxLength={MAX_TEXT_LENGTH}
        enterKeyHint="done"
        style={styles.input}
      />
    </FormRow>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TARGET_SIZE },
});
