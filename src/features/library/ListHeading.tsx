import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextButton } from '@/components/TextButton';
import { useAsyncAction } from '@/components/useAsyncAction';
import { formatCount } from '@/domain/formatCount';
import type { LibraryDocument } from '@/domain/library';
import { useServices } from '@/runtime/RuntimeProvider';
import { spacing } from '@/theme/metrics';

import { useDocumentTotals } from './libraryQueries';
import { isFilterActive, useLibraryStore } from './libraryStore';
import { SortButton } from './SortButton';
import type { DocumentSelection } from './useDocumentSelection';

interface ListHeadingProps {
  listedDocuments: LibraryDocument[];
  selection: DocumentSelection;
}

export function ListHeading(props: ListHeadingProps): ReactNode {
  const filter = useLibraryStore((state) => state.filter);
  const totals = useDocumentTotals(filter);
  const isSelecting = props.selection.isActive;
  const resultText =
    totals && isFilterActive(filter)
      ? formatCount(totals.documentCount, 'document')
      : 'All documents';

  return (
    <View style={styles.heading}>
      <AppText variant="label" color="textSecondary" aria-live="polite" style={styles.text}>
        {isSelecting ? 'Numbers show the merge order' : resultText}
      </AppText>
      {isSelecting ? <SelectAllButton {...props} /> : <SortButton />}
    </View>
  );
}

function SelectAllButton({ listedDocuments, selection }: ListHeadingProps): ReactNode {
  const { documents } = useServices();
  const { filter, sortOrder } = useLibraryStore();
  const selectAll = useAsyncAction(async () => {
    selection.addDocuments(await documents.searchDocuments({ ...filter, sortOrder }));
  });
  const selectedIds = new Set(selection.documents.map(({ id }) => id));

  return listedDocuments.every(({ id }) => selectedIds.has(id)) ? (
    <TextButton size="small" label="Deselect all" onPress={selection.removeAllDocuments} />
  ) : (
    <TextButton size="small" label="Select all" onPress={selectAll.run} />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1 },
});
