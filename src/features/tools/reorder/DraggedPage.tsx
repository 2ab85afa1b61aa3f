import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { playLongPressHaptic, playSelectionHaptic } from '@/components/haptics';
import { PageImage } from '@/components/PageImage';
import { SelectionIndicator } from '@/components/SelectionIndicator';
import { fitSize } from '@/domain/geometry';
import type { ToolInput } from '@/services/tools/toolInput';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import type { DragState } from './usePageDrag';
import { getCellOrigin, type GridLayout } from '../pages/gridLayout';
import { usePageImage } from '../pages/usePageImage';

const LIFTED_SCALE = 1.06;
const LIFTED_TILT_DEGREES = 3;

interface DraggedPageProps {
  input: ToolInput;
  pageNumber: number;
  toIndex: number;
  layout: GridLayout;
  gridTop: number;
  scrollOffset: SharedValue<number>;
  dragState: SharedValue<DragState | null>;
  liftProgress: SharedValue<number>;
}

/** The page that follows the finger. It lies above the scroll view, so scrolling does not move it. */
export function DraggedPage({
  input,
  pageNumber,
  toIndex,
  layout,
  gridTop,
  scrollOffset,
  dragState,
  liftProgress,
}: DraggedPageProps): ReactNode {
  const styles = useStyles();
  const { pageSize } = layout;
  const { data: image } = usePageImage(input, pageNumber, pageSize.width);
  const imageSize = image ? fitSize(image.widthPt / image.heightPt, pageSize) : pageSize;

  const isLiftedRef = useRef(false);
  useEffect(() => {
    if (isLiftedRef.current) playSelectionHaptic();
    else playLongPressHaptic();
    isLiftedRef.current = true;
  }, [toIndex]);

  const positionStyle = useAnimatedStyle(() => {
    const drag = dragState.get();
    if (!drag) return { transform: [] };
    const { startOrigin, translation } = drag;
    const cellOrigin = getCellOrigin(layout, drag.toIndex);
    const interpolateLift = (resting: number, lifted: number): number =>
      interpolate(liftProgress.get(), [0, 1], [resting, lifted]);
    return {
      transform: [
        { translateX: interpolateLift(cellOrigin.x, startOrigin.x + translation.x) },
        {
          translateY: interpolateLift(
            cellOrigin.y + gridTop - scrollOffset.get(),
            startOrigin.y + translation.y,
          ),
        },
        { scale: interpolateLift(1, LIFTED_SCALE) },
        { rotate: `${interpolateLift(0, LIFTED_TILT_DEGREES)}deg` },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.container, pageSize, positionStyle]}>
      <View style={styles.page}>
        <PageImage uri={image?.dataUri} {...imageSize} isSelected />
        <View style={styles.badge}>
          <SelectionIndicator kind="multiple" isSelected order={pageNumber} />
        </View>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  container: {
    position: 'absolute',
    top: 0,
    left: spacing.gutter,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  page: { borderRadius: radii.page, boxShadow: shadows.dragged },
  badge: { position: 'absolute', top: -10, right: -10 },
}));
