import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { getErrorIcon } from '@/components/errorIcons';
import { ErrorState } from '@/components/ErrorState';
import { playErrorHaptic } from '@/components/haptics';
import { Screen } from '@/components/Screen';
import { getUserMessage, toAppError } from '@/domain/errors';

import { ToolNavigationBar } from './ToolNavigationBar';
import { useBackOverride } from './useBackOverride';

interface FailureStepProps {
  title: string;
  error: unknown;
  onRetry: () => void;
  onDismiss: () => void;
}

export function FailureStep({ title, error, onRetry, onDismiss }: FailureStepProps): ReactNode {
  useBackOverride(onDismiss);
  useEffect(playErrorHaptic, []);

  return (
    <Screen isFullWidth header={<ToolNavigationBar />}>
      <ErrorState
        icon={getErrorIcon(toAppError(error).code)}
        title={title}
        message={getUserMessage(error)}
        actions={
          <>
            <Button label="Back to options" variant="outlined" onPress={onDismiss} />
            <Button label="Retry" icon={RotateCw} onPress={onRetry} />
          </>
        }
      />
    </Screen>
  );
}
