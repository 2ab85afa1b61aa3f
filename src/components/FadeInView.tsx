import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs } from '@/theme/motion';

export function FadeInView({ style, ...viewProps }: ViewProps): ReactNode {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration: durationsMs.fade, reduceMotion: ReduceMotion.Never }));
  }, [opacity]);

  return <Animated.View {...viewProps} style={[style, fadeStyle]} />;
}
