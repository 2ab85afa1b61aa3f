import { useState } from 'react';

import type { TextSelection } from '@/domain/codeDraft';

export interface TextSelectionControl {
  selection: TextSelection;
  /** The input's `selection` prop. It is set only after `moveCursor`, since a controlled cursor lags behind typing. */
  requestedSelection: TextSelection | undefined;
  recordSelection: (selection: TextSelection) => void;
  moveCursor: (offset: number) => void;
}

export function useTextSelection(initialOffset: number): TextSelectionControl {
  const [{ selection, isRequested }, setState] = useState({
    selection: { start: initialOffset, end: initialOffset },
    isRequested: false,
  });
  return {
    selection,
    requestedSelection: isRequested ? selection : undefined,
    recordSelection: (nextSelection) => setState({ selection: nextSelection, isRequested: false }),
    moveCursor: (offset) =>
      setState({ selection: { start: offset, end: offset }, isRequested: true }),
  };
}
