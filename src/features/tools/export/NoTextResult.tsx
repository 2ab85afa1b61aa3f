import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { CenteredPane } from '@/components/CenteredPane';
import { Screen } from '@/components/Screen';
import { StatusMessage } from '@/components/StatusMessage';
import { useAnnouncement } from '@/components/useAnnouncement';

import { ToolNavigationBar } from '../flow/ToolNavigationBar';
import { useBackOverride } from '../flow/useBackOverride';

const TITLE = 'No text found';

export function NoTextResult({ onBack }: { onBack: () => void }): ReactNode {
  useBackOverride(onBack);
  useAnnouncement(TITLE);

  return (
    <Screen isFullWidth header={<ToolNavigationBar />}>
      <CenteredPane
        actions={<Button label="Back to options" variant="outlined" onPress={onBack} />}
      >
        <StatusMessage
          icon={ScanText}
          tone="warning"
          title={TITLE}
          message="These pages look like scans or pictures, so there is no text to export. Export PNG can save them as images."
        />
      </CenteredPane>
    </Screen>
  );
}
