import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { SpringPressable } from '@/components/SpringPressable';
import type { ToolInput } from '@/services/tools/toolInput';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/metrics';
import { springs } from '@/theme/motion';

import { getMoveAccessibilityProps } from '../moveAccessibility';
import { getCellOrigin, type GridLayout } from '../pages/gridLayout';
import { PageThumbnail } from '../pages/PageThumbnail';

interface ReorderCellProps {
  input: ToolInput;
  /** The page's number in the original document. */
  pageNumber: number;
  index: number;
  pageCount: number;
  layout: GridLayout;
  isSelected: boolean;
  isDragged: boolean;
  onPress: (pageNumber: number) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export const ReorderCell = memo(function ReorderCell({
  input,
  pageNumber,
  index,
  pageCount,
  layout,
  isSelected,
  isDragged,
  onPress,
  onMove,
}: ReorderCellProps): ReactNode {
  const styles = useStyles();
  const { x, y } = getCellOrigin(layout, index);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withSpring(x, springs.move) },
      { translateY: withSpring(y, springs.move) },
    ],
  }));

  return (
    <Animated.View style={[styles.cell, positionStyle]}>
      <SpringPressable
        aria-label={`Page ${pageNumber}, position ${index + 1} of ${pageCount}`}
        aria-selected={isSelected}
        {...getMoveAccessibilityProps(index, pageCount, onMove)}
        onPress={() => onPress(pageNumber)}
      >
        {isDragged ? (
          <View style={[styles.dropTarget, layout.pageSize]} />
        ) : (
          <PageThumbnail
            input={input}
            pageNumber={pageNumber}
            size={layout.pageSize}
            isSelected={isSelected}
          />
        )}
      </SpringPressable>
    </Animated.View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { position: 'absolute', top: 0, left: 0 },
  dropTarget: {
    borderRadius: radii.page,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
    pointerEvents: 'none',
  },
}));
