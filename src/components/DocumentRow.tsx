import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon } from './Icon';
import { PageImage } from './PageImage';
import { RowFrame } from './RowFrame';
import { SelectionIndicator } from './SelectionIndicator';

const MAX_VISIBLE_LABEL_COUNT = 2;

interface DocumentRowProps extends AccessibilityProps {
  title: string;
  titleLineCount?: number;
  /** Pages, size and date. */
  caption: string;
  thumbnailUri?: string | null;
  isLocked?: boolean;
  folderName?: string | null;
  labels?: readonly { name: string; color: string }[];
  /** When defined, the row is a checkbox that ends in a SelectionIndicator. */
  isSelected?: boolean;
  selectionOrder?: number;
  /** A separate control at the end of the row, for example an IconButton or a drag handle. */
  control?: ReactNode;
  hasSeparator?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function DocumentRow({
  title,
  titleLineCount = 1,
  caption,
  thumbnailUri,
  isLocked = false,
  folderName,
  labels = [],
  isSelected,
  selectionOrder,
  ...frameProps
}: DocumentRowProps): ReactNode {
  const isSelectable = isSelected !== undefined;
  const hiddenLabelCount = labels.length - MAX_VISIBLE_LABEL_COUNT;
  const descriptions = [
    title,
    isLocked && 'Protected',
    caption,
    folderName,
    ...labels.map((label) => label.name),
  ];

  return (
    <RowFrame
      role={isSelectable ? 'checkbox' : undefined}
      aria-checked={isSelected}
      aria-label={descriptions.filter(Boolean).join(', ')}
      {...frameProps}
      minHeight={88}
      isHighlighted={isSelected}
      leading={<PageImage uri={thumbnailUri} width={42} isLocked={isLocked} />}
    >
      <View style={styles.text}>
        <AppText
          variant="strong"
          align="left"
          numberOfLines={titleLineCount}
          // Copies differ only in a suffix. Android supports `middle` only for a single line.
          ellipsizeMode={titleLineCount === 1 ? 'middle' : 'tail'}
        >
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {caption}
        </AppText>
        {(Boolean(folderName) || labels.length > 0) && (
          <View style={styles.tags}>
            {folderName ? (
              <Tag
                name={folderName}
                marker={<Icon icon={Folder} size={12} color="textSecondary" />}
              />
            ) : null}
            {labels.slice(0, MAX_VISIBLE_LABEL_COUNT).map((label) => (
              <Tag key={label.name} name={label.name} marker={<ColorDot color={label.color} />} />
            ))}
            {hiddenLabelCount > 0 && (
              <AppText variant="small" color="textSecondary">{`+${hiddenLabelCount}`}</AppText>
            )}
          </View>
        )}
      </View>
      {isSelectable && (
        <SelectionIndicator kind="multiple" isSelected={isSelected} order={selectionOrder} />
      )}
    </RowFrame>
  );
}

function Tag({ name, marker }: { name: string; marker: ReactNode }): ReactNode {
  return (
    <View style={styles.tag}>
      {marker}
      <AppText variant="small" color="textSecondary" numberOfLines={1} style={styles.tagName}>
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2, paddingVertical: spacing.xs },
  tags: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tag: { flexShrink: 1, minWidth: 36, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  tagName: { flexShrink: 1 },
});
