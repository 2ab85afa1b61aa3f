import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { durationsMs } from '@/theme/motion';

const THUMB_SIZE = 22;
const OFF_THUMB_SCALE = 16 / THUMB_SIZE;
const THUMB_TRANSLATION = 20;

/** The drawing that Switch and SwitchRow share. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const progress = useDerivedValue<number>(() =>
    withTiming(isOn ? 1 : 0, { duration: durationsMs.fade }),
  );
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: progress.get() * THUMB_TRANSLATION },
      { scale: OFF_THUMB_SCALE + progress.get() * (1 - OFF_THUMB_SCALE) },
    ],
  }));

  return (
    <View>
      <View style={[styles.track, isOn ? styles.onTrack : styles.offTrack]} />
      <Animated.View style={[styles.thumb, isOn ? styles.onThumb : styles.offThumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 48, height: 28, borderRadius: 14 },
  onTrack: { backgroundColor: colors.primary },
  offTrack: {
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceMuted,
  },
  thumb: {
    position: 'absolute',
    top: 3,
    left: 3,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
  },
  onThumb: { backgroundColor: colors.onPrimary },
  offThumb: { backgroundColor: colors.borderStrong },
}));
