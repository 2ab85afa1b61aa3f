import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';

import { useTheme } from './useTheme';

/** Matches the status bar, and the window that shows during rotation, to the theme. */
export function SystemAppearance(): ReactNode {
  const { colors, colorScheme } = useTheme();

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />;
}
