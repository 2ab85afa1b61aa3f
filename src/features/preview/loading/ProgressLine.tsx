import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { durationsMs } from '@/theme/motion';

/** A line along the top of its parent. `fraction` is from 0 to 1. */
export function ProgressLine({ fraction }: { fraction: number }): ReactNode {
  const styles = useStyles();
  const displayedFraction = useSharedValue(0);
  const widthStyle = useAnimatedStyle(() => ({ width: `${displayedFraction.get() * 100}%` }));

  useEffect(() => {
    displayedFraction.set(withTiming(fraction, { duration: durationsMs.progress }));
  }, [displayedFraction, fraction]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading the page"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.line, widthStyle]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { position: 'absolute', top: 0, left: 0, height: 2, backgroundColor: colors.pageAccent },
}));
