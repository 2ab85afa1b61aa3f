import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowFrame } from '@/components/RowFrame';
import { spacing } from '@/theme/metrics';

interface FormRowProps {
  label: string;
  /** Makes room for a SegmentedPicker, which moves below the label when the row is too narrow. */
  hasSegments?: boolean;
  hasSeparator?: boolean;
  children: ReactNode;
}

export function FormRow({
  label,
  hasSegments = false,
  hasSeparator,
  children,
}: FormRowProps): ReactNode {
  return (
    <RowFrame minHeight={52} hasSeparator={hasSeparator}>
      <View style={[styles.content, hasSegments && styles.segmentContent]}>
        <AppText aria-hidden variant="rowTitle" style={styles.label}>
          {label}
        </AppText>
        <View style={[styles.control, hasSegments && styles.segmentControl]}>{children}</View>
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  segmentContent: { paddingVertical: 6, rowGap: spacing.sm },
  label: { minWidth: 68 },
  control: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  segmentControl: { flexBasis: 190 },
});
