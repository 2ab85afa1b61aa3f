import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { DISABLED_OPACITY, MIN_TARGET_SIZE } from '@/theme/metrics';

import { BAR_ICON_SIZE, Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  iconSize?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  iconSize = BAR_ICON_SIZE,
  disabled = false,
  style,
}: IconButtonProps): ReactNode {
  return (
    <SpringPressable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <View style={disabled && styles.disabled}>
        <Icon icon={icon} size={iconSize} color={color} />
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
});
