import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Point } from '@/domain/geometry';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TARGET_SIZE, radii } from '@/theme/metrics';

import { resizeRect, type CropEdge, type CropRect } from './cropGeometry';
import { getMinCropSize, useCropGesture, type CropControl } from './useCropGesture';

/** The fraction of the page by which a screen reader's adjustment moves an edge. */
const ADJUSTMENT_STEP = 0.02;

const CORNER_SIZE = { width: 16, height: 16 };
const HORIZONTAL_SIZE = { width: 28, height: 8 };
const VERTICAL_SIZE = { width: 8, height: 28 };

interface HandleDescription {
  edges: [CropEdge] | [CropEdge, CropEdge];
  /** The handle's position, as fractions of the crop. */
  anchor: Point;
  size: typeof CORNER_SIZE;
}

/** The corners come last, so that they receive the touch where targets overlap. */
export const CROP_HANDLES: HandleDescription[] = [
  { edges: ['top'], anchor: { x: 0.5, y: 0 }, size: HORIZONTAL_SIZE },
  { edges: ['left'], anchor: { x: 0, y: 0.5 }, size: VERTICAL_SIZE },
  { edges: ['right'], anchor: { x: 1, y: 0.5 }, size: VERTICAL_SIZE },
  { edges: ['bottom'], anchor: { x: 0.5, y: 1 }, size: HORIZONTAL_SIZE },
  { edges: ['top', 'left'], anchor: { x: 0, y: 0 }, size: CORNER_SIZE },
  { edges: ['top', 'right'], anchor: { x: 1, y: 0 }, size: CORNER_SIZE },
  { edges: ['bottom', 'left'], anchor: { x: 0, y: 1 }, size: CORNER_SIZE },
  { edges: ['bottom', 'right'], anchor: { x: 1, y: 1 }, size: CORNER_SIZE },
];

interface CropHandleProps extends HandleDescription {
  cropRect: CropRect;
  control: CropControl;
}

function getEdgeAccessibilityProps(
  edge: CropEdge,
  cropRect: CropRect,
  { pageSize, onCropChange }: CropControl,
): AccessibilityProps {
  const isLeadingEdge = edge === 'left' || edge === 'top';
  const trimmedFraction = isLeadingEdge ? cropRect[edge] : 1 - cropRect[edge];
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': `Crop ${edge} edge`,
    'aria-valuetext': `${Math.round(trimmedFraction * 100)}% trimmed`,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => {
      const isInward = nativeEvent.actionName === 'increment';
      const step = isInward === isLeadingEdge ? ADJUSTMENT_STEP : -ADJUSTMENT_STEP;
      onCropChange(resizeRect(cropRect, [edge], { x: step, y: step }, getMinCropSize(pageSize)));
    },
  };
}

/** Its parent extends beyond the page by half a target on each side. */
export function CropHandle({ edges, anchor, size, cropRect, control }: CropHandleProps): ReactNode {
  const styles = useStyles();
  const { liveRect, pageSize } = control;
  const gesture = useCropGesture(control, edges);
  const positionStyle = useAnimatedStyle(() => {
    const { left, top, right, bottom } = liveRect.get();
    return {
      transform: [
        { translateX: (left + (right - left) * anchor.x) * pageSize.width },
        { translateY: (top + (bottom - top) * anchor.y) * pageSize.height },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        {...(edges.length === 1 && getEdgeAccessibilityProps(edges[0], cropRect, control))}
        style={[styles.target, positionStyle]}
      >
        <View style={[styles.mark, size]} />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: {
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.pageAccent,
    backgroundColor: colors.page,
  },
}));
