import EyeOff from 'lucide-react-native/icons/eye-off';
import Focus from 'lucide-react-native/icons/focus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import type { SelectionRule } from '@/domain/conversionJob';
import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

const APPEARANCES = {
  keep: { prefix: 'Kept', icon: Focus, color: 'success', background: 'successTint' },
  hide: { prefix: 'Hidden', icon: EyeOff, color: 'text', background: 'surfaceMuted' },
  unmatched: {
    prefix: 'Not found',
    icon: TriangleAlert,
    color: 'warning',
    background: 'warningTint',
  },
} as const;

interface RuleChipProps {
  rule: SelectionRule;
  isUnmatched: boolean;
  onRemove: () => void;
}

export function RuleChip({ rule, isUnmatched, onRemove }: RuleChipProps): ReactNode {
  const { colors } = useTheme();
  const { prefix, icon, color, background } = APPEARANCES[isUnmatched ? 'unmatched' : rule.action];
  const text = `${prefix}: ${rule.label ?? 'Section'}`;

  return (
    <SpringPressable
      aria-label={`Remove ${text}`}
      hitSlop={spacing.xs}
      onPress={onRemove}
      style={[styles.chip, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} size={16} color={color} />
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {text}
      </AppText>
      <Icon icon={X} size={16} color={color} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 36,
    maxWidth: 264,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: 10,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
