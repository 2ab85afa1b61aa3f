import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionCard } from '@/components/ActionCard';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import type { ToolId } from '@/domain/routes';
import { spacing } from '@/theme/metrics';

import { TOOLS } from './toolCatalog';

/** The window widths, at the default text size, below which a title does not fit on its card. */
const MIN_TWO_COLUMN_WIDTH = 300;
const MIN_THREE_COLUMN_WIDTH = 360;

interface ToolCardRowsProps {
  /** Rows of two cards have captions; rows of three do not. */
  rows: ToolId[][];
  onSelect: (toolId: ToolId) => void;
}

export function ToolCardRows({ rows, onSelect }: ToolCardRowsProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = rows[0]?.length === 2;
  const minWidth = hasTwoColumns ? MIN_TWO_COLUMN_WIDTH : MIN_THREE_COLUMN_WIDTH;

  function renderCard(toolId: ToolId): ReactNode {
    const { icon, title, caption, tone } = TOOLS[toolId];
    return (
      <ActionCard
        key={toolId}
        icon={icon}
        title={title}
        caption={hasTwoColumns ? caption : undefined}
        tone={tone}
        onPress={() => onSelect(toolId)}
      />
    );
  }

  function renderListRow(toolId: ToolId, index: number): ReactNode {
    const { icon, title, tone } = TOOLS[toolId];
    return (
      <ListRow
        key={toolId}
        title={title}
        leading={<IconBadge icon={icon} tone={tone} />}
        hasChevron
        hasSeparator={index > 0}
        onPress={() => onSelect(toolId)}
      />
    );
  }

  if (width / fontScale < minWidth) return <Card>{rows.flat().map(renderListRow)}</Card>;
  return (
    <View style={styles.rows}>
      {rows.map((toolIds) => (
        <View key={toolIds.join()} style={styles.row}>
          {toolIds.map(renderCard)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
});
