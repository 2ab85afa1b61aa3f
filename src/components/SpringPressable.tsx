import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { springs } from '@/theme/motion';

const PRESSED_SCALE_DELTA = 0.03;
const PRESSED_OPACITY_DELTA = 0.2;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button that shrinks and dims while pressed. With Reduce Motion it only dims. */
export function SpringPressable({ style, ...pressableProps }: SpringPressableProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, 1 - pressProgress.get() * PRESSED_OPACITY_DELTA),
    transform: [{ scale: isMotionReduced ? 1 : 1 - pressProgress.get() * PRESSED_SCALE_DELTA }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => pressProgress.set(withSpring(1, springs.press))}
      onPressOut={() => pressProgress.set(withSpring(0, springs.press))}
      style={[style, pressStyle]}
    />
  );
}
