import { useState, type ReactNode } from 'react';

import { SheetContent, type SheetContentProps } from './SheetContent';
import { SheetPresenter } from './SheetPresenter';

interface ModalSheetProps extends SheetContentProps {
  isOpen: boolean;
}

/**
 * A bottom sheet. `onClose` is called only when the user dismisses it. Its children mount anew at each
 * opening and keep their last props while it closes. They render in a portal outside the screen, so
 * they must take navigation and route values as props.
 */
export function ModalSheet({ isOpen, ...contentProps }: ModalSheetProps): ReactNode {
  const [presentation, setPresentation] = useState({ isOpen: false, count: 0 });
  if (isOpen !== presentation.isOpen) {
    setPresentation({ isOpen, count: presentation.count + Number(isOpen) });
  }
  if (presentation.count === 0) return null;

  // BottomSheetModal ignores present() while it is closing, so each opening has its own instance.
  return (
    <SheetPresenter
      key={presentation.count}
      isOpen={isOpen}
      isFullHeight={contentProps.isFullHeight ?? false}
      onClose={contentProps.onClose}
    >
      <SheetContent {...contentProps} />
    </SheetPresenter>
  );
}
