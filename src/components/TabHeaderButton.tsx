import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { COMPACT_MAX_FONT_SCALE, MIN_TARGET_SIZE, radii } from '@/theme/metrics';

import { AppText } from './AppText';
import { BAR_ICON_SIZE, Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

interface TabHeaderButtonProps {
  /** Visible only when there is no icon. */
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}

export function TabHeaderButton({ label, icon, onPress }: TabHeaderButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <SpringPressable aria-label={label} onPress={() => onPress()} style={styles.button}>
      {icon ? (
        <Icon icon={icon} size={BAR_ICON_SIZE} color="onGradient" />
      ) : (
        <AppText
          variant="strong"
          color="onGradient"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.onGradientBorder,
    backgroundColor: colors.onGradientFill,
  },
  label: { paddingHorizontal: 13 },
}));
