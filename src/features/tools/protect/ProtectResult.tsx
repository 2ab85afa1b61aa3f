import { StackActions, useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CenteredPane } from '@/components/CenteredPane';
import { InlineNotice } from '@/components/InlineNotice';
import { Screen } from '@/components/Screen';
import { StatusMessage } from '@/components/StatusMessage';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useIsShortWindow } from '@/components/useIsShortWindow';
import type { LibraryDocument } from '@/domain/library';
import { DeleteDocumentsSheet } from '@/features/library/actions/DeleteDocumentsSheet';
import { LibraryDocumentRow } from '@/features/library/LibraryDocumentRow';
import type { ToolInput } from '@/services/tools/toolInput';
import { spacing } from '@/theme/metrics';

import { ToolNavigationBar } from '../flow/ToolNavigationBar';

const TITLE = 'Your PDF is protected';

interface ProtectResultProps {
  document: LibraryDocument;
  password: string;
  original: ToolInput;
}

function describeOriginal({ encrypted, document }: ToolInput): string {
  const subject = encrypted ? 'The original, with its old password,' : 'The unprotected original';
  return `${subject} is still in your ${document ? 'Library' : 'files'}.`;
}

export function ProtectResult({ document, password, original }: ProtectResultProps): ReactNode {
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  useAnnouncement(`${TITLE}. ${describeOriginal(original)}`);

  function openDocument(): void {
    navigation.dispatch(StackActions.replace('Viewer', { documentId: document.id, password }));
  }

  const actions = (
    <>
      {original.document && (
        <Button
          label="Delete original"
          variant="destructive"
          icon={Trash2}
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      )}
      <Button label="Open protected PDF" onPress={openDocument} />
    </>
  );

  return (
    <Screen isFullWidth header={<ToolNavigationBar />}>
      <CenteredPane actions={actions}>
        <StatusMessage
          icon={ShieldCheck}
          tone="success"
          title={TITLE}
          message="The copy opens only with your password, in any PDF app."
        />
        <View style={styles.original}>
          <InlineNotice tone="warning" message={describeOriginal(original)} />
          {original.document && !isShortWindow && (
            <Card>
              <LibraryDocumentRow accessible document={original.document} />
            </Card>
          )}
        </View>
      </CenteredPane>
      {original.document && (
        <DeleteDocumentsSheet
          isOpen={isDeleteSheetOpen}
          documents={[original.document]}
          onComplete={openDocument}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  original: { gap: spacing.md },
});
