import type { ElementMarkup } from './serializeHtml';

/** These run a script, navigate or open a connection, or appear only when scripts are off. */
const ACTIVE_TAG_NAMES = new Set([
  ...['script', 'noscript', 'base', 'link', 'source', 'track'],
  ...['iframe', 'frame', 'noframes', 'object', 'embed', 'noembed'],
]);

export const ACTIVE_ELEMENT_SELECTOR = [...ACTIVE_TAG_NAMES, 'meta[http-equiv]'].join();

const ACTIVE_ATTRIBUTE_PATTERN = /^(on[a-z]{3,}|action|formaction|ping|autofocus|autoplay|nonce)$/i;

function isActiveAttribute(name: string, value: string): boolean {
  if (ACTIVE_ATTRIBUTE_PATTERN.test(name)) return true;
  return name.endsWith('href') && /^\s*javascript:/i.test(value);
}

/** Omits scripts, event handlers, frames, meta refresh and whatever else acts when it is parsed. */
export function omitActiveContent(_element: Element, markup: ElementMarkup): void {
  const { tagName, attributes } = markup;
  const isStylesheetLink = tagName === 'link' && attributes.get('rel') === 'stylesheet';
  const isPragma =
    tagName === 'meta' && (attributes.has('http-equiv') || attributes.has('charset'));
  if (isPragma || (ACTIVE_TAG_NAMES.has(tagName) && !isStylesheetLink)) markup.isOmitted = true;
  for (const [name, value] of attributes) {
    if (isActiveAttribute(name, value)) attributes.delete(name);
  }
}
