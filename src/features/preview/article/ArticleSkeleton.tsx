import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { contentColumnStyle, radii, spacing } from '@/theme/metrics';

const TITLE_WIDTHS = ['92%', '56%'] as const;
const LINE_WIDTHS = ['100%', '94%', '98%', '90%', '96%', '52%'] as const;

export function ArticleSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Finding the article" style={styles.skeleton}>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={[styles.block, styles.title, { width }]} />
      ))}
      <View style={[styles.block, styles.byline]} />
      <View style={[styles.block, styles.image]} />
      {LINE_WIDTHS.map((width) => (
        <View key={width} style={[styles.block, { width }]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  skeleton: {
    ...contentColumnStyle,
    flex: 1,
    gap: spacing.md,
    padding: spacing.xl,
    overflow: 'hidden',
  },
  block: {
    height: 12,
    borderRadius: radii.page,
    backgroundColor: colors.pageTextPlaceholder,
    opacity: 0.5,
  },
  title: { height: 24 },
  byline: { width: '44%' },
  image: { height: 160, marginVertical: spacing.xs },
}));
