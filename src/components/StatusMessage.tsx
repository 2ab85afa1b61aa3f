import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { PageIllustration } from './PageIllustration';

const SIZES = {
  regular: {
    illustrationWidth: 176,
    gap: spacing.xl,
    titleVariant: 'title',
    messageVariant: 'body',
  },
  compact: { illustrationWidth: 110, gap: 10, titleVariant: 'strong', messageVariant: 'caption' },
} as const;

interface StatusMessageProps {
  title: string;
  message?: string;
  /** Shown in a large IconBadge. Without it, the page illustration is shown. */
  icon?: LucideIcon;
  tone?: Tone;
  /** `compact` fits inside a Card. */
  size?: keyof typeof SIZES;
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function StatusMessage({
  title,
  message,
  icon,
  tone,
  size = 'regular',
  action,
  style,
}: StatusMessageProps): ReactNode {
  const { illustrationWidth, gap, titleVariant, messageVariant } = SIZES[size];
  return (
    <View style={[styles.container, { gap }, style]}>
      {icon ? (
        <IconBadge icon={icon} tone={tone} size="large" />
      ) : (
        <PageIllustration width={illustrationWidth} />
      )}
      <View style={styles.text}>
        <AppText role="heading" variant={titleVariant} align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant={messageVariant} color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  text: { width: '100%', maxWidth: 340, gap: 6 },
});
