import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

interface PageCounterProps {
  /** For example "1 / 4" or "183 × 211 mm". */
  text: string;
  /** `corner` floats over the top right corner of the parent. */
  placement?: 'corner' | 'inline';
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function PageCounter({
  text,
  placement = 'corner',
  onPress,
  'aria-label': accessibleLabel,
  style,
}: PageCounterProps): ReactNode {
  const styles = useStyles();
  const pillStyle = [styles.pill, styles[placement], style];
  const label = (
    <AppText variant="label" color="onOverlay" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
      {text}
    </AppText>
  );

  return onPress ? (
    <SpringPressable
      aria-label={accessibleLabel}
      hitSlop={spacing.sm}
      onPress={() => onPress()}
      style={pillStyle}
    >
      {label}
    </SpringPressable>
  ) : (
    <View accessible aria-label={accessibleLabel} style={[pillStyle, styles.inert]}>
      {label}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    minHeight: 28,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  corner: { position: 'absolute', top: spacing.xl, right: spacing.xl },
  inline: { alignSelf: 'center' },
  inert: { pointerEvents: 'none' },
}));
