import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './themes';
import { useTheme } from './useTheme';

/** Builds one style sheet per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByColorScheme = {
    light: StyleSheet.create(createStyles(lightTheme)),
    dark: StyleSheet.create(createStyles(darkTheme)),
  };
  return function useStyles() {
    return stylesByColorScheme[useTheme().colorScheme];
  };
}
