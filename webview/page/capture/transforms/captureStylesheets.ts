import { fromUint8Array } from 'js-base64';

import { replaceCssUrls } from '../../../dom/cssUrls';
import { hasTagName } from '../../../dom/elements';
import { SHARED_SHEET_ATTRIBUTE } from '../../../dom/markers';
import { escapeHtml, escapeStyleText, type ElementMarkup } from '../../../dom/serializeHtml';
import { resolveUrl } from '../../../dom/urls';
import { getCssSource, getFontSource, isSheetEdited } from '../monitor/hiddenState';
import { readStylesheet } from '../readStylesheet';
import type { CaptureContext } from './CaptureContext';

const sheetIds = new WeakMap<CSSStyleSheet, number>();
let nextSheetId = 1;

function formatCss(css: string, baseUrl: string): string {
  return escapeStyleText(replaceCssUrls(css, (url) => resolveUrl(url, baseUrl)));
}

function isSheetActive({ sheet }: LinkStyle): boolean {
  return sheet !== null && !sheet.disabled;
}

function captureLink(link: HTMLLinkElement, markup: ElementMarkup): void {
  const { sheet, relList } = link;
  // `sheet` is null while the stylesheet is still loading.
  const isDisabled = link.disabled || sheet?.disabled || relList.contains('alternate');
  if (!relList.contains('stylesheet') || isDisabled) {
    markup.isOmitted = true;
  } else if (sheet && isSheetEdited(sheet)) {
    markup.tagName = 'style';
    markup.innerHtml = formatCss(readStylesheet(sheet, undefined), link.href);
  } else {
    markup.attributes.set('rel', 'stylesheet').set('href', link.href);
  }
}

/** Writes each `style` and `link` element as the rules that are in effect. */
export function captureStylesheet(element: Element, markup: ElementMarkup): void {
  if (hasTagName(element, 'link')) captureLink(element, markup);
  if (!hasTagName(element, 'style')) return;
  if (element.sheet && isSheetActive(element)) {
    markup.innerHtml = formatCss(
      readStylesheet(element.sheet, element.textContent),
      element.baseURI,
    );
  } else {
    markup.isOmitted = true;
  }
}

/** Hundreds of shadow roots can adopt one stylesheet, so its text is written only once. */
export function serializeAdoptedSheets(
  root: Document | ShadowRoot,
  { writtenSheets }: CaptureContext,
): string {
  let html = '';
  for (const sheet of root.adoptedStyleSheets.filter(({ disabled }) => !disabled)) {
    const sheetId = sheetIds.get(sheet) ?? nextSheetId++;
    sheetIds.set(sheet, sheetId);
    const css = writtenSheets.has(sheet) ? '' : readStylesheet(sheet, getCssSource(sheet));
    writtenSheets.add(sheet);
    const attributes = `${SHARED_SHEET_ATTRIBUTE}="${sheetId}" media="${escapeHtml(sheet.media.mediaText)}"`;
    html += `<style ${attributes}>${formatCss(css, root.baseURI)}</style>`;
  }
  return html;
}

function formatFontSource(source: string | BufferSource): string {
  if (typeof source === 'string') return source;
  const bytes = ArrayBuffer.isView(source)
    ? new Uint8Array(source.buffer, source.byteOffset, source.byteLength)
    : new Uint8Array(source);
  return `url("data:application/octet-stream;base64,${fromUint8Array(bytes)}")`;
}

function serializeScriptFonts({ fonts, baseURI }: Document): string {
  let css = '';
  fonts.forEach((face) => {
    const source = getFontSource(face);
    if (source === undefined || face.status !== 'loaded') return;
    css +=
      `@font-face{font-family:"${face.family.replaceAll('"', '')}";font-style:${face.style};` +
      `font-weight:${face.weight};unicode-range:${face.unicodeRange};src:${formatFontSource(source)}}`;
  });
  return css && `<style>${formatCss(css, baseURI)}</style>`;
}

/** Appends the document's adopted stylesheets and script-constructed fonts to its body. */
export function captureDocumentStyles(
  element: Element,
  markup: ElementMarkup,
  context: CaptureContext,
): void {
  if (element.localName !== 'body') return;
  const { ownerDocument } = element;
  markup.trailingHtml =
    serializeAdoptedSheets(ownerDocument, context) + serializeScriptFonts(ownerDocument);
}
