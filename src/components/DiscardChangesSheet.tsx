import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardChangesSheetProps {
  hasChanges: boolean;
  message: string;
}

/** Asks before the screen is removed while `hasChanges`, whichever control or gesture removes it. */
export function DiscardChangesSheet({ hasChanges, message }: DiscardChangesSheetProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      title="Discard changes?"
      message={message}
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
