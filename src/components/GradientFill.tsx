import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Theme } from '@/theme/themes';
import { useTheme } from '@/theme/useTheme';

const START_POINT = { x: 0, y: 0.3 };
const END_POINT = { x: 1, y: 0.7 };

interface GradientFillProps {
  gradient: keyof Theme['gradients'];
  borderRadius: number;
}

/** Fills its parent, behind the siblings that follow it. */
export function GradientFill({ gradient, borderRadius }: GradientFillProps): ReactNode {
  const { gradients } = useTheme();
  return (
    <LinearGradient
      {...gradients[gradient]}
      start={START_POINT}
      end={END_POINT}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
