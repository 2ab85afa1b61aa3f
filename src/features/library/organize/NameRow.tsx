import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { formatCount } from '@/domain/formatCount';
import type { DocumentFilter } from '@/domain/libraryQuery';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

import { setFilter } from '../libraryStore';

interface NameRowProps extends ListRowProps {
  documentCount: number;
  /** Pressing the row returns to the Library with this filter. */
  filter: DocumentFilter;
  onOpenMenu?: () => void;
}

/** The row of a folder or a label. */
export function NameRow({
  documentCount,
  filter,
  onOpenMenu,
  ...rowProps
}: NameRowProps): ReactNode {
  const navigation = useNavigation();

  function showDocuments(): void {
    setFilter(filter);
    navigation.goBack();
  }

  return (
    <ListRow
      {...rowProps}
      aria-label={`${rowProps.title}, ${formatCount(documentCount, 'document')}`}
      value={String(documentCount)}
      onPress={showDocuments}
      control={
        onOpenMenu ? (
          <IconButton
            icon={EllipsisVertical}
            iconSize={20}
            color="textSecondary"
            label={`Actions for ${rowProps.title}`}
            onPress={onOpenMenu}
          />
        ) : (
          <View style={styles.spacer} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  spacer: { width: MIN_TARGET_SIZE },
});
