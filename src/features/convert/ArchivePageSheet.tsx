import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import FileCode from 'lucide-react-native/icons/file-code';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ArchivePage } from '@/bridge/engine/importOperations';
import { Button } from '@/components/Button';
import { CardSegment } from '@/components/CardSegment';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ModalSheet } from '@/components/ModalSheet';
import { isIndexPath } from '@/domain/archivePaths';
import { formatCount } from '@/domain/formatCount';
import { formatSize } from '@/domain/formatSize';

/** A longer list is virtualized in a full-height sheet. */
const MAX_STATIC_ROW_COUNT = 12;

interface ArchivePageSheetProps {
  /** Null closes the sheet. */
  archive: { fileName: string; pages: ArchivePage[] } | null;
  onChoose: (entryPath: string) => void;
  onClose: () => void;
}

export function ArchivePageSheet({ archive, onChoose, onClose }: ArchivePageSheetProps): ReactNode {
  const { fileName = '', pages = [] } = archive ?? {};
  const [pressedPage, setPressedPage] = useState<ArchivePage | null>(null);
  const selectedPage = pages.find((page) => page === pressedPage) ?? pages[0];
  const isVirtualized = pages.length > MAX_STATIC_ROW_COUNT;
  const indexName = pages.some(({ path }) => isIndexPath(path)) ? 'main index.html' : 'index.html';

  function renderPage({ item: page, index }: { item: ArchivePage; index: number }): ReactElement {
    const segments = page.path.split('/');
    const directory = segments.slice(0, -1).join('/') || 'Top level';
    return (
      <CardSegment key={page.path} isFirst={index === 0} isLast={index === pages.length - 1}>
        <ChoiceRow
          icon={FileCode}
          title={segments.at(-1) ?? page.path}
          subtitle={`${directory} · ${formatSize(page.sizeBytes)}`}
          isSelected={page === selectedPage}
          hasSeparator={index > 0}
          onPress={() => setPressedPage(page)}
        />
      </CardSegment>
    );
  }

  return (
    <ModalSheet
      isOpen={archive !== null}
      isFullHeight={isVirtualized}
      title="Choose a page to convert"
      subtitle={`${fileName} has no ${indexName}.\nPick one of its ${formatCount(pages.length, 'HTML file')}.`}
      footer={
        selectedPage && <Button label="Preview" onPress={() => onChoose(selectedPage.path)} />
      }
      onClose={onClose}
    >
      {isVirtualized ? (
        <BottomSheetFlatList
          role="radiogroup"
          data={pages}
          extraData={selectedPage}
          keyExtractor={(page: ArchivePage) => page.path}
          renderItem={renderPage}
        />
      ) : (
        <View role="radiogroup">{pages.map((item, index) => renderPage({ item, index }))}</View>
      )}
    </ModalSheet>
  );
}
