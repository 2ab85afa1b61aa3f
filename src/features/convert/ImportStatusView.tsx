import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { FailureState } from '@/components/FailureState';
import { NavigationBar } from '@/components/NavigationBar';
import { ProgressView } from '@/components/ProgressView';
import { Screen } from '@/components/Screen';
import { useBackHandler } from '@/components/useBackHandler';
import type { AppError } from '@/domain/errors';

interface ImportStatusViewProps {
  fileName: string;
  /** Null while the import is running. */
  error: AppError | null;
  onPickFile: () => void;
  onClose: () => void;
}

/** Replaces the Convert tab while a slow import runs, and after an import fails. */
export function ImportStatusView({
  fileName,
  error,
  onPickFile,
  onClose,
}: ImportStatusViewProps): ReactNode {
  useBackHandler(useIsFocused(), onClose);
  return (
    <Screen
      isFullWidth
      header={<NavigationBar title="Import file" subtitle={fileName} onBack={onClose} />}
    >
      {error ? (
        <FailureState
          title="Couldn’t import this file"
          error={error}
          actions={<Button label="Choose another file" onPress={onPickFile} />}
        />
      ) : (
        <ProgressView
          title="Importing your file"
          subtitle="The file stays on this device."
          onCancel={onClose}
        />
      )}
    </Screen>
  );
}
