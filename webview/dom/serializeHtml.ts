import { HTML_NAMESPACE, isElement, isText } from './elements';

const VOID_TAG_PATTERN =
  /^(area|base|basefont|br|col|embed|frame|hr|img|input|link|meta|param|source|track|wbr)$/;

/** The HTML parser drops one newline after these start tags. */
const NEWLINE_TAG_PATTERN = /^(pre|textarea|listing)$/;

/** Scripts can create names that would end the tag when they are parsed again. */
const VALID_NAME_PATTERN = /^[^\s"'<>/=]+$/;

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '"': '&quot;' };

/** How one element is serialized. */
export interface ElementMarkup {
  tagName: string;
  attributes: Map<string, string>;
  /** HTML that replaces the element's children. */
  innerHtml?: string;
  /** The content of the element's declarative shadow root. */
  shadowHtml?: string;
  /** HTML that follows the element's children. */
  trailingHtml?: string;
  isOmitted?: boolean;
}

export interface SerializerOptions {
  /** Changes how `element` is serialized, without changing the element. */
  transformElement: (element: Element, markup: ElementMarkup) => void;
  omittedTextNodes?: Set<Node>;
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<"]/g, (character) => ENTITIES[character] ?? character);
}

/** The content of a `style` element is raw text, which only its end tag can terminate. */
export function escapeStyleText(css: string): string {
  return css.replace(/<\/(?=style)/gi, '<\\/');
}

/** Appends `declarations` to the element's style attribute. */
export function appendStyle(markup: ElementMarkup, declarations: string): void {
  const style = markup.attributes.get('style');
  markup.attributes.set('style', style ? `${style};${declarations}` : declarations);
}

export function createMarkup(element: Element, options: SerializerOptions): ElementMarkup {
  const attributes = new Map<string, string>();
  for (const name of element.getAttributeNames()) {
    if (VALID_NAME_PATTERN.test(name)) attributes.set(name, element.getAttribute(name) ?? '');
  }
  const markup: ElementMarkup = { tagName: element.localName, attributes };
  options.transformElement(element, markup);
  if (markup.isOmitted) return markup;

  const isRawText = markup.tagName === 'style' && element.namespaceURI === HTML_NAMESPACE;
  markup.innerHtml ??= isRawText
    ? escapeStyleText(element.textContent)
    : serializeChildren(element, options);
  return markup;
}

export function formatMarkup(markup: ElementMarkup): string {
  if (markup.isOmitted) return '';
  const { tagName, innerHtml = '', shadowHtml, trailingHtml = '' } = markup;
  let html = `<${tagName}`;
  for (const [name, value] of markup.attributes) html += ` ${name}="${escapeHtml(value)}"`;
  if (VOID_TAG_PATTERN.test(tagName)) return `${html}/>`;

  html += NEWLINE_TAG_PATTERN.test(tagName) && innerHtml.startsWith('\n') ? '>\n' : '>';
  if (shadowHtml !== undefined) html += `<template shadowrootmode="open">${shadowHtml}</template>`;
  return `${html}${innerHtml}${trailingHtml}</${tagName}>`;
}

export function serializeChildren(parent: Node, options: SerializerOptions): string {
  let html = '';
  for (let node = parent.firstChild; node; node = node.nextSibling) {
    if (isElement(node)) html += formatMarkup(createMarkup(node, options));
    else if (isText(node) && !options.omittedTextNodes?.has(node)) html += escapeHtml(node.data);
  }
  return html;
}

/** Returns a doctype that selects the same quirks, limited-quirks or standards mode. */
export function serializeDoctype({ compatMode, doctype }: Document): string {
  if (compatMode === 'BackCompat') return '';
  return doctype?.publicId ? new XMLSerializer().serializeToString(doctype) : '<!doctype html>';
}

/** Serializes without an HTML sink, so that it also works under a page's Trusted Types policy. */
export function serializeDocument(document: Document, options: SerializerOptions): string {
  return serializeDoctype(document) + serializeChildren(document, options);
}
