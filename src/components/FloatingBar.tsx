import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { useTabBarInsets } from './useTabBarInsets';

interface FloatingBarProps {
  role?: 'tablist' | 'toolbar';
  children: ReactNode;
}

/** The pill at the bottom of a tab. It holds the tabs, or four ToolbarItems during multi-select. */
export function FloatingBar({ role = 'toolbar', children }: FloatingBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottomOffset } = useTabBarInsets();
  const transparentBackground = `${colors.background}00`;

  return (
    <View style={[styles.container, { paddingBottom: bottomOffset }]}>
      <LinearGradient
        colors={[transparentBackground, colors.background]}
        locations={[0, 0.6]}
        style={[StyleSheet.absoluteFill, styles.fade]}
      />
      <View style={styles.bar}>
        <View role={role} style={styles.items}>
          {children}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  fade: { pointerEvents: 'none' },
  bar: {
    width: '100%',
    maxWidth: 480,
    padding: 5,
    borderRadius: 32,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceFloating,
    boxShadow: shadows.floating,
  },
  items: { flexDirection: 'row' },
}));
