import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { COMPACT_MAX_FONT_SCALE, DISABLED_OPACITY, radii } from '@/theme/metrics';

import { AppText } from './AppText';
import { BAR_ICON_SIZE, Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

interface ToolbarItemProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** When defined, the item is a radio button. */
  isSelected?: boolean;
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ToolbarItem({
  icon,
  label,
  onPress,
  isSelected,
  color = 'text',
  disabled = false,
  style,
}: ToolbarItemProps): ReactNode {
  const styles = useStyles();
  const contentColor = isSelected ? 'primary' : color;
  return (
    <SpringPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.item, isSelected && styles.selected, style]}
    >
      <View style={[styles.content, disabled && styles.disabled]}>
        <Icon icon={icon} size={BAR_ICON_SIZE} color={contentColor} />
        <AppText
          variant="small"
          color={contentColor}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { flex: 1, minHeight: 52, justifyContent: 'center', borderRadius: radii.control },
  selected: { backgroundColor: colors.primaryTint },
  content: { alignItems: 'center', gap: 2 },
  disabled: { opacity: DISABLED_OPACITY },
}));
