import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCallback, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { FooterBar } from '@/components/FooterBar';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { formatCount } from '@/domain/formatCount';
import { listAllPageNumbers } from '@/domain/pageRanges';
import { reorderPages } from '@/services/tools/selectPages';
import { spacing } from '@/theme/metrics';

import { STAYS_PROTECTED_MESSAGE } from '../flow/protectionMessages';
import { ToolNavigationBar } from '../flow/ToolNavigationBar';
import type { SingleInputOptionsProps } from '../flow/toolOperation';
import { useEditHistory } from '../flow/useEditHistory';
import { announceMove } from '../moveAccessibility';
import { moveItem } from '../moveItem';
import { MoveToolbar } from './MoveToolbar';
import { ReorderGrid } from './ReorderGrid';

/** In a narrower window, the two buttons fit in one row only without the icon. */
const MIN_WIDTH_FOR_BUTTON_ICON = 360;

export function ReorderOptions({ input, isCovered, onRun }: SingleInputOptionsProps): ReactNode {
  const hasButtonIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_BUTTON_ICON;
  const {
    value: pageOrder,
    canUndo,
    applyEdit,
    undoEdit,
  } = useEditHistory(() => listAllPageNumbers(input.pageCount));
  const [selectedPageNumber, setSelectedPageNumber] = useState<number | null>(null);
  const pageCount = pageOrder.length;
  const hasSelection = selectedPageNumber !== null;
  const hasChanges =
    pageCount < input.pageCount || pageOrder.some((pageNumber, index) => pageNumber !== index + 1);

  const toggleSelection = useCallback(
    (pageNumber: number) =>
      setSelectedPageNumber((current) => (current === pageNumber ? null : pageNumber)),
    [],
  );

  const movePage = useCallback(
    (fromIndex: number, toIndex: number) => {
      if (fromIndex === toIndex) return;
      applyEdit((order) => moveItem(order, fromIndex, toIndex));
      announceMove(toIndex, pageCount);
    },
    [applyEdit, pageCount],
  );

  // The grid scrolls to follow a selected page, which would hide the page that was just dropped.
  const dropPage = useCallback(
    (fromIndex: number, toIndex: number) => {
      setSelectedPageNumber(null);
      movePage(fromIndex, toIndex);
    },
    [movePage],
  );

  function deleteSelectedPage(): void {
    applyEdit((order) => order.filter((pageNumber) => pageNumber !== selectedPageNumber));
    setSelectedPageNumber(null);
    AccessibilityInfo.announceForAccessibility(`Page ${selectedPageNumber} deleted`);
  }

  function saveOrder(): void {
    onRun(async (services, task) => ({
      type: 'document',
      document: await reorderPages(services, { input, pageNumbers: pageOrder }, task),
    }));
  }

  function getCaption(): string | null {
    if (hasSelection && pageCount === 1) return 'The last page can’t be deleted.';
    return input.encrypted ? STAYS_PROTECTED_MESSAGE : null;
  }

  const header = (
    <ToolNavigationBar
      subtitle={`${input.title} · ${formatCount(pageCount, 'page')}`}
      trailing={<IconButton icon={Undo2} label="Undo" disabled={!canUndo} onPress={undoEdit} />}
    />
  );
  const footer = (
    <FooterBar caption={getCaption()}>
      {hasSelection && pageCount > 1 && (
        <MoveToolbar
          index={pageOrder.indexOf(selectedPageNumber)}
          pageCount={pageCount}
          onMove={movePage}
        />
      )}
      <ButtonRow>
        <Button
          label="Delete page"
          variant="destructive"
          icon={hasButtonIcon ? Trash2 : undefined}
          disabled={!hasSelection || pageCount === 1}
          onPress={deleteSelectedPage}
        />
        <Button label="Save as new" disabled={!hasChanges} onPress={saveOrder} />
      </ButtonRow>
    </FooterBar>
  );

  return (
    <Screen isFullWidth header={header} footer={footer}>
      <ReorderGrid
        input={input}
        pageOrder={pageOrder}
        selectedPageNumber={selectedPageNumber}
        header={
          <AppText variant="caption" color="textSecondary" align="center" style={styles.hint}>
            Hold and drag to move a page. Tap to select it.
          </AppText>
        }
        onPagePress={toggleSelection}
        onMove={dropPage}
      />
      <DiscardChangesGuard
        isEnabled={hasChanges && !isCovered}
        message="Your new page order hasn’t been saved."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingVertical: spacing.md },
});
