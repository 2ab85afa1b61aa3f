import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { COMPACT_MAX_FONT_SCALE, contentColumnStyle, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { useBottomPadding } from './useBottomPadding';

interface FooterBarProps {
  /** Says what to correct while the button is disabled. */
  caption?: string | null;
  /** `stack` is a column of buttons; `toolbar` is a row of ToolbarItems. */
  layout?: 'stack' | 'toolbar';
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

export function FooterBar({
  caption,
  layout = 'stack',
  children,
  contentStyle,
}: FooterBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();

  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - spacing.md }}
      style={[styles.bar, { paddingBottom, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {caption ? (
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.caption}
        >
          {caption}
        </AppText>
      ) : null}
      <View style={[styles[layout], contentStyle]}>{children}</View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  caption: { marginTop: 10, paddingHorizontal: spacing.gutter },
  stack: {
    ...contentColumnStyle,
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  toolbar: {
    ...contentColumnStyle,
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
}));
