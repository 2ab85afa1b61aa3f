import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/metrics';

const MAX_GESTURE_BAR_INSET = 34;

/** The space below the lowest control. A gesture bar's inset includes a margin; a button bar's does not. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const paddedInset = bottom + spacing.md;
  return bottom > MAX_GESTURE_BAR_INSET
    ? paddedInset
    : Math.min(paddedInset, MAX_GESTURE_BAR_INSET);
}
