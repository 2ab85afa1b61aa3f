import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';
import { durationsMs } from '@/theme/motion';

import { useBackHandler } from './useBackHandler';

const MAX_SHEET_WIDTH = 560;
const FULL_HEIGHT_SNAP_POINTS = ['88%'];
const OPEN_ANIMATION = { duration: durationsMs.sheetOpen, easing: Easing.out(Easing.cubic) };
const CLOSE_ANIMATION = { duration: durationsMs.sheetClose, easing: Easing.out(Easing.cubic) };

interface SheetPresenterProps {
  isOpen: boolean;
  isFullHeight: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Drives one opening and closing of BottomSheetModal, whose interface is imperative. */
export function SheetPresenter({
  isOpen,
  isFullHeight,
  onClose,
  children,
}: SheetPresenterProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetModal>(null);
  useBackHandler(isOpen, onClose);

  // A layout effect runs before the portal's update, so a closing sheet keeps its last content.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    if (isOpen) sheetRef.current?.present();
    else sheetRef.current?.dismiss(CLOSE_ANIMATION);
  }, [isOpen]);

  // onDismiss also follows a programmatic close, by which time the caller may have opened another sheet.
  const onUserDismissRef = useRef<(() => void) | null>(null);
  useLayoutEffect(() => {
    onUserDismissRef.current = isOpen ? onClose : null;
    return () => {
      onUserDismissRef.current = null;
    };
  }, [isOpen, onClose]);
  const handleDismiss = useCallback(() => onUserDismissRef.current?.(), []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      // The defaults merge the whole sheet into one screen reader element.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={OPEN_ANIMATION}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      topInset={insets.top + spacing.sm}
      keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
      style={{ marginHorizontal: Math.max(0, (windowWidth - MAX_SHEET_WIDTH) / 2) }}
    >
      {children}
    </BottomSheetModal>
  );
}

function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessibilityLabel="Dismiss"
      accessibilityHint="Closes the sheet"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handleArea: { alignItems: 'center', paddingVertical: spacing.sm },
  handle: {
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.borderStrong,
    opacity: 0.5,
  },
}));
