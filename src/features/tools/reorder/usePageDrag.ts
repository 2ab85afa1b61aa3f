import { useCallback, useEffect, useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useFrameCallback,
  useSharedValue,
  withTiming,
  type AnimatedRef,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampValue, type Point } from '@/domain/geometry';
import { durationsMs } from '@/theme/motion';

import { getAutoScrollVelocity } from './autoScroll';
import { getCellIndex, getCellOrigin, type GridLayout } from '../pages/gridLayout';

const LONG_PRESS_MS = 250;

/** Limits the distance scrolled after a dropped frame. */
const MAX_FRAME_DURATION_MS = 50;

interface PageMove {
  fromIndex: number;
  toIndex: number;
}

/** Positions are relative to the viewport, so they do not change while the grid scrolls. */
export interface DragState extends PageMove {
  startOrigin: Point;
  startTouchY: number;
  translation: Point;
  isReleased: boolean;
}

interface PageDragOptions {
  layout: GridLayout;
  pageCount: number;
  /** The offset of the grid within the scroll content. */
  gridTop: number;
  viewportHeight: number;
  maxScrollOffset: number;
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  onDrop: (fromIndex: number, toIndex: number) => void;
}

interface PageDrag {
  /** Belongs on the view that holds the cells. */
  gesture: PanGesture;
  /** The move that releasing the page would make. It changes only when the target cell does. */
  pendingMove: PageMove | null;
  dragState: SharedValue<DragState | null>;
  /** 0 while the page rests in its cell, and 1 while it follows the finger. */
  liftProgress: SharedValue<number>;
}

/** Tracks a drag and scrolls near the viewport's ends, on the UI thread. */
export function usePageDrag({
  layout,
  pageCount,
  gridTop,
  viewportHeight,
  maxScrollOffset,
  scrollViewRef,
  scrollOffset,
  onDrop,
}: PageDragOptions): PageDrag {
  const [pendingMove, setPendingMove] = useState<PageMove | null>(null);
  const dragState = useSharedValue<DragState | null>(null);
  const liftProgress = useSharedValue(0);

  const gesture = useMemo(() => {
    function finishDrag(fromIndex: number, toIndex: number): void {
      setPendingMove(null);
      onDrop(fromIndex, toIndex);
    }

    return Gesture.Pan()
      .activateAfterLongPress(LONG_PRESS_MS)
      .onStart(({ x, y }) => {
        const index = getCellIndex(layout, { x, y });
        if (index >= pageCount) return;
        const origin = getCellOrigin(layout, index);
        const viewportOffset = gridTop - scrollOffset.get();
        const move = { fromIndex: index, toIndex: index };
        dragState.set({
          ...move,
          startOrigin: { x: origin.x, y: origin.y + viewportOffset },
          startTouchY: y + viewportOffset,
          translation: { x: 0, y: 0 },
          isReleased: false,
        });
        liftProgress.set(withTiming(1, { duration: durationsMs.fade }));
        scheduleOnRN(setPendingMove, move);
      })
      .onUpdate(({ translationX, translationY }) => {
        const drag = dragState.get();
        if (!drag || drag.isReleased) return;
        dragState.set({ ...drag, translation: { x: translationX, y: translationY } });
      })
      .onEnd((_, isSuccessful) => {
        const drag = dragState.get();
        if (!drag || drag.isReleased) return;
        const { fromIndex } = drag;
        const toIndex = isSuccessful ? drag.toIndex : fromIndex;
        dragState.set({ ...drag, toIndex, isReleased: true });
        liftProgress.set(
          withTiming(0, { duration: durationsMs.fade }, () =>
            scheduleOnRN(finishDrag, fromIndex, toIndex),
          ),
        );
      });
  }, [dragState, gridTop, layout, liftProgress, onDrop, pageCount, scrollOffset]);

  const advanceDrag = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const drag = dragState.get();
      if (!drag || drag.isReleased) return;
      const { startOrigin, translation } = drag;

      const velocity = getAutoScrollVelocity(drag.startTouchY + translation.y, viewportHeight);
      // A page that is picked up near an edge does not scroll until it moves towards that edge.
      if (velocity * translation.y > 0) {
        const distance = velocity * Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS);
        scrollTo(
          scrollViewRef,
          0,
          clampValue(scrollOffset.get() + distance, 0, maxScrollOffset),
          false,
        );
      }

      const cellIndex = getCellIndex(layout, {
        x: startOrigin.x + translation.x + layout.columnPitch / 2,
        y: startOrigin.y + translation.y + layout.rowPitch / 2 + scrollOffset.get() - gridTop,
      });
      const toIndex = Math.min(cellIndex, pageCount - 1);
      if (toIndex === drag.toIndex) return;
      dragState.set({ ...drag, toIndex });
      scheduleOnRN(setPendingMove, { fromIndex: drag.fromIndex, toIndex });
    },
    [
      dragState,
      gridTop,
      layout,
      maxScrollOffset,
      pageCount,
      scrollOffset,
      scrollViewRef,
      viewportHeight,
    ],
  );

  const frameCallback = useFrameCallback(advanceDrag, false);
  const isDragging = pendingMove !== null;
  useEffect(() => frameCallback.setActive(isDragging), [frameCallback, isDragging]);

  return { gesture, pendingMove, dragState, liftProgress };
}
