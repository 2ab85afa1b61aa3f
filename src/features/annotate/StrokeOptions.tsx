import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { INK_COLORS, STROKE_WIDTHS } from '@/domain/annotation';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TARGET_SIZE, radii } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

const SAMPLE_STROKE_PATH = 'M4 17C6 9 9 8 12 12S19 14 20 7';

interface PickerProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function ColorPicker({ value, onChange }: PickerProps<string>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const ringColor = value === INK_COLORS.Black ? colors.text : value;
  return Object.entries(INK_COLORS).map(([name, color]) => (
    <SpringPressable
      key={name}
      role="radio"
      aria-label={name}
      aria-checked={color === value}
      style={styles.target}
      onPress={() => onChange(color)}
    >
      <View style={[styles.ring, color === value && { borderColor: ringColor }]}>
        <View
          style={[
            styles.swatch,
            color === INK_COLORS.Black && styles.darkSwatch,
            { backgroundColor: color },
          ]}
        >
          {color === value && (
            <Icon
              icon={Check}
              size={14}
              color={color === INK_COLORS.Yellow ? 'pageText' : 'page'}
            />
          )}
        </View>
      </View>
    </SpringPressable>
  ));
}

export function WidthPicker({ value, onChange }: PickerProps<number>): ReactNode {
  const styles = useStyles();
  return Object.entries(STROKE_WIDTHS).map(([name, width]) => (
    <SpringPressable
      key={name}
      role="radio"
      aria-label={name}
      aria-checked={width === value}
      style={[styles.target, width === value && styles.selectedTarget]}
      onPress={() => onChange(width)}
    >
      <StrokeSample width={width} isSelected={width === value} />
    </SpringPressable>
  ));
}

/** Replaces WidthPicker in a narrow window. Each press selects the next stroke width. */
export function WidthCycleButton({ value, onChange }: PickerProps<number>): ReactNode {
  const styles = useStyles();
  const name = Object.entries(STROKE_WIDTHS).find(([, width]) => width === value)?.[0];
  const nextWidth =
    Object.values(STROKE_WIDTHS).find((width) => width > value) ?? STROKE_WIDTHS.Thin;
  return (
    <SpringPressable
      role="button"
      aria-label={`Pen width: ${name}`}
      style={[styles.target, styles.selectedTarget]}
      onPress={() => onChange(nextWidth)}
    >
      <StrokeSample width={value} isSelected />
    </SpringPressable>
  );
}

function StrokeSample({ width, isSelected }: { width: number; isSelected: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={24} height={24}>
      <Path
        d={SAMPLE_STROKE_PATH}
        fill="none"
        stroke={isSelected ? colors.primary : colors.text}
        strokeWidth={width}
        strokeLinecap="round"
      />
    </Svg>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selectedTarget: { backgroundColor: colors.primaryTint },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.pill },
  swatch: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  darkSwatch: { borderWidth: 1, borderColor: colors.borderStrong },
}));
