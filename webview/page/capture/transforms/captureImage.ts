import { hasTagName } from '../../../dom/elements';
import { DISPLAYED_WIDTH_ATTRIBUTE, INTRINSIC_WIDTH_ATTRIBUTE } from '../../../dom/markers';
import type { ElementMarkup } from '../../../dom/serializeHtml';
import { EMPTY_URL, isDataUrl } from '../../../dom/urls';
import { isResponsiveImage } from '../loading/loadLazyElements';
import { readPixels } from '../readPixels';
import { renameElement } from './CaptureContext';

/** Where lazy loaders keep the URL until the image is scrolled into view. */
const DEFERRED_SOURCE_ATTRIBUTES = ['data-src', 'data-lazy-src', 'data-original'];

/** A shorter data URL on an image with a deferred source is its placeholder. */
const MAX_PLACEHOLDER_URL_LENGTH = 2048;

function isTrackingPixel({ attributes }: ElementMarkup): boolean {
  return ['width', 'height'].every((name) => /^[01]$/.test(attributes.get(name) ?? ''));
}

function chooseSource(image: HTMLImageElement): string {
  // `currentSrc` still names the placeholder while the image that replaces it is loading.
  const [firstCandidate = ''] = image.srcset.trim().split(/,?\s/, 1);
  const source = (isResponsiveImage(image) && (image.currentSrc || firstCandidate)) || image.src;
  const isPlaceholder =
    source === '' ||
    image.naturalWidth === 1 ||
    (isDataUrl(source) && source.length < MAX_PLACEHOLDER_URL_LENGTH);
  const deferredSource = DEFERRED_SOURCE_ATTRIBUTES.map((name) => image.getAttribute(name)).find(
    Boolean,
  );
  return isPlaceholder && deferredSource ? deferredSource : source;
}

/** Gives an image the one URL that it shows. */
export function captureImage(element: Element, markup: ElementMarkup): void {
  if (!hasTagName(element, 'img')) return;
  const { attributes } = markup;
  const source = chooseSource(element);
  for (const name of ['srcset', 'sizes', 'loading', 'decoding', 'crossorigin']) {
    attributes.delete(name);
  }
  // Fetching a tracking pixel would count a second visit.
  if (source === '' || (isTrackingPixel(markup) && element.naturalWidth <= 1))
    attributes.delete('src');
  else if (source !== element.src) attributes.set('src', source);

  if (element.naturalWidth > 0 && element.clientWidth > 0) {
    attributes.set(DISPLAYED_WIDTH_ATTRIBUTE, String(element.width));
  }
  if (isResponsiveImage(element) && source === element.currentSrc && element.naturalWidth > 0) {
    attributes.set(INTRINSIC_WIDTH_ATTRIBUTE, String(element.naturalWidth));
  }
}

/** Writes a canvas as an image, since without scripts it would show its fallback content. */
export function captureCanvas(element: Element, markup: ElementMarkup): void {
  if (!hasTagName(element, 'canvas')) return;
  const { width, height } = element;
  renameElement(markup, 'img');
  markup.innerHtml = '';
  // On an image these attributes would set the CSS size, and not only the intrinsic size.
  markup.attributes.delete('width');
  markup.attributes.delete('height');
  if (width * height === 0 || element.getClientRects().length === 0) return;
  markup.attributes.set('src', readPixels(element, width, height) ?? EMPTY_URL);
}
