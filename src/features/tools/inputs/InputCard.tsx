import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { TextButton } from '@/components/TextButton';
import type { ToolInput } from '@/services/tools/toolInput';
import { spacing } from '@/theme/metrics';

import { InputRow } from './InputRow';

interface InputCardProps {
  input: ToolInput;
  onChange: () => void;
}

/** The first block of an options screen. */
export function InputCard({ input, onChange }: InputCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <InputRow
        input={input}
        control={
          <TextButton
            label="Change"
            aria-label="Change document"
            onPress={onChange}
            style={styles.button}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.lg },
  button: { paddingHorizontal: spacing.md },
});
