import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { COMPACT_MAX_FONT_SCALE, MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_HEADING_LENGTH = 24;

interface NavigationBarProps {
  title?: string;
  subtitle?: string;
  subtitleIcon?: LucideIcon;
  /** Shows the "Back" button. */
  onBack?: () => void;
  /** Replaces the back button. */
  leading?: ReactNode;
  /** Replaces the title. */
  center?: ReactNode;
  /** An IconButton, or a Button or TextButton of size `bar`. */
  trailing?: ReactNode;
  /** Shown below the title row, above the bottom border. */
  children?: ReactNode;
}

export function NavigationBar({
  title = '',
  subtitle,
  subtitleIcon,
  onBack,
  leading,
  center,
  trailing,
  children,
}: NavigationBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [leadingWidth, setLeadingWidth] = useState(MIN_TARGET_SIZE);
  const [trailingWidth, setTrailingWidth] = useState(MIN_TARGET_SIZE);
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };

  return (
    <View
      style={[
        styles.bar,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.row}>
        <View
          style={styles.side}
          onLayout={(event) => setLeadingWidth(event.nativeEvent.layout.width)}
        >
          {leading ??
            (onBack && (
              <IconButton icon={ChevronLeft} iconSize={24} label="Back" onPress={onBack} />
            ))}
        </View>
        <View style={styles.center}>
          <View style={[styles.spacer, { width: Math.max(0, trailingWidth - leadingWidth) }]} />
          {center ?? (
            <View style={styles.shrinkable}>
              <AppText
                role="heading"
                variant={title.length > MAX_HEADING_LENGTH ? 'strong' : 'heading'}
                align="center"
                ellipsizeMode="middle"
                {...textProps}
              >
                {title}
              </AppText>
              {subtitle !== undefined && (
                <View style={styles.subtitle}>
                  {subtitleIcon && <Icon icon={subtitleIcon} size={12} color="textSecondary" />}
                  <AppText
                    variant="small"
                    color="textSecondary"
                    {...textProps}
                    style={styles.shrinkable}
                  >
                    {subtitle}
                  </AppText>
                </View>
              )}
            </View>
          )}
          <View style={[styles.spacer, { width: Math.max(0, leadingWidth - trailingWidth) }]} />
        </View>
        <View
          style={styles.side}
          onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
        >
          {trailing}
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border },
  row: {
    minHeight: 55,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
  },
  side: { minWidth: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  center: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  // Centres the title between sides of unequal width, and collapses before a long title is truncated.
  spacer: { flexShrink: 100_000 },
  shrinkable: { flexShrink: 1 },
  subtitle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
}));
