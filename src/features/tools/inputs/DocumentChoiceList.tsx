import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';

import { Card } from '@/components/Card';
import { CardSegment } from '@/components/CardSegment';
import { SkeletonRows } from '@/components/SkeletonRows';
import { StatusMessage } from '@/components/StatusMessage';
import { getUserMessage } from '@/domain/errors';
import type { DocumentListItem } from '@/domain/libraryQuery';
import { LibraryDocumentRow } from '@/features/library/LibraryDocumentRow';
import { useStorageQuery } from '@/runtime/useStorageQuery';
import { radii, spacing } from '@/theme/metrics';

interface DocumentChoiceListProps {
  searchText: string;
  excludedIds: string[];
  /** In the order of selection. When defined, the rows are checkboxes. */
  selectedIds: string[] | undefined;
  onSelect: (documentId: string) => void;
}

export function DocumentChoiceList({
  searchText,
  excludedIds,
  selectedIds,
  onSelect,
}: DocumentChoiceListProps): ReactNode {
  const query = useStorageQuery(['toolInputChoices', searchText], (services) =>
    services.documents.searchDocuments({ text: searchText }),
  );
  const documents = query.data?.filter(({ id }) => !excludedIds.includes(id)) ?? [];

  function renderDocument({ item, index }: ListRenderItemInfo<DocumentListItem>): ReactElement {
    return (
      <CardSegment isFirst={index === 0} isLast={index === documents.length - 1}>
        <LibraryDocumentRow
          document={item}
          titleLineCount={2}
          hasSeparator={index > 0}
          isSelected={selectedIds?.includes(item.id)}
          selectionOrder={selectedIds && selectedIds.indexOf(item.id) + 1}
          onPress={() => onSelect(item.id)}
        />
      </CardSegment>
    );
  }

  function renderEmptyState(): ReactElement {
    const messageProps = { size: 'compact', style: styles.message } as const;
    if (query.isPending) {
      return (
        <Card>
          <SkeletonRows />
        </Card>
      );
    }
    if (query.isError) {
      return (
        <StatusMessage
          {...messageProps}
          icon={CircleAlert}
          tone="danger"
          title="Couldn’t read your Library"
          message={getUserMessage(query.error)}
        />
      );
    }
    if (searchText.trim() !== '') {
      return (
        <StatusMessage
          {...messageProps}
          icon={SearchX}
          title="No documents found"
          message="Try other words, or tap “From files”."
        />
      );
    }
    return (
      <StatusMessage
        {...messageProps}
        title={excludedIds.length > 0 ? 'No other documents' : 'Your Library is empty'}
        message="Tap “From files” to use a PDF on this device."
      />
    );
  }

  return (
    <BottomSheetFlatList
      data={documents}
      renderItem={renderDocument}
      ListEmptyComponent={renderEmptyState()}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, borderRadius: radii.card },
  message: { paddingVertical: spacing.xxl },
});
