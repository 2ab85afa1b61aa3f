import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumnStyle, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { useTabBarInsets } from './useTabBarInsets';

// The space kept between a focused field and the keyboard: its error message, and the FooterBar if any.
const KEYBOARD_OFFSET = 64;
export const KEYBOARD_OFFSET_WITH_FOOTER = 156;

interface ScreenProps {
  /** A NavigationBar. Without one, the body starts below the top inset. */
  header?: ReactNode;
  /** A FooterBar or a FloatingBar. */
  footer?: ReactNode;
  children?: ReactNode;
  background?: 'background' | 'surface' | 'canvas';
  /** Scrolls the body, keeps the focused field above the keyboard and pads the bottom. */
  isScrollable?: boolean;
  /** Pads the end of a scrollable body so that it clears the tab bar. */
  hasTabBar?: boolean;
  /** Removes the body's gutters and its maximum width. */
  isFullWidth?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  header,
  footer,
  children,
  background = 'background',
  isScrollable = false,
  hasTabBar = false,
  isFullWidth = false,
  contentStyle,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarInsets = useTabBarInsets();
  const columnStyle = !isFullWidth && styles.column;
  const uncoveredBottomInset = footer ? 0 : insets.bottom;
  const paddingBottom = hasTabBar ? tabBarInsets.contentPadding : uncoveredBottomInset + spacing.xl;

  return (
    <View style={[styles.fill, { backgroundColor: colors[background] }]}>
      {header}
      <View
        style={[
          styles.fill,
          {
            marginTop: header ? 0 : insets.top,
            marginLeft: insets.left,
            marginRight: insets.right,
          },
        ]}
      >
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={footer ? KEYBOARD_OFFSET_WITH_FOOTER : KEYBOARD_OFFSET}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.scrollContent,
              columnStyle,
              { paddingBottom },
              contentStyle,
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fill, columnStyle, contentStyle]}>{children}</View>
        )}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { ...contentColumnStyle, paddingHorizontal: spacing.gutter },
  scrollContent: { flexGrow: 1 },
});
