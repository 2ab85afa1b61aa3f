import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/theme/metrics';

export function FormNote({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.note}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
});
