import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { COMPACT_MAX_FONT_SCALE, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface SelectionIndicatorProps {
  kind?: 'single' | 'multiple';
  isSelected: boolean;
  /** The 1-based position in a multiple selection, shown instead of the check mark. */
  order?: number;
}

/** Decorative: the row or card that holds it carries the role and the checked state. */
export function SelectionIndicator({
  kind = 'single',
  isSelected,
  order,
}: SelectionIndicatorProps): ReactNode {
  const styles = useStyles();
  if (!isSelected) return <View style={[styles.circle, styles.empty]} />;
  if (kind === 'single') return <View style={[styles.circle, styles.ring]} />;
  return (
    <View style={[styles.circle, styles.filled]}>
      {order === undefined ? (
        <Icon icon={Check} size={16} color="onPrimary" />
      ) : (
        <AppText variant="label" color="onPrimary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {order}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    minWidth: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  empty: { borderWidth: 1.5, borderColor: colors.borderStrong },
  ring: { borderWidth: 7, borderColor: colors.primary },
  filled: { backgroundColor: colors.primary, paddingHorizontal: spacing.xs },
}));
