import { useNavigation } from '@react-navigation/native';
import FolderCog from 'lucide-react-native/icons/folder-cog';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { SearchField } from '@/components/SearchField';
import { TabHeader } from '@/components/TabHeader';
import { TabHeaderButton } from '@/components/TabHeaderButton';
import { formatCount } from '@/domain/formatCount';
import { formatDocumentSummary } from '@/domain/formatDocument';
import { formatSize } from '@/domain/formatSize';
import type { LibraryDocument } from '@/domain/library';
import type { DocumentTotals } from '@/storage/documentSearch';

import { updateFilter, useLibraryStore } from './libraryStore';
import type { DocumentSelection } from './useDocumentSelection';

const MIN_WIDTH_FOR_LONG_PLACEHOLDER = 375;

interface LibraryHeaderProps {
  /** Undefined while loading. */
  totals: DocumentTotals | undefined;
  selection: DocumentSelection;
}

function formatTotals(totals: DocumentTotals | undefined): string {
  if (!totals?.documentCount) return 'Stored on this device';
  return `${formatCount(totals.documentCount, 'document')} · ${formatSize(totals.sizeBytes)}`;
}

function formatSelection(documents: LibraryDocument[]): string {
  if (documents.length === 0) return 'Tap documents to select them';
  return formatDocumentSummary({
    pageCount: documents.reduce((sum, { pageCount }) => sum + pageCount, 0),
    sizeBytes: documents.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
  });
}

export function LibraryHeader({ totals, selection }: LibraryHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_LONG_PLACEHOLDER;
  const searchText = useLibraryStore(({ filter }) => filter.text ?? '');
  const headerProps = selection.isActive
    ? {
        title: formatCount(selection.documents.length, 'selected', 'selected'),
        subtitle: formatSelection(selection.documents),
        action: <TabHeaderButton label="Done" onPress={selection.endSelection} />,
      }
    : {
        title: 'Library',
        subtitle: formatTotals(totals),
        action: (
          <TabHeaderButton
            label="Folders and labels"
            icon={FolderCog}
            onPress={() => navigation.navigate('FoldersAndLabels')}
          />
        ),
      };

  return (
    <TabHeader {...headerProps}>
      {totals?.documentCount !== 0 && (
        <SearchField
          placeholder={isNarrow ? 'Search documents' : 'Search title, source, folder or label'}
          value={searchText}
          onChangeText={(text) => updateFilter({ text })}
        />
      )}
    </TabHeader>
  );
}
