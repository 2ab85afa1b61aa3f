export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radii = { page: 4, control: 12, button: 16, card: 20, sheet: 24, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;

/** Includes both gutters. */
export const MAX_CONTENT_WIDTH = 672;

export const DISABLED_OPACITY = 0.38;

export const MAX_FONT_SCALE = 2;

/** Bars and fixed-size marks cannot grow without limit, so their text scales less than body text. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

/** Centres a block and caps its width on tablets. */
export const contentColumnStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
