import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { COMPACT_MAX_FONT_SCALE, MIN_TARGET_SIZE, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

const CONTENT_COLORS = {
  filled: 'onGradient',
  tinted: 'primary',
  outlined: 'text',
  destructive: 'danger',
  raised: 'primary',
} as const;

const SIZES = {
  regular: { minHeight: 52, borderRadius: radii.button, paddingHorizontal: 20 },
  compact: { minHeight: 44, borderRadius: radii.control, paddingHorizontal: 14 },
  bar: { minHeight: 36, borderRadius: radii.control, paddingHorizontal: 16 },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `raised` is for a button inside a TextField. */
  variant?: keyof typeof CONTENT_COLORS;
  /** `bar` is for the trailing button of a NavigationBar. */
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  disabled?: boolean;
  isLoading?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  trailingIcon,
  disabled = false,
  isLoading = false,
  'aria-label': accessibleLabel = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentColor = disabled ? 'textSecondary' : CONTENT_COLORS[variant];
  const iconSize = size === 'regular' ? 20 : 18;

  return (
    <SpringPressable
      aria-label={accessibleLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hitSlop={Math.max(0, (MIN_TARGET_SIZE - SIZES[size].minHeight) / 2)}
      onPress={() => onPress()}
      style={[
        styles.button,
        SIZES[size],
        size === 'bar' && styles.bar,
        disabled ? styles.disabled : styles[variant],
        style,
      ]}
    >
      {variant === 'filled' && !disabled && (
        <GradientFill gradient="action" borderRadius={SIZES[size].borderRadius} />
      )}
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon icon={icon} size={iconSize} color={contentColor} />}
      <AppText
        variant={size === 'regular' ? 'control' : 'strong'}
        color={contentColor}
        align="center"
        {...(size !== 'regular' && { maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE })}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={iconSize} color={contentColor} />}
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  bar: { marginRight: 10 },
  label: { flexShrink: 1 },
  filled: {},
  tinted: { backgroundColor: colors.primaryTint },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  destructive: { backgroundColor: colors.dangerTint },
  raised: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.control },
  disabled: { backgroundColor: colors.border },
}));
