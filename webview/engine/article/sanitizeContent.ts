import DOMPurify from 'dompurify';

import { readText } from './elementText';
import { renameElement } from './renameElement';
import { INTRINSIC_WIDTH_ATTRIBUTE } from '../../dom/markers';

const FORBIDDEN_TAGS = [
  ...['style', 'template', 'dialog', 'marquee', 'font', 'center', 'nobr', 'big', 'map', 'area'],
  ...['form', 'fieldset', 'input', 'button', 'select', 'option', 'textarea', 'progress'],
  ...['picture', 'source', 'video', 'audio', 'track', 'canvas'],
];
const FORBIDDEN_ATTRIBUTES = ['style', 'class', 'srcset', 'sizes', 'loading', 'nowrap', 'popover'];

/** A captured image can have a `blob:` URL; attribute values that are no URL pass too. */
const ALLOWED_URL_PATTERN = /^(?:(?:https?|mailto|tel|blob):|(?![a-z][a-z\d+.-]*:))/i;

/** A narrower SVG is an icon, whose size and colour came from the page's stylesheet. */
const MIN_ILLUSTRATION_WIDTH_PX = 100;

const MEDIA_SELECTOR = 'img, svg, math, hr';
const BLOCK_SELECTOR =
  'p, div, section, header, li, ul, ol, blockquote, figure, figcaption, table, h2, h3, h4, h5, h6';

function isIcon(svg: Element): boolean {
  const width = svg.getAttribute('width') ?? '';
  // MathJax states the size of a formula in ex.
  if (width.endsWith('ex') || svg.querySelector('text') || svg.matches('figure > *')) return false;
  return width.endsWith('%') || !(parseFloat(width) >= MIN_ILLUSTRATION_WIDTH_PX);
}

function removeMatches(
  content: Element,
  selector: string,
  shouldRemove: (element: Element) => boolean = () => true,
): void {
  [...content.querySelectorAll(selector)]
    .filter(shouldRemove)
    .forEach((element) => element.remove());
}

function removeImages(content: Element): void {
  removeMatches(
    content,
    'figure',
    (figure) => !figure.querySelector('pre, table, blockquote, math'),
  );
  removeMatches(content, 'img, svg:not([width$="ex"], svg *), figcaption:not(figure *)');
}

/** An image that fails to load would print a broken icon and its `alt` text, unless that is empty. */
function hideAlternativeText(image: Element): void {
  const alternativeText = image.getAttribute('alt');
  if (alternativeText) image.setAttribute('aria-label', alternativeText);
  image.setAttribute('alt', '');
}

/** Returns a copy of Readability's output that holds only static, unstyled content. */
export function sanitizeContent(untrustedContent: Element, includesImages: boolean): Element {
  const content = untrustedContent.ownerDocument.createElement('div');
  content.append(
    DOMPurify.sanitize(untrustedContent.innerHTML, {
      USE_PROFILES: { html: true, mathMl: true, svg: true, svgFilters: true },
      ADD_TAGS: ['use'],
      ADD_ATTR: [INTRINSIC_WIDTH_ATTRIBUTE],
      FORBID_TAGS: FORBIDDEN_TAGS,
      FORBID_ATTR: FORBIDDEN_ATTRIBUTES,
      ALLOWED_URI_REGEXP: ALLOWED_URL_PATTERN,
      ALLOW_DATA_ATTR: false,
      RETURN_DOM_FRAGMENT: true,
    }) ?? '',
  );

  content.querySelectorAll('details').forEach((details) => renameElement(details, 'section'));
  content.querySelectorAll('summary').forEach((summary) => renameElement(summary, 'h4'));
  removeMatches(content, 'svg:not(svg *)', isIcon);
  removeMatches(content, 'img:is(:not([src]), [src=""], [width="0"], [width="1"], [height="1"])');
  content.querySelectorAll('img').forEach(hideAlternativeText);
  if (!includesImages) removeImages(content);
  removeMatches(
    content,
    BLOCK_SELECTOR,
    (block) => !block.querySelector(MEDIA_SELECTOR) && readText(block) === '',
  );
  return content;
}
