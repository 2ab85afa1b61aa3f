import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ColorDot } from '@/components/ColorDot';
import { formatSize } from '@/domain/formatSize';
import { useStorageQuery } from '@/runtime/useStorageQuery';
import { getStorageUsage } from '@/services/documents/getStorageUsage';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

export function StorageUsageSummary(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: usage, isError } = useStorageQuery(['storageUsage'], getStorageUsage);
  const { documentBytes = 0, previewBytes = 0, sourceBytes = 0 } = usage ?? {};
  const totalBytes = documentBytes + previewBytes + sourceBytes;
  const categories = [
    { name: 'Documents', sizeBytes: documentBytes, color: colors.primary },
    { name: 'Previews', sizeBytes: previewBytes, color: colors.borderStrong },
    ...(sourceBytes > 0
      ? [{ name: 'Kept to retry', sizeBytes: sourceBytes, color: colors.warning }]
      : []),
  ];

  return (
    <View accessible style={styles.summary}>
      <View style={styles.titleRow}>
        <AppText variant="rowTitle">Storage used</AppText>
        <AppText variant="strong">
          {isError ? 'Unavailable' : usage && formatSize(totalBytes)}
        </AppText>
      </View>
      <View style={[styles.bar, totalBytes === 0 && styles.emptyBar]}>
        {categories
          .filter(({ sizeBytes }) => sizeBytes > 0)
          .map(({ name, sizeBytes, color }) => (
            <View
              key={name}
              style={[styles.segment, { flexGrow: sizeBytes / totalBytes, backgroundColor: color }]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {categories.map(({ name, sizeBytes, color }) => (
          <View key={name} style={styles.legendItem}>
            <ColorDot color={color} />
            <AppText variant="caption" color="textSecondary">
              {usage ? `${name} ${formatSize(sizeBytes)}` : name}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    gap: 11,
    marginLeft: spacing.lg - 1,
    paddingRight: spacing.lg - 1,
    paddingVertical: spacing.lg - 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  bar: { height: 8, flexDirection: 'row', gap: 2, borderRadius: 4, overflow: 'hidden' },
  emptyBar: { backgroundColor: colors.border },
  segment: { minWidth: 4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
