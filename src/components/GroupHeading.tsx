import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { AppText } from './AppText';

interface GroupHeadingProps {
  title: string;
  size?: 'regular' | 'large';
  caption?: string;
  /** A TextButton at the end of a large heading. */
  action?: ReactNode;
}

export function GroupHeading({
  title,
  size = 'regular',
  caption,
  action,
}: GroupHeadingProps): ReactNode {
  const isLarge = size === 'large';
  return (
    <View style={[styles.heading, styles[size]]}>
      <AppText
        role="heading"
        variant={isLarge ? 'heading' : 'label'}
        color={isLarge ? 'text' : 'textSecondary'}
        style={styles.text}
      >
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="textSecondary" align="right" style={styles.text}>
          {caption}
        </AppText>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  regular: { paddingTop: 18, paddingBottom: spacing.sm },
  large: { marginTop: spacing.sm },
  text: { flexShrink: 1 },
});
