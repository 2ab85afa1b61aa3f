import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { springs } from '@/theme/motion';

import { FadeInView } from './FadeInView';

interface SlidingIndicatorProps {
  selectedIndex: number;
  itemCount: number;
  children: ReactNode;
}

/** Lies behind the selected one of `itemCount` equally wide siblings. Their parent must have no padding. */
export function SlidingIndicator({
  selectedIndex,
  itemCount,
  children,
}: SlidingIndicatorProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const widthPercent = 100 / itemCount;
  const animatedIndex = useSharedValue(selectedIndex);
  const positionStyle = useAnimatedStyle(() => {
    const clampedIndex = Math.min(Math.max(animatedIndex.get(), 0), itemCount - 1);
    return { left: `${clampedIndex * widthPercent}%` };
  });

  useEffect(() => {
    animatedIndex.set(withSpring(selectedIndex, springs.move));
  }, [animatedIndex, selectedIndex]);

  return (
    <Animated.View style={[styles.indicator, { width: `${widthPercent}%` }, positionStyle]}>
      {isMotionReduced ? (
        <FadeInView key={selectedIndex} style={StyleSheet.absoluteFill}>
          {children}
        </FadeInView>
      ) : (
        children
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
});
