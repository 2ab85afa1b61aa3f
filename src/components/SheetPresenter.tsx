import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { clamp, Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/theme/metrics';
import { durationsMs } from '@/theme/motion';

import { useSheetRegistration } from './SheetHost';
import { SheetPhaseContext } from './SheetPhaseContext';

const CLOSED_INDEX = -1;
const FULL_HEIGHT_SNAP_POINTS = ['88%'];
const OPEN_ANIMATION = { duration: durationsMs.sheetOpen, easing: Easing.out(Easing.cubic) };
const CLOSE_ANIMATION = { duration: durationsMs.sheetClose, easing: Easing.out(Easing.cubic) };

interface SheetPresenterProps {
  /** Starts true, and becomes false once for the closing animation. */
  isOpen: boolean;
  isFullHeight: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The backdrop, frame and gestures of a ModalSheet. */
export function SheetPresenter({
  isOpen,
  isFullHeight,
  onClose,
  children,
}: SheetPresenterProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const [openPhase, setOpenPhase] = useState<'opening' | 'open'>('opening');
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: clamp(animatedIndex.get() - CLOSED_INDEX, 0, 1),
  }));

  useSheetRegistration();

  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose(CLOSE_ANIMATION);
  }, [isOpen]);

  return (
    <View
      accessibilityViewIsModal={isOpen}
      aria-hidden={!isOpen}
      style={[StyleSheet.absoluteFill, !isOpen && styles.inert]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={() => onClose()}
          style={styles.backdrop}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        // The defaults merge the whole sheet into one screen reader element.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={OPEN_ANIMATION}
        enableDynamicSizing={!isFullHeight}
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        topInset={insets.top + spacing.sm}
        keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
        keyboardBlurBehavior="restore"
        enableBlurKeyboardOnGesture
        enablePanDownToClose
        overDragResistanceFactor={0}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onChange={(index) => index > CLOSED_INDEX && setOpenPhase('open')}
        // After a programmatic close, the caller may already have opened another sheet.
        onClose={isOpen ? onClose : undefined}
        style={{ marginHorizontal: Math.max(0, (windowWidth - MAX_CONTENT_WIDTH) / 2) }}
      >
        <SheetPhaseContext value={isOpen ? openPhase : 'closing'}>{children}</SheetPhaseContext>
      </BottomSheet>
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background, styles.inert]} />;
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
  inert: { pointerEvents: 'none' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0px 0px 0px 1px ${colors.border}`,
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
