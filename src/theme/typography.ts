import type { TextStyle } from 'react-native';

// Android cannot select a weight within a font loaded at run time, so each weight is its own family.
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  monospace: 'JetBrainsMono_400Regular',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  control: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  field: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  rowTitle: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  message: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  code: {
    fontFamily: fontFamilies.monospace,
    fontSize: 13,
    lineHeight: 22,
    // Turns off the ligatures in Android's TextInput. React Native ignores these values on iOS.
    fontVariant: ['no-contextual', 'no-common-ligatures'],
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
