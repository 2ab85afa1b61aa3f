import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TARGET_SIZE, radii, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

interface ToggleChipProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
  /** `button` for a chip that opens a sheet or runs an action. */
  role?: 'checkbox' | 'radio' | 'button';
  shape?: 'pill' | 'block';
  icon?: LucideIcon;
  dotColor?: string;
  trailingIcon?: LucideIcon;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function ToggleChip({
  label,
  isSelected = false,
  onPress,
  role = 'checkbox',
  shape = 'pill',
  icon,
  dotColor,
  trailingIcon,
  'aria-label': accessibleLabel = label,
  style,
}: ToggleChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  const borderRadius = shape === 'pill' ? radii.pill : radii.control;

  return (
    <SpringPressable
      role={role}
      aria-label={accessibleLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={shape === 'pill' ? spacing.xs : 0}
      onPress={() => onPress()}
      style={[styles.chip, styles[shape], style]}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.background,
          isSelected && styles.selectedBackground,
          { borderRadius },
        ]}
      />
      {icon && <Icon icon={icon} size={16} color={color} />}
      {dotColor !== undefined && <ColorDot color={dotColor} />}
      <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
  },
  pill: { minHeight: 36, maxWidth: 240 },
  block: { minHeight: MIN_TARGET_SIZE },
  background: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  selectedBackground: {
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  label: { flexShrink: 1 },
}));
