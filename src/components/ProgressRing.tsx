import { useEffect, type ReactNode } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { durationsMs } from '@/theme/motion';
import { useTheme } from '@/theme/useTheme';

const SPINNER_ARC_FRACTION = 0.3;
const SPINNER_PERIOD_MS = 1100;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  size: number;
  strokeWidth: number;
  /** From 0 to 1. Without it, the ring is a spinner. */
  fraction?: number;
}

export function ProgressRing({ size, strokeWidth, fraction }: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const isIndeterminate = fraction === undefined;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  const arcFraction = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - arcFraction.get()),
  }));
  useEffect(() => {
    arcFraction.set(
      withTiming(fraction ?? SPINNER_ARC_FRACTION, { duration: durationsMs.progress }),
    );
  }, [arcFraction, fraction]);

  const rotationDegrees = useSharedValue(0);
  // An SVG circle starts at three o'clock.
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationDegrees.get() - 90}deg` }],
  }));
  useEffect(() => {
    if (!isIndeterminate) return undefined;
    rotationDegrees.set(
      withRepeat(withTiming(360, { duration: SPINNER_PERIOD_MS, easing: Easing.linear }), -1),
    );
    return () => {
      cancelAnimation(rotationDegrees);
      rotationDegrees.set(0);
    };
  }, [isIndeterminate, rotationDegrees]);

  return (
    <Animated.View aria-hidden style={[{ width: size, height: size }, rotationStyle]}>
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors.border} />
        <AnimatedCircle
          {...circleProps}
          stroke={colors.primary}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={arcProps}
        />
      </Svg>
    </Animated.View>
  );
}
