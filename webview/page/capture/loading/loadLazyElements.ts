import { waitUntil } from './waitForIdle';
import { hasTagName } from '../../../dom/elements';

const LOAD_TIMEOUT_MS = 5000;

/** The browser chooses the URL of such an image, and reveals its choice only by loading it. */
export function isResponsiveImage(element: Element): element is HTMLImageElement {
  if (!hasTagName(element, 'img')) return false;
  return element.srcset !== '' || element.parentElement?.localName === 'picture';
}

function isSameOriginFrame(element: Element): element is HTMLIFrameElement {
  return hasTagName(element, 'iframe') && element.src.startsWith(`${location.origin}/`);
}

function isLoaded(element: HTMLImageElement | HTMLIFrameElement): boolean {
  if (hasTagName(element, 'img')) return element.complete;
  const frameDocument = element.contentDocument;
  if (!frameDocument) return true;
  return frameDocument.URL !== 'about:blank' && frameDocument.readyState === 'complete';
}

/** Loads responsive images and same-origin frames. Other images are fetched by URL later. */
export async function loadLazyElements(elements: Element[], signal: AbortSignal): Promise<void> {
  const pendingElements = elements
    .filter((element) => isResponsiveImage(element) || isSameOriginFrame(element))
    .filter((element) => !isLoaded(element) && element.getClientRects().length > 0);
  const lazyElements = pendingElements.filter((element) => element.loading === 'lazy');
  lazyElements.forEach((element) => (element.loading = 'eager'));
  try {
    await waitUntil(() => pendingElements.every(isLoaded), LOAD_TIMEOUT_MS, signal);
  } finally {
    lazyElements.forEach((element) => (element.loading = 'lazy'));
  }
}
