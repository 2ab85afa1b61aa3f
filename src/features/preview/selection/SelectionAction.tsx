import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { COMPACT_MAX_FONT_SCALE, DISABLED_OPACITY, radii, spacing } from '@/theme/metrics';

interface SelectionActionProps {
  icon: LucideIcon;
  label: string;
  variant: 'tinted' | 'outlined';
  disabled: boolean;
  onPress: () => void;
}

export function SelectionAction({
  icon,
  label,
  variant,
  disabled,
  onPress,
}: SelectionActionProps): ReactNode {
  const styles = useStyles();
  const color = variant === 'tinted' ? 'primary' : 'text';
  return (
    <SpringPressable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.action, styles[variant]]}
    >
      <View style={[styles.content, disabled && styles.disabled]}>
        <Icon icon={icon} color={color} />
        <AppText
          variant="smallStrong"
          color={color}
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
  action: {
    flex: 1,
    minHeight: 60,
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
  tinted: { backgroundColor: colors.primaryTint, borderColor: colors.primaryTint },
  outlined: { borderColor: colors.border },
  content: { alignItems: 'center', gap: spacing.xs },
  disabled: { opacity: DISABLED_OPACITY },
}));
