import cyrillicItalic from '@fontsource/inter/files/inter-cyrillic-400-italic.woff2';
import cyrillicRegular from '@fontsource/inter/files/inter-cyrillic-400-normal.woff2';
import cyrillicBold from '@fontsource/inter/files/inter-cyrillic-600-normal.woff2';
import greekItalic from '@fontsource/inter/files/inter-greek-400-italic.woff2';
import greekRegular from '@fontsource/inter/files/inter-greek-400-normal.woff2';
import greekBold from '@fontsource/inter/files/inter-greek-600-normal.woff2';
import latinItalic from '@fontsource/inter/files/inter-latin-400-italic.woff2';
import latinRegular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import latinBold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import latinExtendedItalic from '@fontsource/inter/files/inter-latin-ext-400-italic.woff2';
import latinExtendedRegular from '@fontsource/inter/files/inter-latin-ext-400-normal.woff2';
import latinExtendedBold from '@fontsource/inter/files/inter-latin-ext-600-normal.woff2';
import vietnameseItalic from '@fontsource/inter/files/inter-vietnamese-400-italic.woff2';
import vietnameseRegular from '@fontsource/inter/files/inter-vietnamese-400-normal.woff2';
import vietnameseBold from '@fontsource/inter/files/inter-vietnamese-600-normal.woff2';
// The Inter package has no range table; both families use the subsets of Google Fonts.
import unicodeRanges from '@fontsource/source-serif-4/unicode.json';

import type { FontFamily } from './FontFamily';

export const SANS_FAMILY: FontFamily = {
  name: 'Inter',
  subsets: [
    {
      unicodeRange: unicodeRanges.latin,
      faces: { regular: latinRegular, italic: latinItalic, bold: latinBold },
    },
    {
      unicodeRange: unicodeRanges['latin-ext'],
      faces: {
        regular: latinExtendedRegular,
        italic: latinExtendedItalic,
        bold: latinExtendedBold,
      },
    },
    {
      unicodeRange: unicodeRanges.vietnamese,
      faces: { regular: vietnameseRegular, italic: vietnameseItalic, bold: vietnameseBold },
    },
    {
      unicodeRange: unicodeRanges.cyrillic,
      faces: { regular: cyrillicRegular, italic: cyrillicItalic, bold: cyrillicBold },
    },
    {
      unicodeRange: unicodeRanges.greek,
      faces: { regular: greekRegular, italic: greekItalic, bold: greekBold },
    },
  ],
};
