import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { COMPACT_MAX_FONT_SCALE, MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { AppText } from './AppText';

const THUMB_SIZE = 24;

interface SliderProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  /** Shown after the value, for example "%". */
  unit: string;
  minimum: number;
  maximum: number;
  step: number;
  onChange: (value: number) => void;
}

/** The platform's slider handles touch and accessibility; its track and thumb cannot be styled, so they are redrawn. */
export function Slider({
  label,
  value,
  unit,
  minimum,
  maximum,
  step,
  onChange,
}: SliderProps): ReactNode {
  const styles = useStyles();
  const fraction = Math.min(Math.max((value - minimum) / (maximum - minimum), 0), 1);

  return (
    <View style={styles.row}>
      <View style={styles.slider}>
        <View style={styles.drawing}>
          <View style={[styles.track, styles.filledTrack, { flexGrow: fraction }]} />
          <View style={styles.thumb} />
          <View style={[styles.track, { flexGrow: 1 - fraction }]} />
        </View>
        <NativeSlider
          accessibilityLabel={label}
          value={value}
          minimumValue={minimum}
          maximumValue={maximum}
          step={step}
          tapToSeek
          // With a size, iOS draws a plain image as the thumb instead of one with a shadow.
          thumbSize={THUMB_SIZE}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor="transparent"
          onValueChange={(nextValue) => onChange(Math.round(nextValue))}
          style={styles.nativeSlider}
        />
      </View>
      <AppText
        color="textSecondary"
        align="right"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.value}
      >
        {`${value}${unit}`}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1 },
  nativeSlider: { height: MIN_TARGET_SIZE },
  drawing: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  track: { height: 4, marginHorizontal: -1, borderRadius: 2, backgroundColor: colors.border },
  filledTrack: { backgroundColor: colors.primary },
  thumb: {
    zIndex: 1,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.page,
    boxShadow: shadows.control,
  },
  value: { minWidth: 48 },
}));
