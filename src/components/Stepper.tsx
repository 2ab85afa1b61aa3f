import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { COMPACT_MAX_FONT_SCALE, radii } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** The buttons are named "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  formatValue = String,
  onChange,
  style,
}: StepperProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={[styles.stepper, style]}>
      <IconButton
        icon={Minus}
        iconSize={18}
        label={`Decrease ${label.toLowerCase()}`}
        disabled={value <= minimum}
        onPress={() => onChange(Math.max(minimum, value - step))}
        style={styles.button}
      />
      <AppText
        variant="strong"
        aria-live="polite"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {formatValue(value)}
      </AppText>
      <IconButton
        icon={Plus}
        iconSize={18}
        label={`Increase ${label.toLowerCase()}`}
        disabled={value >= maximum}
        onPress={() => onChange(Math.min(maximum, value + step))}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  button: { margin: -1 },
}));
