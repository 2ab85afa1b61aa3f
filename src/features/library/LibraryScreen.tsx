import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StatusMessage } from '@/components/StatusMessage';
import type { DocumentListItem } from '@/domain/libraryQuery';
import type { MainTabParamList } from '@/domain/routes';
import { contentColumnStyle, spacing } from '@/theme/metrics';

import { DocumentList } from './DocumentList';
import { DocumentRowMenu } from './DocumentRowMenu';
import { LibraryHeader } from './LibraryHeader';
import { useDocumentTotals } from './libraryQueries';
import { clearFilter } from './libraryStore';
import { SelectionBar } from './SelectionBar';
import { useDocumentSelection } from './useDocumentSelection';

type LibraryScreenProps = BottomTabScreenProps<MainTabParamList, 'Library'>;

export function LibraryScreen({ navigation }: LibraryScreenProps): ReactNode {
  const totals = useDocumentTotals();
  const selection = useDocumentSelection();
  const [menu, setMenu] = useState<{ document: DocumentListItem; isOpen: boolean } | null>(null);
  const isEmpty = totals?.documentCount === 0;
  const header = <LibraryHeader totals={totals} selection={selection} />;

  // The empty state shows no filter controls, and a leftover filter would hide the next document.
  useEffect(() => {
    if (isEmpty) clearFilter();
  }, [isEmpty]);

  return (
    <>
      {isEmpty ? (
        <Screen isScrollable hasTabBar>
          {header}
          <StatusMessage
            title="No documents yet"
            message={'Every PDF you make is kept here,\nready to search, label and share.'}
            action={
              <Button
                label="Convert a page"
                icon={Plus}
                onPress={() => navigation.navigate('Convert')}
              />
            }
            style={styles.emptyMessage}
          />
        </Screen>
      ) : (
        <Screen isFullWidth>
          <View style={styles.header}>{header}</View>
          <DocumentList
            selection={selection}
            onOpenMenu={(document) => setMenu({ document, isOpen: true })}
          />
        </Screen>
      )}
      <SelectionBar selection={selection} />
      {menu && (
        <DocumentRowMenu
          {...menu}
          onClose={() => setMenu({ ...menu, isOpen: false })}
          onSelect={() => selection.addDocuments([menu.document])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { ...contentColumnStyle, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  emptyMessage: { flexGrow: 1, paddingVertical: spacing.md },
});
