import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { formatDay, formatTime } from '@/domain/formatDate';
import { formatDocumentSource, formatDocumentSummary } from '@/domain/formatDocument';
import type { LibraryDocument } from '@/domain/library';
import { spacing } from '@/theme/metrics';

import { DocumentThumbnail } from '../DocumentThumbnail';

export function DocumentDetails({ document }: { document: LibraryDocument }): ReactNode {
  const creationTime = `${formatDay(document.createdAt)}, ${formatTime(document.createdAt)}`;
  return (
    <View style={styles.details}>
      <DocumentThumbnail document={document} width={48} />
      <View style={styles.text}>
        <AppText role="heading" variant="strong" align="left" numberOfLines={3}>
          {document.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {`${formatDocumentSummary(document)} · ${creationTime}`}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {formatDocumentSource(document)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1, gap: 2 },
});
