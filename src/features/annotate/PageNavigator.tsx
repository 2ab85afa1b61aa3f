import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { PageCounter } from '@/components/PageCounter';
import { spacing } from '@/theme/metrics';

interface PageNavigatorProps {
  pageNumber: number;
  pageCount: number;
  onChange: (pageNumber: number) => void;
}

export function PageNavigator({ pageNumber, pageCount, onChange }: PageNavigatorProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label="Previous page"
        disabled={pageNumber <= 1}
        onPress={() => onChange(pageNumber - 1)}
      />
      <PageCounter
        placement="inline"
        text={`${pageNumber} / ${pageCount}`}
        aria-label={`Page ${pageNumber} of ${pageCount}`}
      />
      <IconButton
        icon={ChevronRight}
        label="Next page"
        disabled={pageNumber >= pageCount}
        onPress={() => onChange(pageNumber + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
