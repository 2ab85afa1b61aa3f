/** Colours that do not change with the theme: paper, and whatever lies on paper or on a gradient. */
const fixedColors = {
  page: '#FFFFFF',
  pageOutline: 'rgba(15, 23, 42, 0.1)',
  pageText: '#0F172A',
  pageAccent: '#4F46E5',
  pageAccentMuted: '#C7D2FE',
  pageAccentTint: '#E0E7FF',
  pageHeadingPlaceholder: '#94A3B8',
  pageTextPlaceholder: '#D3DAE6',
  cropMask: 'rgba(15, 23, 42, 0.4)',
  noteMarker: '#FACC15',
  noteBubble: '#FEF6C7',
  noteText: '#422006',
  onGradient: '#FFFFFF',
  onGradientSecondary: '#F5F3FF',
  onGradientFill: 'rgba(255, 255, 255, 0.1)',
  onGradientBorder: 'rgba(255, 255, 255, 0.3)',
  overlay: '#1E293B',
  onOverlay: '#FFFFFF',
};

export const lightColors = {
  ...fixedColors,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  surfaceRaised: '#FFFFFF',
  surfaceFloating: '#FFFFFF',
  canvas: '#E6EAF1',
  backdrop: 'rgba(15, 23, 42, 0.5)',
  border: '#E2E8F0',
  borderStrong: '#7F8DA3',
  text: '#0F172A',
  textSecondary: '#556378',
  primary: '#4F46E5',
  primaryTint: '#EEF2FF',
  onPrimary: '#FFFFFF',
  danger: '#C81E1E',
  dangerTint: '#FEF2F2',
  success: '#047857',
  successTint: '#E7F8F0',
  warning: '#B45309',
  warningTint: '#FFF6E5',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

/** A colour that has a matching `${tone}Tint` background. */
export type Tone = 'primary' | 'danger' | 'success' | 'warning';

export const darkColors: ThemeColors = {
  ...fixedColors,
  background: '#000000',
  surface: '#141417',
  surfaceMuted: '#222228',
  surfaceRaised: '#2E2E36',
  surfaceFloating: '#222228',
  canvas: '#0B0B0D',
  backdrop: 'rgba(0, 0, 0, 0.64)',
  border: '#2A2A31',
  borderStrong: '#747B8B',
  text: '#F1F5F9',
  textSecondary: '#9CA8BA',
  primary: '#A5B4FC',
  primaryTint: '#23214A',
  onPrimary: '#14123A',
  danger: '#F87171',
  dangerTint: '#331517',
  success: '#34D399',
  successTint: '#0D2A20',
  warning: '#FBBF24',
  warningTint: '#30230A',
};
