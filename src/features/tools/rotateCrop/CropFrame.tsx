import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/metrics';

import { useCropGesture, type CropControl } from './useCropGesture';

/** Covers the page: outlines the crop, which can be dragged, and dims the rest. */
export function CropFrame({ control }: { control: CropControl }): ReactNode {
  const styles = useStyles();
  const { liveRect, pageSize } = control;
  const gesture = useCropGesture(control, null);
  const topMaskStyle = useAnimatedStyle(() => ({ height: liveRect.get().top * pageSize.height }));
  const leftMaskStyle = useAnimatedStyle(() => ({ width: liveRect.get().left * pageSize.width }));
  const frameStyle = useAnimatedStyle(() => {
    const { left, top, right, bottom } = liveRect.get();
    return { width: (right - left) * pageSize.width, height: (bottom - top) * pageSize.height };
  });

  return (
    <View style={styles.container}>
      <Animated.View style={[styles.mask, topMaskStyle]} />
      <View style={styles.middleRow}>
        <Animated.View style={[styles.mask, leftMaskStyle]} />
        <GestureDetector gesture={gesture}>
          <Animated.View style={[styles.frame, frameStyle]} />
        </GestureDetector>
        <View style={[styles.mask, styles.remainder]} />
      </View>
      <View style={[styles.mask, styles.remainder]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', inset: 0, borderRadius: radii.page, overflow: 'hidden' },
  middleRow: { flexDirection: 'row' },
  mask: { backgroundColor: colors.cropMask },
  remainder: { flex: 1 },
  frame: { borderWidth: 2, borderColor: colors.pageAccent },
}));
