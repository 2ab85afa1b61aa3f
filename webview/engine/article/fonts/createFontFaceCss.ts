import type { ArticleOptions } from '@/domain/settings';

import type { FaceName, FontFamily } from './FontFamily';
import { MONOSPACE_FAMILY } from './monospaceFamily';
import { SANS_FAMILY } from './sansFamily';
import { SERIF_FAMILY } from './serifFamily';

// These selectors mirror the font rules of article.inline.css and of the user agent's stylesheet.
const MONOSPACE_SELECTOR = 'pre, code, kbd, samp, tt';
const SANS_SELECTOR = '.byline, figcaption, table';
const ITALIC_SELECTOR = 'em, i, cite, dfn, var, address';
const BOLD_SELECTOR = 'h1, h2, h3, h4, h5, h6, strong, b, th, dt';

const FACE_DESCRIPTORS: [FaceName, string][] = [
  ['regular', 'font-weight:400'],
  ['italic', 'font-style:italic'],
  ['bold', 'font-weight:600'],
];

interface TextRun {
  family: FontFamily;
  faceName: FaceName;
  text: string;
}

function getFaceName(element: Element): FaceName {
  if (element.closest(ITALIC_SELECTOR)) return 'italic';
  return element.closest(BOLD_SELECTOR) ? 'bold' : 'regular';
}

function readTextRun(element: Element, typeface: ArticleOptions['typeface']): TextRun {
  const text = [...element.childNodes]
    .map((node) => (node instanceof Text ? node.data : ''))
    .join('');
  if (element.closest(MONOSPACE_SELECTOR))
    return { family: MONOSPACE_FAMILY, faceName: 'regular', text };
  const isSans = typeface === 'sans' || element.closest(SANS_SELECTOR) !== null;
  return { family: isSans ? SANS_FAMILY : SERIF_FAMILY, faceName: getFaceName(element), text };
}

function createRangePattern(unicodeRange: string): RegExp {
  const characterClass = unicodeRange.replace(/(?:U\+)?([\dA-F]+),?/gi, '\\u{$1}');
  return new RegExp(`[${characterClass}]`, 'gu');
}

function createFamilyRules(family: FontFamily, textRuns: TextRun[]): string[] {
  const rules: string[] = [];
  for (const [faceName, descriptor] of FACE_DESCRIPTORS) {
    let uncoveredText = textRuns
      .filter((run) => run.family === family && run.faceName === faceName)
      .map((run) => run.text)
      .join('')
      .trim();
    for (const { unicodeRange, faces } of family.subsets) {
      const remainingText = uncoveredText.replace(createRangePattern(unicodeRange), '');
      if (remainingText === uncoveredText) continue;
      uncoveredText = remainingText;
      rules.push(
        `@font-face{font-family:"${family.name}";${descriptor};font-display:swap;` +
          `unicode-range:${unicodeRange};src:url(${faces[faceName]}) format("woff2")}`,
      );
    }
  }
  return rules;
}

/** Returns the `@font-face` rules of the faces and subsets that the text in `root` uses. */
export function createFontFaceCss(root: Element, typeface: ArticleOptions['typeface']): string {
  const textRuns = [...root.querySelectorAll('*')].map((element) => readTextRun(element, typeface));
  return [SERIF_FAMILY, SANS_FAMILY, MONOSPACE_FAMILY]
    .flatMap((family) => createFamilyRules(family, textRuns))
    .join('\n');
}
