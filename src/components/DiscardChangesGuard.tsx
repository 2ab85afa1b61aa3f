import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardChangesGuardProps {
  isEnabled: boolean;
  message: string;
}

/** Asks before the screen is removed, whether by a button, the Android back action or a gesture. */
export function DiscardChangesGuard({ isEnabled, message }: DiscardChangesGuardProps): ReactNode {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setPendingAction(data.action));

  function discardChanges(): void {
    setPendingAction(null);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  return (
    <ConfirmationSheet
      isOpen={pendingAction !== null}
      title="Discard your changes?"
      message={message}
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={discardChanges}
      onClose={() => setPendingAction(null)}
    />
  );
}
