import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { COMPACT_MAX_FONT_SCALE, MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

const TEXT_VARIANTS = { regular: 'strong', small: 'label', bar: 'rowTitle' } as const;

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** `bar` is for either end of a NavigationBar. */
  size?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  icon,
  size = 'regular',
  color = 'primary',
  disabled = false,
  'aria-label': accessibleLabel = label,
  style,
}: TextButtonProps): ReactNode {
  const contentColor = disabled ? 'textSecondary' : color;
  return (
    <SpringPressable
      aria-label={accessibleLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, size === 'bar' && styles.bar, style]}
    >
      {icon && <Icon icon={icon} size={size === 'small' ? 16 : 18} color={contentColor} />}
      <AppText
        variant={TEXT_VARIANTS[size]}
        color={contentColor}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  bar: { paddingHorizontal: 10 },
});
