import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/domain/geometry';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

import {
  FULL_PAGE_RECT,
  resizeRect,
  translateRect,
  type CropEdge,
  type CropRect,
} from './cropGeometry';

export interface CropControl {
  /** Follows the finger on the UI thread. */
  liveRect: SharedValue<CropRect>;
  /** The size of the page on screen. */
  pageSize: Size;
  /** Called once, at the end of a drag that changed the crop. */
  onCropChange: (rect: CropRect) => void;
}

/** Returns the smallest crop, as fractions of the page, whose corner handles do not overlap. */
export function getMinCropSize({ width, height }: Size): Size {
  return {
    width: Math.min(0.5, MIN_TARGET_SIZE / width),
    height: Math.min(0.5, MIN_TARGET_SIZE / height),
  };
}

/** Returns a gesture that drags `edges`, or the whole crop if `edges` is null. */
export function useCropGesture(
  { liveRect, pageSize, onCropChange }: CropControl,
  edges: CropEdge[] | null,
): PanGesture {
  const startRect = useSharedValue(FULL_PAGE_RECT);

  return useMemo(() => {
    const minSize = getMinCropSize(pageSize);
    return Gesture.Pan()
      .minDistance(0)
      .maxPointers(1)
      .onStart(() => {
        startRect.set(liveRect.get());
      })
      .onUpdate(({ translationX, translationY }) => {
        const delta = { x: translationX / pageSize.width, y: translationY / pageSize.height };
        const rect = startRect.get();
        liveRect.set(edges ? resizeRect(rect, edges, delta, minSize) : translateRect(rect, delta));
      })
      .onEnd(() => {
        const { left, top, right, bottom } = startRect.get();
        const rect = liveRect.get();
        const isUnchanged =
          rect.left === left && rect.top === top && rect.right === right && rect.bottom === bottom;
        if (!isUnchanged) scheduleOnRN(onCropChange, rect);
      });
  }, [edges, liveRect, onCropChange, pageSize, startRect]);
}
