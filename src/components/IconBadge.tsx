import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { radii } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: 'regular' | 'large';
}

export function IconBadge({ icon, tone = 'primary', size = 'regular' }: IconBadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, styles[size], { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon icon={icon} size={size === 'large' ? 32 : 20} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: 40, height: 40, borderRadius: radii.control },
  large: { width: 80, height: 80, borderRadius: radii.sheet },
});
