import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import { RowFrame } from './RowFrame';

const ROW_SHAPES = {
  document: {
    minHeight: 88,
    leadingSize: { width: 42, height: 59 },
    lineWidths: ['72%', '52%', '32%'],
  },
  recent: { minHeight: 68, leadingSize: { width: 36, height: 51 }, lineWidths: ['72%', '52%'] },
  list: { minHeight: 52, leadingSize: { width: 20, height: 20 }, lineWidths: ['48%'] },
} as const;

interface SkeletonRowsProps {
  shape?: keyof typeof ROW_SHAPES;
  rowCount?: number;
}

/** Loading placeholders for the rows of a Card. */
export function SkeletonRows({ shape = 'document', rowCount = 3 }: SkeletonRowsProps): ReactNode {
  const styles = useStyles();
  const { minHeight, leadingSize, lineWidths } = ROW_SHAPES[shape];
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <RowFrame
          key={rowIndex}
          minHeight={minHeight}
          hasSeparator={rowIndex > 0}
          leading={<View style={[styles.block, leadingSize]} />}
        >
          <View style={styles.lines}>
            {lineWidths.map((width) => (
              <View key={width} style={[styles.block, { width }]} />
            ))}
          </View>
        </RowFrame>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  lines: { flex: 1, gap: spacing.sm },
  block: { height: 12, borderRadius: radii.page, backgroundColor: colors.surfaceMuted },
}));
