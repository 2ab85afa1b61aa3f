import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '@/theme/metrics';

import { SpringPressable } from './SpringPressable';
import { SwitchTrack } from './SwitchTrack';

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, onChange }: SwitchProps): ReactNode {
  return (
    <SpringPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <SwitchTrack isOn={value} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
