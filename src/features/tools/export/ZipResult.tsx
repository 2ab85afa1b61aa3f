import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardSegment } from '@/components/CardSegment';
import { ListRow } from '@/components/ListRow';
import { StatusMessage } from '@/components/StatusMessage';
import { formatCount } from '@/domain/formatCount';
import { formatSize } from '@/domain/formatSize';
import type { ZipExport } from '@/services/tools/exportZip';
import { spacing } from '@/theme/metrics';

import { ExportResultScreen } from './ExportResultScreen';

interface ZipResultProps {
  output: ZipExport;
  onBack: () => void;
}

export function ZipResult({ output, onBack }: ZipResultProps): ReactNode {
  const { entries } = output;
  return (
    <ExportResultScreen
      output={output}
      icon={FileArchive}
      summary={formatCount(entries.length, 'PDF')}
      onBack={onBack}
    >
      <FlashList
        data={entries}
        ListHeaderComponent={
          <StatusMessage
            icon={Check}
            tone="success"
            title="Your ZIP is ready"
            message="Share it now. It isn’t kept in your Library."
            style={styles.message}
          />
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
            <ListRow
              accessible
              icon={FileText}
              iconColor="primary"
              title={item.name}
              value={formatSize(item.sizeBytes)}
              hasSeparator={index > 0}
            />
          </CardSegment>
        )}
        contentContainerStyle={styles.listContent}
      />
    </ExportResultScreen>
  );
}

const styles = StyleSheet.create({
  listContent: { padding: spacing.gutter },
  message: { paddingTop: spacing.lg, paddingBottom: spacing.xl },
});
