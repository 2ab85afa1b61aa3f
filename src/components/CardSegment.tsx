import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/metrics';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Wraps one row of a virtualized list, so that adjacent rows look like a single Card. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      <View style={[isFirst && styles.firstContent, isLast && styles.lastContent]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  // The borders add no height. FlashList ignores a difference of one pixel from its estimate, which
  // would leave gaps between the rows.
  firstContent: { marginTop: -1 },
  lastContent: { marginBottom: -1 },
}));
