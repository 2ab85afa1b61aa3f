import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { memo, use, useEffect, useId, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { durationsMs } from '@/theme/motion';

import { SheetContent, type SheetContentProps } from './SheetContent';
import { SheetPresenter } from './SheetPresenter';
import { hideToast } from './toasts';
import { useBackHandler } from './useBackHandler';

interface ModalSheetProps extends SheetContentProps {
  isOpen: boolean;
}

const ContentFrozenWhileClosing = memo<ModalSheetProps>(
  SheetContent,
  (_, nextProps) => !nextProps.isOpen,
);

/**
 * A bottom sheet. `onClose` is called only when the user dismisses it. Its children mount anew at each
 * opening and keep their last props while it closes. They render in a portal outside the screen, so
 * they must take navigation and route values as props.
 *
 * It does not use BottomSheetModal, which stays mounted if a render coincides with its dismissal.
 */
export function ModalSheet(props: ModalSheetProps): ReactNode {
  const { isOpen, isFullHeight = false, onClose } = props;
  const sheetId = useId();
  const isMotionReduced = useReducedMotion();
  const [presentation, setPresentation] = useState({ isOpen, isClosing: false, openingCount: 0 });
  if (isOpen !== presentation.isOpen) {
    setPresentation({
      isOpen,
      isClosing: !isOpen && !isMotionReduced,
      openingCount: presentation.openingCount + Number(isOpen),
    });
  }
  useBackHandler(isOpen, onClose);

  // An incoming share changes the tab, and the sheet must not stay above the new one.
  const navigation = use(NavigationContext);
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', () => onClose()) : undefined),
    [isOpen, navigation, onClose],
  );

  useEffect(() => {
    if (!isOpen) return undefined;
    hideToast();
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isOpen]);

  useEffect(() => {
    if (!presentation.isClosing) return undefined;
    const timeoutId = setTimeout(
      () => setPresentation({ ...presentation, isClosing: false }),
      durationsMs.sheetClose,
    );
    return () => clearTimeout(timeoutId);
  }, [presentation]);

  if (!isOpen && !presentation.isClosing) return null;

  // The portal host renders its children as an array, so each one needs a unique key.
  const openingKey = `${sheetId}:${presentation.openingCount}`;
  return (
    <Portal key={openingKey}>
      <SheetPresenter
        key={openingKey}
        isOpen={isOpen}
        isFullHeight={isFullHeight}
        onClose={onClose}
      >
        <ContentFrozenWhileClosing {...props} />
      </SheetPresenter>
    </Portal>
  );
}
