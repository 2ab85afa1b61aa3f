import FileCode from 'lucide-react-native/icons/file-code';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { CenteredPane } from '@/components/CenteredPane';
import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { StatusMessage } from '@/components/StatusMessage';

const EXCERPT_LENGTH = 400;

interface LargeDraftSummaryProps {
  text: string;
  /** Restores the text from before the change that made the draft too long to edit. */
  onUndo?: () => void;
  onClear: () => void;
}

export function LargeDraftSummary({ text, onUndo, onClear }: LargeDraftSummaryProps): ReactNode {
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  return (
    <CenteredPane
      actions={
        <ButtonRow>
          {onUndo && <Button label="Undo" icon={Undo2} variant="outlined" onPress={onUndo} />}
          <Button
            label="Clear draft"
            icon={Trash2}
            variant="destructive"
            onPress={() => setIsConfirmationOpen(true)}
          />
        </ButtonRow>
      }
    >
      <StatusMessage
        icon={FileCode}
        title="Too long to edit here"
        message="All of it is kept and ready to preview."
      />
      <Card isPadded>
        <AppText variant="code" color="textSecondary" numberOfLines={6}>
          {text.slice(0, EXCERPT_LENGTH)}
        </AppText>
      </Card>
      <ConfirmationSheet
        isOpen={isConfirmationOpen}
        title="Clear the draft?"
        message="Its text will be removed from the editor. This cannot be undone."
        confirmLabel="Clear"
        onConfirm={onClear}
        onClose={() => setIsConfirmationOpen(false)}
      />
    </CenteredPane>
  );
}
