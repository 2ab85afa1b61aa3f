import { hasTagName } from '../../../dom/elements';
import { EMBED_LINK_ATTRIBUTE } from '../../../dom/markers';
import { appendStyle, escapeHtml, type ElementMarkup } from '../../../dom/serializeHtml';
import { resolveUrl } from '../../../dom/urls';
import { getFrameDocument } from '../listElements';
import { readPixels } from '../readPixels';
import { renameElement, type CaptureContext } from './CaptureContext';

const EMBED_TAG_PATTERN = /^(iframe|frame|object|embed|video)$/;
const IMAGE_URL_PATTERN = /^data:image\/|\.(svg|png|jpe?g|gif|webp)([?#]|$)/i;

/** A link to an advertisement's frame would show nothing. */
const ADVERTISEMENT_SELECTOR =
  '[id^=google_ads_], [aria-label=advertisement i], [title=advertisement i]';

/** A smaller frame is a tracker or a share button. */
const MIN_EMBED_SIZE_PX = 40;

const LINK_STYLE =
  'display:block;box-sizing:border-box;max-width:100%;padding:12px 16px;border:1px solid #c4c4c4;' +
  'border-radius:6px;background:#f6f6f6;color:#0b57d0;font:14px/1.4 sans-serif;overflow-wrap:anywhere;' +
  'position:static!important;height:auto!important;min-height:0!important;aspect-ratio:auto!important';

/** A width that fills the parent follows the paper; any other stays as it was. */
function formatWidth(element: Element): string {
  const { width } = element.getBoundingClientRect();
  const parentStyle = getComputedStyle(element.parentElement ?? element);
  const paddingPx = parseFloat(parentStyle.paddingLeft) + parseFloat(parentStyle.paddingRight);
  const fillsParent = width >= (element.parentElement?.clientWidth ?? 0) - paddingPx - 1;
  return `box-sizing:border-box;max-width:100%;width:${fillsParent ? '100%' : `${width}px`}`;
}

function writeAsImage(element: Element, markup: ElementMarkup, imageUrl: string): void {
  const { width, height } = element.getBoundingClientRect();
  const { objectFit } = getComputedStyle(element);
  renameElement(markup, 'img');
  markup.attributes.set('src', imageUrl).delete('poster');
  appendStyle(
    markup,
    `${formatWidth(element)};aspect-ratio:${width}/${height};object-fit:${objectFit}`,
  );
}

function writeAsLink(element: Element, markup: ElementMarkup, sourceUrl: string): void {
  const url = [sourceUrl, location.href].find((candidate) => /^https?:/.test(candidate));
  const defaultLabel = element.localName === 'video' ? 'Video' : 'Embedded content';
  const label = element.getAttribute('title') || element.getAttribute('aria-label') || defaultLabel;
  renameElement(markup, 'a');
  markup.attributes.set(EMBED_LINK_ATTRIBUTE, getComputedStyle(element).position);
  if (url) markup.attributes.set('href', url);
  markup.innerHtml = escapeHtml(url ? `${label} (${new URL(url).hostname})` : label);
  appendStyle(markup, LINK_STYLE);
}

/**
 * Writes a frame's document into a shadow root, which scopes its styles. Unlike a frame, that breaks
 * across pages, and does not make Android's print step start again when it loads.
 */
function writeAsShadowRoot(element: Element, markup: ElementMarkup, frameHtml: string): void {
  renameElement(markup);
  markup.shadowHtml = frameHtml;
  // The engine expands it like any other scroll container.
  const { height } = element.getBoundingClientRect();
  appendStyle(
    markup,
    `${formatWidth(element)};height:${height}px;overflow:auto!important;contain:layout`,
  );
}

function getVideoImageUrl(video: HTMLVideoElement): string | null {
  const showsPoster = video.poster !== '' && video.played.length === 0;
  const frameUrl = showsPoster ? null : readPixels(video, video.videoWidth, video.videoHeight);
  return frameUrl ?? (video.poster || null);
}

/** Replaces frames, plug-ins and videos with their content, their picture or a link. */
export function captureEmbed(
  element: Element,
  markup: ElementMarkup,
  context: CaptureContext,
): void {
  if (!EMBED_TAG_PATTERN.test(markup.tagName)) return;
  const { attributes } = markup;
  const sourceUrl = resolveUrl(
    attributes.get('src') ?? attributes.get('data') ?? '',
    element.baseURI,
  );
  const frameDocument = getFrameDocument(element);
  const { width, height } = element.getBoundingClientRect();
  for (const name of ['src', 'srcdoc', 'data']) attributes.delete(name);
  markup.innerHtml = '';

  if (Math.min(width, height) < (frameDocument ? 2 : MIN_EMBED_SIZE_PX)) {
    markup.isOmitted = true;
  } else if (hasTagName(element, 'video')) {
    const imageUrl = getVideoImageUrl(element);
    if (imageUrl) writeAsImage(element, markup, imageUrl);
    else writeAsLink(element, markup, element.currentSrc);
  } else if (IMAGE_URL_PATTERN.test(sourceUrl)) {
    writeAsImage(element, markup, sourceUrl);
  } else if (
    frameDocument &&
    !(frameDocument.URL === 'about:blank' && /^https?:/.test(sourceUrl))
  ) {
    writeAsShadowRoot(element, markup, context.serializeChildren(frameDocument));
  } else if (element.matches(ADVERTISEMENT_SELECTOR)) {
    markup.isOmitted = true;
  } else {
    writeAsLink(element, markup, sourceUrl);
  }
}
