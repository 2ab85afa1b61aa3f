import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionCard } from '@/components/ActionCard';
import type { ToolId } from '@/domain/routes';
import { spacing } from '@/theme/metrics';

import { TOOLS } from './toolCatalog';

const MAX_COLUMN_COUNT_WITH_CAPTIONS = 2;

interface ToolCardRowsProps {
  rows: ToolId[][];
  onSelect: (toolId: ToolId) => void;
}

export function ToolCardRows({ rows, onSelect }: ToolCardRowsProps): ReactNode {
  return (
    <View style={styles.rows}>
      {rows.map((toolIds) => (
        <View key={toolIds.join()} style={styles.row}>
          {toolIds.map((toolId) => {
            const { icon, title, caption, tone } = TOOLS[toolId];
            return (
              <ActionCard
                key={toolId}
                icon={icon}
                title={title}
                caption={toolIds.length <= MAX_COLUMN_COUNT_WITH_CAPTIONS ? caption : undefined}
                tone={tone}
                onPress={() => onSelect(toolId)}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
});
