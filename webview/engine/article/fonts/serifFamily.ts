import cyrillicItalic from '@fontsource/source-serif-4/files/source-serif-4-cyrillic-400-italic.woff2';
import cyrillicRegular from '@fontsource/source-serif-4/files/source-serif-4-cyrillic-400-normal.woff2';
import cyrillicBold from '@fontsource/source-serif-4/files/source-serif-4-cyrillic-600-normal.woff2';
import greekItalic from '@fontsource/source-serif-4/files/source-serif-4-greek-400-italic.woff2';
import greekRegular from '@fontsource/source-serif-4/files/source-serif-4-greek-400-normal.woff2';
import greekBold from '@fontsource/source-serif-4/files/source-serif-4-greek-600-normal.woff2';
import latinItalic from '@fontsource/source-serif-4/files/source-serif-4-latin-400-italic.woff2';
import latinRegular from '@fontsource/source-serif-4/files/source-serif-4-latin-400-normal.woff2';
import latinBold from '@fontsource/source-serif-4/files/source-serif-4-latin-600-normal.woff2';
import latinExtendedItalic from '@fontsource/source-serif-4/files/source-serif-4-latin-ext-400-italic.woff2';
import latinExtendedRegular from '@fontsource/source-serif-4/files/source-serif-4-latin-ext-400-normal.woff2';
import latinExtendedBold from '@fontsource/source-serif-4/files/source-serif-4-latin-ext-600-normal.woff2';
import vietnameseItalic from '@fontsource/source-serif-4/files/source-serif-4-vietnamese-400-italic.woff2';
import vietnameseRegular from '@fontsource/source-serif-4/files/source-serif-4-vietnamese-400-normal.woff2';
import vietnameseBold from '@fontsource/source-serif-4/files/source-serif-4-vietnamese-600-normal.woff2';
import unicodeRanges from '@fontsource/source-serif-4/unicode.json';

import type { FontFamily } from './FontFamily';

export const SERIF_FAMILY: FontFamily = {
  name: 'Source Serif 4',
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
