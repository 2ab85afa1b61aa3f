import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { contentColumnStyle, spacing } from '@/theme/metrics';

import { useBottomPadding } from './useBottomPadding';

interface CenteredPaneProps {
  children: ReactNode;
  actions?: ReactNode;
}

/** Vertically centred content that scrolls when it is too tall, above actions pinned to the bottom. */
export function CenteredPane({ children, actions }: CenteredPaneProps): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.pane, { paddingBottom }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {Boolean(actions) && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: {
    ...contentColumnStyle,
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.gutter,
  },
  actions: {
    ...contentColumnStyle,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
