import { FlashList } from '@shopify/flash-list';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { InlineNotice } from '@/components/InlineNotice';
import { formatCount } from '@/domain/formatCount';
import type { TextExport } from '@/services/tools/exportText';
import { spacing } from '@/theme/metrics';

import { ExportResultScreen } from './ExportResultScreen';

interface TextResultProps {
  output: TextExport;
  onBack: () => void;
}

export function TextResult({ output, onBack }: TextResultProps): ReactNode {
  return (
    <ExportResultScreen
      output={output}
      icon={FileText}
      summary={formatCount(output.characterCount, 'character')}
      onBack={onBack}
    >
      <FlashList
        data={output.previewPages}
        renderItem={({ item }) => (
          <Card isPadded style={styles.page}>
            <AppText role="heading" variant="label" color="textSecondary">
              {`Page ${item.pageNumber}`}
            </AppText>
            <AppText selectable>{item.text}</AppText>
          </Card>
        )}
        ListFooterComponent={
          output.isPreviewTruncated ? (
            <InlineNotice message="The preview ends here. The file has all of the text." />
          ) : null
        }
        contentContainerStyle={styles.listContent}
      />
    </ExportResultScreen>
  );
}

const styles = StyleSheet.create({
  listContent: { padding: spacing.gutter },
  page: { gap: spacing.sm, marginBottom: spacing.md },
});
