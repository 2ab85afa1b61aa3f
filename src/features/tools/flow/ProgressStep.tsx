import type { ReactNode } from 'react';

import { ProgressView } from '@/components/ProgressView';
import { Screen } from '@/components/Screen';
import { useAnnouncement } from '@/components/useAnnouncement';

import { useBackOverride } from './useBackOverride';

interface ProgressStepProps {
  title: string;
  subtitle?: string;
  fraction?: number;
  onCancel: () => void;
}

export function ProgressStep(progressProps: ProgressStepProps): ReactNode {
  useBackOverride(progressProps.onCancel);
  useAnnouncement(progressProps.title);

  return (
    <Screen isFullWidth>
      <ProgressView {...progressProps} />
    </Screen>
  );
}
