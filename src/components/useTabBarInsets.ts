import { spacing } from '@/theme/metrics';

import { useBottomPadding } from './useBottomPadding';

const TAB_BAR_HEIGHT = 64;
const BOTTOM_PADDING_OVERLAP = 10;

interface TabBarInsets {
  /** From the bottom of the screen to the bottom of the bar. */
  bottomOffset: number;
  /** The bottom padding that lets scroll content clear the bar. */
  contentPadding: number;
}

export function useTabBarInsets(): TabBarInsets {
  const bottomOffset = Math.max(useBottomPadding() - BOTTOM_PADDING_OVERLAP, spacing.md);
  return { bottomOffset, contentPadding: bottomOffset + TAB_BAR_HEIGHT + spacing.lg };
}
