import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/CardSegment';
import { useTabBarInsets } from '@/components/useTabBarInsets';
import type { DocumentListItem } from '@/domain/libraryQuery';
import { contentColumnStyle, spacing } from '@/theme/metrics';

import { FilterChips } from './FilterChips';
import { useListedDocuments } from './libraryQueries';
import { loadNextPage, useLibraryStore } from './libraryStore';
import { ListHeading } from './ListHeading';
import { ListPlaceholder } from './ListPlaceholder';
import { SelectableDocumentRow } from './SelectableDocumentRow';
import type { DocumentSelection } from './useDocumentSelection';

// FlashList would otherwise scroll to follow the first visible row when the order or filter changes.
const CONTENT_POSITION_OPTIONS = { disabled: true };
/** About three rows beyond each edge of the screen. */
const DRAW_DISTANCE = 250;

interface DocumentListProps {
  selection: DocumentSelection;
  onOpenMenu: (document: DocumentListItem) => void;
}

export function DocumentList({ selection, onOpenMenu }: DocumentListProps): ReactNode {
  const { contentPadding } = useTabBarInsets();
  const search = useListedDocuments();
  const documents = search.data ?? [];
  const listRef = useRef<FlashListRef<DocumentListItem>>(null);
  useScrollToTop(listRef);

  useEffect(
    () =>
      useLibraryStore.subscribe(({ filter }, previousState) => {
        if (filter !== previousState.filter) listRef.current?.scrollToTop({ animated: false });
      }),
    [],
  );

  return (
    <FlashList
      ref={listRef}
      data={documents}
      keyExtractor={({ id }) => id}
      drawDistance={DRAW_DISTANCE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      contentContainerStyle={{ paddingBottom: contentPadding }}
      onEndReachedThreshold={3}
      onEndReached={() => loadNextPage(documents.length)}
      ListHeaderComponent={
        <View style={styles.column}>
          <FilterChips />
          <ListHeading listedDocuments={documents} selection={selection} />
        </View>
      }
      ListEmptyComponent={
        <View style={styles.column}>
          <ListPlaceholder search={search} />
        </View>
      }
      renderItem={({ item, index }) => (
        <View style={styles.column}>
          <CardSegment isFirst={index === 0} isLast={index === documents.length - 1}>
            <SelectableDocumentRow
              document={item}
              selection={selection}
              hasSeparator={index > 0}
              onOpenMenu={onOpenMenu}
            />
          </CardSegment>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  column: { ...contentColumnStyle, paddingHorizontal: spacing.gutter },
});
