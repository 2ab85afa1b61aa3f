import { listUsedFontKeys } from '../../../dom/fontKeys';
import { escapeStyleText } from '../../../dom/serializeHtml';
import { isFontFaceNeeded, listFontFaceRules, type FontFaceRule } from '../css/fontFaces';
import type { Stylesheet } from '../css/loadStylesheets';
import type { ParsedCapture } from '../parseCapture';
import { encodeDataUrl } from '../resources/encodeDataUrl';

const FONT_KEY_ATTRIBUTE = 'data-pagefold-font';

async function createFontStyle(
  { document, resources }: ParsedCapture,
  { rule, key, url }: FontFaceRule,
): Promise<Element | null> {
  const file = await resources.readBytes(url);
  if (!file) return null;
  rule.walkDecls(/^(src|font-display)$/i, (declaration) => void declaration.remove());
  // The print step does not wait for fonts, and any other value hides text while they load.
  rule.append({ prop: 'font-display', value: 'swap' });
  rule.append({ prop: 'src', value: `url(${encodeDataUrl(file)})` });
  const style = document.createElement('style');
  style.setAttribute(FONT_KEY_ATTRIBUTE, key);
  style.textContent = escapeStyleText(rule.toString());
  return style;
}

/**
 * Moves each needed face, with its file, into a `style` element of its own in the head, where it also
 * applies to shadow roots. Returns the number of faces whose file is missing.
 */
export async function inlineFonts(
  capture: ParsedCapture,
  stylesheets: Stylesheet[],
  usedFontKeys: string[],
): Promise<number> {
  const faces = stylesheets.flatMap(({ root }) => listFontFaceRules(root));
  faces.forEach(({ rule }) => rule.remove());
  const neededFaces = faces.filter((face) => isFontFaceNeeded(face, usedFontKeys));
  const uniqueFaces = new Map(neededFaces.map((face) => [face.key + face.url, face])).values();
  const styles = await Promise.all([...uniqueFaces].map((face) => createFontStyle(capture, face)));
  capture.document.head.append(...styles.filter((style) => style !== null));
  return styles.filter((style) => style === null).length;
}

/** Lists the `style` elements of the faces that no text of the laid-out `document` uses. */
export function listUnusedFontStyles(document: Document): Element[] {
  const usedKeys = new Set<string | null>(listUsedFontKeys(document));
  return [...document.head.querySelectorAll(`[${FONT_KEY_ATTRIBUTE}]`)].filter(
    (style) => !usedKeys.has(style.getAttribute(FONT_KEY_ATTRIBUTE)),
  );
}
