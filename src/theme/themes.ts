import { darkColors, lightColors, type ThemeColors } from './colors';

interface GradientStops {
  colors: readonly [string, string, ...string[]];
  locations: readonly [number, number, ...number[]];
}

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: ThemeColors;
  gradients: Record<'header' | 'action', GradientStops>;
  /** Values for the `boxShadow` style. */
  shadows: Record<'card' | 'page' | 'control' | 'floating' | 'dragged', string>;
}

export const lightTheme: Theme = {
  colorScheme: 'light',
  colors: lightColors,
  gradients: {
    header: { colors: ['#4F46E5', '#7434E3', '#AE2FA6'], locations: [0, 0.62, 1] },
    action: { colors: ['#4F46E5', '#7C3AED'], locations: [0, 1] },
  },
  shadows: {
    card: '0px 1px 3px rgba(15, 23, 42, 0.04)',
    page: '0px 1px 3px rgba(15, 23, 42, 0.1)',
    control: '0px 1px 3px rgba(15, 23, 42, 0.16)',
    floating: '0px 6px 20px rgba(15, 23, 42, 0.13)',
    dragged: '0px 16px 32px rgba(15, 23, 42, 0.28)',
  },
};

export const darkTheme: Theme = {
  colorScheme: 'dark',
  colors: darkColors,
  gradients: {
    ...lightTheme.gradients,
    header: { colors: ['#3730A3', '#5422B0', '#80217F'], locations: [0, 0.62, 1] },
  },
  shadows: { ...lightTheme.shadows, floating: '0px 6px 20px rgba(0, 0, 0, 0.55)' },
};
