import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ToolInput } from '@/services/tools/toolInput';
import { spacing } from '@/theme/metrics';

import { createGridLayout, type GridLayout, type GridSpacing } from './gridLayout';
import { usePageImage } from './usePageImage';

/** Lays out a grid between the screen's gutters, with cells in the proportions of the first page. */
export function useGridLayout(
  input: ToolInput,
  gridSpacing: GridSpacing,
  maxScreenWidth = Infinity,
): GridLayout {
  const { left, right } = useSafeAreaInsets();
  const screenWidth = Math.min(useWindowDimensions().width - left - right, maxScreenWidth);
  const width = screenWidth - 2 * spacing.gutter;
  const { data: firstPage } = usePageImage(
    input,
    1,
    createGridLayout(width, gridSpacing).pageSize.width,
  );
  const aspectRatio = firstPage && firstPage.widthPt / firstPage.heightPt;

  return useMemo(
    () => createGridLayout(width, gridSpacing, aspectRatio),
    [width, gridSpacing, aspectRatio],
  );
}
