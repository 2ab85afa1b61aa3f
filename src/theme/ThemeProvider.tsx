import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from './themes';
import { ThemeContext } from './useTheme';

interface ThemeProviderProps {
  appearance: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  return (
    <ThemeContext value={colorScheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>
  );
}
