import cyrillicRegular from '@fontsource/jetbrains-mono/files/jetbrains-mono-cyrillic-400-normal.woff2';
import greekRegular from '@fontsource/jetbrains-mono/files/jetbrains-mono-greek-400-normal.woff2';
import latinRegular from '@fontsource/jetbrains-mono/files/jetbrains-mono-latin-400-normal.woff2';
import latinExtendedRegular from '@fontsource/jetbrains-mono/files/jetbrains-mono-latin-ext-400-normal.woff2';
import vietnameseRegular from '@fontsource/jetbrains-mono/files/jetbrains-mono-vietnamese-400-normal.woff2';
import unicodeRanges from '@fontsource/jetbrains-mono/unicode.json';

import type { FontFamily } from './FontFamily';

export const MONOSPACE_FAMILY: FontFamily = {
  name: 'JetBrains Mono',
  subsets: [
    {
      unicodeRange: unicodeRanges.latin,
      faces: { regular: latinRegular },
    },
    {
      unicodeRange: unicodeRanges['latin-ext'],
      faces: { regular: latinExtendedRegular },
    },
    {
      unicodeRange: unicodeRanges.vietnamese,
      faces: { regular: vietnameseRegular },
    },
    {
      unicodeRange: unicodeRanges.cyrillic,
      faces: { regular: cyrillicRegular },
    },
    {
      unicodeRange: unicodeRanges.greek,
      faces: { regular: greekRegular },
    },
  ],
};
