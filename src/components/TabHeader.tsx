import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { GradientFill } from './GradientFill';

interface TabHeaderProps {
  title: string;
  subtitle: string;
  /** A TabHeaderButton. */
  action?: ReactNode;
  /** A SearchField. */
  children?: ReactNode;
}

/** The first child of a tab's Screen, which supplies the top inset and the gutters. */
export function TabHeader({ title, subtitle, action, children }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <GradientFill gradient="header" borderRadius={radii.card} />
      <View style={styles.titleRow}>
        <View style={styles.text}>
          <AppText
            role="heading"
            variant="display"
            color="onGradient"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          <AppText variant="caption" color="onGradientSecondary">
            {subtitle}
          </AppText>
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs, padding: spacing.lg, gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
