import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { CardSegment } from '@/components/CardSegment';
import { FooterBar } from '@/components/FooterBar';
import { Screen } from '@/components/Screen';
import { StatusMessage } from '@/components/StatusMessage';
import { useAnnouncement } from '@/components/useAnnouncement';
import { formatCount } from '@/domain/formatCount';
import type { LibraryDocument } from '@/domain/library';
import { LibraryDocumentRow } from '@/features/library/LibraryDocumentRow';
import { useStorageQuery } from '@/runtime/useStorageQuery';
import { contentColumnStyle, spacing } from '@/theme/metrics';

import { ToolNavigationBar } from '../flow/ToolNavigationBar';

interface SplitResultProps {
  documents: LibraryDocument[];
  password: string | undefined;
}

export function SplitResult({ documents, password }: SplitResultProps): ReactNode {
  const navigation = useNavigation();
  const title = `Split into ${formatCount(documents.length, 'PDF')}`;
  const message =
    password === undefined
      ? 'They’re saved in your Library.'
      : 'They’re saved in your Library, and stay protected with the same password.';
  useAnnouncement(title);

  // The Viewer can rename or delete a document while this list is below it.
  const documentIds = documents.map(({ id }) => id);
  const { data: currentDocuments = documents } = useStorageQuery(
    ['splitResult', documentIds],
    (services) => services.documents.getDocuments(documentIds),
  );

  const footer = (
    <FooterBar>
      <Button label="Done" onPress={() => navigation.goBack()} />
    </FooterBar>
  );

  return (
    <Screen
      isFullWidth
      header={<ToolNavigationBar />}
      footer={footer}
      contentStyle={contentColumnStyle}
    >
      <FlashList
        data={currentDocuments}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <StatusMessage
            icon={Check}
            tone="success"
            title={title}
            message={message}
            style={styles.message}
          />
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === currentDocuments.length - 1}>
            <LibraryDocumentRow
              document={item}
              titleLineCount={2}
              hasSeparator={index > 0}
              onPress={() => navigation.navigate('Viewer', { documentId: item.id, password })}
            />
          </CardSegment>
        )}
        contentContainerStyle={styles.listContent}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listContent: { padding: spacing.gutter },
  message: { paddingTop: spacing.lg, paddingBottom: spacing.xl },
});
