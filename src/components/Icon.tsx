import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

export const BAR_ICON_SIZE = 22;

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** A decorative icon: the control that holds it carries the label. */
export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={size >= BAR_ICON_SIZE ? 1.75 : 2} />
    </View>
  );
}
