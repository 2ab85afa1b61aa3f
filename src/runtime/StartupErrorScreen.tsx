import HardDrive from 'lucide-react-native/icons/hard-drive';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { hasErrorCode } from '@/domain/errors';

interface StartupErrorScreenProps {
  error: unknown;
  isRetrying: boolean;
  onRetry: () => void;
}

export function StartupErrorScreen({
  error,
  isRetrying,
  onRetry,
}: StartupErrorScreenProps): ReactNode {
  const advice = hasErrorCode(error, 'storageFull')
    ? 'Not enough space. Free some up and try again.'
    : 'Try again, or restart your phone if this keeps happening.';
  return (
    <Screen isFullWidth>
      <ErrorState
        icon={HardDrive}
        title="Couldn’t open your Library"
        message={`${advice} Nothing has been deleted.`}
        actions={<Button label="Retry" icon={RotateCw} isLoading={isRetrying} onPress={onRetry} />}
      />
    </Screen>
  );
}
