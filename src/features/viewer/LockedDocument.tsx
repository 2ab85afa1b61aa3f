import { useState, type ReactNode } from 'react';

import { playErrorHaptic } from '@/components/haptics';
import { PasswordPrompt } from '@/components/PasswordPrompt';
import { Screen } from '@/components/Screen';
import { useAsyncAction } from '@/components/useAsyncAction';
import { getUserMessage } from '@/domain/errors';
import type { LibraryDocument } from '@/domain/library';
import { useServices } from '@/runtime/RuntimeProvider';
import { verifyPassword } from '@/services/documents/verifyPassword';

import { ViewerHeader } from './ViewerHeader';

interface LockedDocumentProps {
  document: LibraryDocument;
  /** Receives the verified password. */
  onUnlock: (password: string) => void;
}

export function LockedDocument({ document, onUnlock }: LockedDocumentProps): ReactNode {
  const services = useServices();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const unlock = useAsyncAction(
    async (password: string) => {
      await verifyPassword(services, document, password);
      onUnlock(password);
    },
    (error) => {
      playErrorHaptic();
      setErrorMessage(getUserMessage(error));
    },
  );

  return (
    <Screen isFullWidth header={<ViewerHeader document={document} />}>
      <PasswordPrompt error={errorMessage} isSubmitting={unlock.isRunning} onSubmit={unlock.run} />
    </Screen>
  );
}
