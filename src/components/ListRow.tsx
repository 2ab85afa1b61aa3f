import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowFrame } from './RowFrame';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleLineCount?: number;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Replaces `icon`, for example with an IconBadge or a ColorDot. */
  leading?: ReactNode;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  /** A separate control at the end of the row, for example an IconButton. */
  control?: ReactNode;
  hasChevron?: boolean;
  /** Draws a line above the row. Set it on every row but the first. */
  hasSeparator?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleLineCount = 2,
  subtitle,
  value,
  icon,
  iconColor,
  leading,
  trailing,
  hasChevron = false,
  isDestructive = false,
  ...frameProps
}: ListRowProps): ReactNode {
  const enabledColor = isDestructive ? 'danger' : 'text';
  const titleColor = frameProps.disabled ? 'textSecondary' : enabledColor;
  return (
    <RowFrame
      {...frameProps}
      minHeight={subtitle === undefined ? 52 : 64}
      leading={leading ?? (icon && <Icon icon={icon} color={iconColor ?? titleColor} />)}
    >
      <View style={styles.text}>
        <AppText variant="rowTitle" color={titleColor} align="left" numberOfLines={titleLineCount}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText
          color="textSecondary"
          numberOfLines={1}
          style={[styles.value, Boolean(trailing) && styles.valueBeforeTrailing]}
        >
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.xs },
  value: { maxWidth: '45%' },
  valueBeforeTrailing: { marginRight: spacing.xs },
});
