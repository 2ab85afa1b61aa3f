import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import PenLine from 'lucide-react-native/icons/pen-line';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState, type ReactNode } from 'react';

import { FooterBar } from '@/components/FooterBar';
import { ListRow } from '@/components/ListRow';
import { ToolbarItem } from '@/components/ToolbarItem';
import { useAsyncAction } from '@/components/useAsyncAction';
import type { DocumentListItem } from '@/domain/libraryQuery';
import { useAdapters, useServices } from '@/runtime/RuntimeProvider';
import { printDocument } from '@/services/documents/printDocument';
import { shareDocument } from '@/services/documents/shareDocument';

import { NotesSheet } from '../annotate/NotesSheet';
import { DocumentActionSheets } from '../library/actions/DocumentActionSheets';
import { ToolPickerSheet } from '../tools/ToolPickerSheet';

interface ViewerToolbarProps {
  document: DocumentListItem;
  password: string | undefined;
  pageNumber: number;
  onSelectPage: (pageNumber: number) => void;
}

export function ViewerToolbar({
  document,
  password,
  pageNumber,
  onSelectPage,
}: ViewerToolbarProps): ReactNode {
  const navigation = useNavigation();
  const services = useServices();
  const { sharing } = useAdapters();
  const [openSheet, setOpenSheet] = useState<'tools' | 'more' | 'notes' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const share = useAsyncAction(() => shareDocument(services, sharing, document));
  const print = useAsyncAction(() => printDocument(services, document, password));
  const documentId = document.id;

  function showNotePage(notePageNumber: number): void {
    closeSheet();
    onSelectPage(notePageNumber);
  }

  return (
    <>
      <FooterBar layout="toolbar">
        <ToolbarItem icon={Share} label="Share" disabled={share.isRunning} onPress={share.run} />
        <ToolbarItem icon={Printer} label="Print" disabled={print.isRunning} onPress={print.run} />
        <ToolbarItem
          icon={PenLine}
          label="Annotate"
          onPress={() => navigation.navigate('Annotate', { documentId, pageNumber, password })}
        />
        <ToolbarItem icon={LayoutGrid} label="Tools" onPress={() => setOpenSheet('tools')} />
        <ToolbarItem icon={Ellipsis} label="More" onPress={() => setOpenSheet('more')} />
      </FooterBar>
      <ToolPickerSheet
        isOpen={openSheet === 'tools'}
        documentId={documentId}
        password={password}
        onClose={closeSheet}
      />
      <DocumentActionSheets
        isOpen={openSheet === 'more'}
        document={document}
        onClose={closeSheet}
        rows={
          <ListRow
            icon={StickyNote}
            title="Notes"
            hasChevron
            hasSeparator
            onPress={() => setOpenSheet('notes')}
          />
        }
      />
      <NotesSheet
        isOpen={openSheet === 'notes'}
        document={document}
        password={password}
        onSelectPage={showNotePage}
        onClose={closeSheet}
      />
    </>
  );
}
