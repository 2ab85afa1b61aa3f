import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

interface PageArrowsProps {
  pageCount: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Turns the pages from the bottom corners of its parent. */
export function PageArrows({ pageCount, selectedIndex, onSelect }: PageArrowsProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        label="Previous page"
        disabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
        style={[styles.button, styles.previous]}
      />
      <IconButton
        icon={ChevronRight}
        label="Next page"
        disabled={selectedIndex === pageCount - 1}
        onPress={() => onSelect(selectedIndex + 1)}
        style={[styles.button, styles.next]}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    position: 'absolute',
    bottom: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceFloating,
    boxShadow: shadows.control,
  },
  previous: { left: spacing.sm },
  next: { right: spacing.sm },
}));
