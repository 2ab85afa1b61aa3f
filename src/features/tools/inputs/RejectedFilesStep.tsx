import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorState } from '@/components/ErrorState';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useBackHandler } from '@/components/useBackHandler';
import { getUserMessage } from '@/domain/errors';

import type { RejectedFile } from './openSelection';
import { ToolNavigationBar } from '../flow/ToolNavigationBar';

interface RejectedFilesStepProps {
  rejectedFiles: RejectedFile[];
  onChooseInput: () => void;
  /** Undefined if the tool has no other input to continue with. */
  onContinue: (() => void) | undefined;
}

export function RejectedFilesStep({
  rejectedFiles,
  onChooseInput,
  onContinue,
}: RejectedFilesStepProps): ReactNode {
  useBackHandler(onContinue !== undefined, () => onContinue?.());
  const onlyFile = rejectedFiles.length === 1 ? rejectedFiles[0] : undefined;

  return (
    <Screen isFullWidth header={<ToolNavigationBar onBack={onContinue} />}>
      <ErrorState
        icon={FileX}
        title={onlyFile ? 'Couldn’t open this file' : 'Couldn’t open these files'}
        message={onlyFile ? getUserMessage(onlyFile.error) : 'They were left out.'}
        actions={
          <>
            {onContinue && (
              <Button
                label={onlyFile ? 'Continue without it' : 'Continue without them'}
                variant="outlined"
                onPress={onContinue}
              />
            )}
            <Button label="Choose another PDF" onPress={onChooseInput} />
          </>
        }
      >
        <Card>
          {rejectedFiles.map(({ uri, name, error }, index) => (
            <ListRow
              key={uri}
              icon={FileX}
              iconColor="textSecondary"
              title={name}
              subtitle={onlyFile ? undefined : getUserMessage(error)}
              hasSeparator={index > 0}
            />
          ))}
        </Card>
      </ErrorState>
    </Screen>
  );
}
