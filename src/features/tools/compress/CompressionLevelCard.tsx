import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SelectionIndicator } from '@/components/SelectionIndicator';
import { SpringPressable } from '@/components/SpringPressable';
import { COMPRESSION_LEVELS, type CompressionLevel } from '@/domain/compression';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

const LEVEL_DESCRIPTIONS = {
  low: { title: 'Low', summary: 'Sharp enough to print', symbolWidth: 32 },
  medium: { title: 'Medium', summary: 'Good for reading on a screen', symbolWidth: 24 },
  high: { title: 'High', summary: 'Smallest file, softer images', symbolWidth: 16 },
};

interface CompressionLevelCardProps {
  level: CompressionLevel;
  isSelected: boolean;
  onPress: () => void;
}

export function CompressionLevelCard({
  level,
  isSelected,
  onPress,
}: CompressionLevelCardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { title, summary, symbolWidth } = LEVEL_DESCRIPTIONS[level];
  const { dpi, jpegQuality } = COMPRESSION_LEVELS[level];
  const details = `${dpi} dpi · ${Math.round(jpegQuality * 100)}% image quality`;

  return (
    <SpringPressable
      role="radio"
      aria-label={`${title}, ${summary}, ${details}`}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <Card style={[styles.card, isSelected && styles.selectedCard]}>
        <View style={styles.originalOutline}>
          <Svg width={symbolWidth} height={symbolWidth * Math.SQRT2} viewBox="0 0 24 34">
            <Path
              d="M4 0h11l9 9v21a4 4 0 0 1-4 4H4a4 4 0 0 1-4-4V4a4 4 0 0 1 4-4z"
              fill={colors.primary}
              fillOpacity={isSelected ? 1 : 0.3}
            />
            <Path d="M15 0l9 9h-6a3 3 0 0 1-3-3z" fill={colors.surface} fillOpacity={0.45} />
          </Svg>
        </View>
        <View style={styles.text}>
          <AppText variant="control">{title}</AppText>
          <AppText>{summary}</AppText>
          <AppText variant="caption" color="textSecondary">
            {details}
          </AppText>
        </View>
        <SelectionIndicator isSelected={isSelected} />
      </Card>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg - 1,
  },
  selectedCard: { borderWidth: 2, borderColor: colors.primary, padding: spacing.lg - 2 },
  originalOutline: {
    width: 42,
    height: 57,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.page,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  text: { flex: 1, gap: 2 },
}));
