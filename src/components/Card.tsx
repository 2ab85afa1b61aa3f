import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

interface CardProps extends ViewProps {
  /** Leave it off for a card of rows, which have their own padding. */
  isPadded?: boolean;
}

export function Card({ isPadded = false, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isPadded && styles.padded, style]} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg - 1 },
}));
