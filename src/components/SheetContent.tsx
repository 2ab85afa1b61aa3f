import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useBottomPadding } from './useBottomPadding';

const ONE_BUTTON_FOOTER_HEIGHT = 68;

export interface SheetContentProps {
  onClose: () => void;
  /** Shown beside a close button. A sheet without a title needs `aria-label`. */
  title?: string;
  subtitle?: string;
  'aria-label'?: string;
  /** Stays visible below the content. */
  footer?: ReactNode;
  /** Gives the sheet a fixed height and no scroll view, for children that hold a BottomSheetFlatList. */
  isFullHeight?: boolean;
  children: ReactNode;
}

export function SheetContent({
  onClose,
  title,
  subtitle,
  'aria-label': accessibleLabel = title,
  footer,
  isFullHeight = false,
  children,
}: SheetContentProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomPadding(), spacing.lg);
  const [footerHeight, setFooterHeight] = useState(ONE_BUTTON_FOOTER_HEIGHT + paddingBottom);

  // The sheet takes its height from the scroll content, so the footer overlays padding of its own height.
  const blocks = (
    <View
      style={[
        styles.blocks,
        isFullHeight && styles.fill,
        { paddingBottom: footer ? footerHeight : paddingBottom },
      ]}
    >
      {title !== undefined && (
        <View>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="title" numberOfLines={2} style={styles.fill}>
              {title}
            </AppText>
            <IconButton icon={X} color="textSecondary" label="Close" onPress={onClose} />
          </View>
          {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
        </View>
      )}
      {children}
    </View>
  );

  return (
    <View
      role="dialog"
      aria-label={accessibleLabel}
      onAccessibilityEscape={onClose}
      style={styles.fill}
    >
      {isFullHeight ? (
        blocks
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{blocks}</BottomSheetScrollView>
      )}
      {Boolean(footer) && (
        <View
          style={[styles.footer, { paddingBottom }]}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  blocks: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
  },
}));
