import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { FailureState } from '@/components/FailureState';
import { playErrorHaptic } from '@/components/haptics';
import { Screen } from '@/components/Screen';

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
      <FailureState
        title={title}
        error={error}
        actions={<Button label="Back to options" variant="outlined" onPress={onDismiss} />}
        onRetry={onRetry}
      />
    </Screen>
  );
}
