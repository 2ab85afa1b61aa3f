import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { CenteredPane } from '@/components/CenteredPane';
import { Screen } from '@/components/Screen';
import { StatusMessage } from '@/components/StatusMessage';
import type { ToolId } from '@/domain/routes';

import { ToolNavigationBar } from '../flow/ToolNavigationBar';
import { acceptsMultipleInputs, TOOLS } from '../toolCatalog';

interface NoInputStepProps {
  toolId: ToolId;
  onChooseInput: () => void;
}

export function NoInputStep({ toolId, onChooseInput }: NoInputStepProps): ReactNode {
  const { icon, tone } = TOOLS[toolId];
  return (
    <Screen isFullWidth header={<ToolNavigationBar />}>
      <CenteredPane>
        <StatusMessage
          icon={icon}
          tone={tone}
          title="Nothing chosen yet"
          message="Choose from your Library or from the files on this device."
          action={
            <Button
              label={acceptsMultipleInputs(toolId) ? 'Choose PDFs' : 'Choose a PDF'}
              onPress={onChooseInput}
            />
          }
        />
      </CenteredPane>
    </Screen>
  );
}
