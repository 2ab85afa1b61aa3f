import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import {
  COMPACT_MAX_FONT_SCALE,
  DISABLED_OPACITY,
  MIN_TARGET_SIZE,
  radii,
  spacing,
} from '@/theme/metrics';

import { AppText } from './AppText';
import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { SlidingIndicator } from './SlidingIndicator';
import { SpringPressable } from './SpringPressable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  'aria-label'?: string;
  labelStyle?: StyleProp<TextStyle>;
}

interface SegmentedPickerProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedPicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled = false,
  style,
}: SegmentedPickerProps<Value>): ReactNode {
  const styles = useStyles();

  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.picker, disabled && styles.disabled, style]}
    >
      <View style={styles.segments}>
        <SlidingIndicator
          selectedIndex={options.findIndex((option) => option.value === value)}
          itemCount={options.length}
        >
          <View style={styles.indicator} />
        </SlidingIndicator>
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <SpringPressable
              key={option.value}
              role="radio"
              aria-label={option['aria-label'] ?? option.label}
              aria-checked={isSelected}
              disabled={disabled}
              onPress={() => selectValue(option.value)}
              style={styles.segment}
            >
              {option.icon && <Icon icon={option.icon} size={16} color={color} />}
              <AppText
                variant="label"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                style={[styles.label, option.labelStyle]}
              >
                {option.label}
              </AppText>
            </SpringPressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  picker: {
    paddingHorizontal: 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  disabled: { opacity: DISABLED_OPACITY },
  // The segments overlap the border, so that each target spans the full height.
  segments: { flexDirection: 'row', marginVertical: -1 },
  indicator: {
    flex: 1,
    marginVertical: 3,
    borderRadius: 9,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.control,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
  },
  label: { flexShrink: 1 },
}));
