import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  neutral: { defaultIcon: Info, color: 'textSecondary' },
  warning: { defaultIcon: TriangleAlert, color: 'warning' },
} as const;

interface InlineNoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  /** A compact Button or an IconButton. It moves below the message when the row is too narrow. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function InlineNotice({
  message,
  tone = 'neutral',
  icon,
  action,
  style,
}: InlineNoticeProps): ReactNode {
  const styles = useStyles();
  const { defaultIcon, color } = TONES[tone];
  return (
    <View style={[styles.notice, styles[tone], style]}>
      <View style={styles.content}>
        <Icon icon={icon ?? defaultIcon} size={18} color={color} />
        <AppText variant="caption" color={color} style={styles.message}>
          {message}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 10,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.button,
  },
  neutral: { backgroundColor: colors.surfaceMuted },
  warning: { backgroundColor: colors.warningTint },
  content: { flexGrow: 1, flexBasis: 170, flexDirection: 'row', gap: 10 },
  message: { flex: 1 },
}));
