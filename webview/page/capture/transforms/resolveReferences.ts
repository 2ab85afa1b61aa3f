import { replaceCssUrls } from '../../../dom/cssUrls';
import { ORIGINAL_VALUE_PREFIX } from '../../../dom/markers';
import type { ElementMarkup } from '../../../dom/serializeHtml';
import { getFragment, isDataUrl, removeFragment, resolveUrl } from '../../../dom/urls';

const URL_ATTRIBUTES = ['href', 'xlink:href', 'src', 'background'];

/** A link with one of these schemes leads nowhere outside the Preview. */
const LOCAL_SCHEME_PATTERN = /^(file|blob|data|about|javascript):/i;

function resolveAttribute(
  element: Element,
  markup: ElementMarkup,
  name: string,
  value: string,
): void {
  const { attributes, tagName } = markup;
  const absoluteUrl = resolveUrl(value, element.baseURI);
  const isLink = tagName === 'a' || tagName === 'area';
  const isSameDocument =
    (isLink || tagName === 'use') &&
    removeFragment(absoluteUrl) === removeFragment(element.ownerDocument.URL);
  const url = (isSameDocument && getFragment(absoluteUrl)) || absoluteUrl;

  if (isLink && LOCAL_SCHEME_PATTERN.test(url)) attributes.delete(name);
  else attributes.set(name, url);
  // Selectors such as `a[href^="http"]` must go on testing the value that the page wrote.
  const isRewritten = name === 'src' || attributes.get(name) !== value;
  if (isRewritten && !isDataUrl(value)) attributes.set(ORIGINAL_VALUE_PREFIX + name, value);
}

/** Makes URLs absolute, except links within the document, which stay links within the PDF. */
export function resolveReferences(element: Element, markup: ElementMarkup): void {
  const { attributes } = markup;
  for (const name of URL_ATTRIBUTES) {
    const value = attributes.get(name);
    if (value !== undefined) resolveAttribute(element, markup, name, value);
  }
  const style = attributes.get('style');
  if (style)
    attributes.set(
      'style',
      replaceCssUrls(style, (url) => resolveUrl(url, element.baseURI)),
    );
}
