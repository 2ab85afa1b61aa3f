import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { COMPACT_MAX_FONT_SCALE, radii } from '@/theme/metrics';

import { AppText } from './AppText';

interface PageNumberProps {
  pageNumber: number;
  isSelected: boolean;
}

/** The number below a PageImage. */
export function PageNumber({ pageNumber, isSelected }: PageNumberProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.pill, isSelected && styles.selectedPill]}>
      <AppText
        variant={isSelected ? 'smallStrong' : 'small'}
        color={isSelected ? 'onPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {pageNumber}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    minWidth: 24,
    minHeight: 20,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedPill: { backgroundColor: colors.primary },
}));
