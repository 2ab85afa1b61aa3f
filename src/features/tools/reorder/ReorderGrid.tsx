import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedRef,
  useScrollOffset,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampValue } from '@/domain/geometry';
import type { ToolInput } from '@/services/tools/toolInput';
import { spacing } from '@/theme/metrics';

import { getIndexAfterMove } from '../moveItem';
import { DraggedPage } from './DraggedPage';
import { ReorderCell } from './ReorderCell';
import { usePageDrag } from './usePageDrag';
import { getCellOrigin, getGridHeight } from '../pages/gridLayout';
import { useGridLayout } from '../pages/useGridLayout';

const GRID_SPACING = { preferredPageWidth: 106, columnGap: 20, rowGap: 16 };

/** Rows that are mounted beyond each end of the viewport. */
const OVERSCAN_ROW_COUNT = 1;

interface ReorderGridProps {
  input: ToolInput;
  pageOrder: number[];
  selectedPageNumber: number | null;
  /** Scrolls with the grid. */
  header: ReactNode;
  onPagePress: (pageNumber: number) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/**
 * A grid that mounts only the rows in view. react-native-sortables mounts and measures every item,
 * each with its own gesture and shared values, so its cost grows with the page count.
 */
export function ReorderGrid({
  input,
  pageOrder,
  selectedPageNumber,
  header,
  onPagePress,
  onMove,
}: ReorderGridProps): ReactNode {
  const layout = useGridLayout(input, GRID_SPACING);
  const { columnCount, rowPitch } = layout;
  const pageCount = pageOrder.length;
  const gridHeight = getGridHeight(layout, pageCount);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [gridTop, setGridTop] = useState(0);
  const [topRowIndex, setTopRowIndex] = useState(0);

  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollViewRef);
  useAnimatedReaction(
    () => Math.floor((scrollOffset.get() - gridTop) / rowPitch),
    (rowIndex, previousRowIndex) => {
      if (rowIndex !== previousRowIndex) scheduleOnRN(setTopRowIndex, rowIndex);
    },
  );

  const { gesture, pendingMove, dragState, liftProgress } = usePageDrag({
    layout,
    pageCount,
    gridTop,
    viewportHeight,
    maxScrollOffset: Math.max(0, gridTop + gridHeight - viewportHeight),
    scrollViewRef,
    scrollOffset,
    onDrop: onMove,
  });
  const draggedPageNumber = pendingMove ? pageOrder[pendingMove.fromIndex] : undefined;

  const scrollCellIntoView = useEffectEvent((index: number) => {
    const cellTop = gridTop + getCellOrigin(layout, index).y;
    const y = clampValue(
      scrollOffset.get(),
      cellTop + rowPitch - viewportHeight,
      cellTop - gridTop,
    );
    // An animation over a longer distance would mount every row on the way.
    scrollViewRef.current?.scrollTo({
      y,
      animated: Math.abs(y - scrollOffset.get()) < viewportHeight,
    });
  });
  const selectedIndex = pageOrder.findIndex((pageNumber) => pageNumber === selectedPageNumber);
  useEffect(() => {
    if (selectedIndex !== -1) scrollCellIntoView(selectedIndex);
  }, [selectedIndex, viewportHeight]);

  const visibleRowCount = Math.ceil(viewportHeight / rowPitch) + 1;
  const startIndex = (topRowIndex - OVERSCAN_ROW_COUNT) * columnCount;
  const endIndex = (topRowIndex + visibleRowCount + OVERSCAN_ROW_COUNT) * columnCount;

  function renderCell(pageNumber: number, index: number): ReactNode {
    const isDragged = pageNumber === draggedPageNumber;
    // The dragged cell is the target of the touch, so it stays mounted however far the grid scrolls.
    if (!isDragged && (index < startIndex || index >= endIndex)) return null;
    return (
      <ReorderCell
        key={pageNumber}
        input={input}
        pageNumber={pageNumber}
        index={
          pendingMove ? getIndexAfterMove(index, pendingMove.fromIndex, pendingMove.toIndex) : index
        }
        pageCount={pageCount}
        layout={layout}
        isSelected={pageNumber === selectedPageNumber}
        isDragged={isDragged}
        onPress={onPagePress}
        onMove={onMove}
      />
    );
  }

  return (
    <View
      style={styles.viewport}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <View onLayout={(event) => setGridTop(event.nativeEvent.layout.height)}>{header}</View>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={{ height: gridHeight }}>
            {pageOrder.map(renderCell)}
          </View>
        </GestureDetector>
      </Animated.ScrollView>
      {pendingMove && draggedPageNumber !== undefined && (
        <DraggedPage
          input={input}
          pageNumber={draggedPageNumber}
          toIndex={pendingMove.toIndex}
          layout={layout}
          gridTop={gridTop}
          scrollOffset={scrollOffset}
          dragState={dragState}
          liftProgress={liftProgress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { paddingHorizontal: spacing.gutter },
});
