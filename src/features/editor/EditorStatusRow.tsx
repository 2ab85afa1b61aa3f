import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { MAX_DRAFT_BYTES } from '@/domain/codeDraft';
import { formatSize } from '@/domain/formatSize';
import { COMPACT_MAX_FONT_SCALE, spacing } from '@/theme/metrics';

import type { SaveState } from './DraftAutosaver';

const STATUS_DESCRIPTIONS = {
  empty: { label: 'New draft', icon: PencilLine, color: 'textSecondary' },
  unsaved: { label: 'Editing', icon: PencilLine, color: 'textSecondary' },
  saved: { label: 'Draft saved', icon: Check, color: 'success' },
  failed: { label: 'Not saved', icon: CircleAlert, color: 'danger' },
} as const;

const TEXT_PROPS = {
  variant: 'small',
  color: 'textSecondary',
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
} as const;

interface EditorStatusRowProps {
  saveStatus: SaveState['status'];
  byteCount: number;
  /** Null when there is no cursor. */
  lineNumber: number | null;
}

export function EditorStatusRow({
  saveStatus,
  byteCount,
  lineNumber,
}: EditorStatusRowProps): ReactNode {
  const { label, icon, color } =
    STATUS_DESCRIPTIONS[saveStatus === 'saved' && byteCount === 0 ? 'empty' : saveStatus];
  const sizeText = `${formatSize(byteCount)} of ${formatSize(MAX_DRAFT_BYTES)}`;
  return (
    <View style={styles.row}>
      <Icon icon={icon} size={14} color={color} />
      <AppText {...TEXT_PROPS} style={styles.status}>
        {label}
      </AppText>
      <AppText {...TEXT_PROPS}>
        {lineNumber === null ? sizeText : `Line ${lineNumber} · ${sizeText}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  status: { flex: 1 },
});
