import { readText } from './elementText';
import { renameElement } from './renameElement';

const MAX_CAPTION_LENGTH = 400;

/** Whether `caption` is the only text beside an image in its parent. */
function isImageCaption(caption: Element): boolean {
  const parent = caption.parentElement;
  const text = readText(caption);
  if (!parent || text === '' || text.length > MAX_CAPTION_LENGTH) return false;
  return (
    !caption.querySelector('img') &&
    parent.querySelector('img') !== null &&
    readText(parent) === text
  );
}

/** Gives a caption that only its class name identifies a tag, since Readability removes classes. */
export function markCaptions(page: Document): void {
  [...page.querySelectorAll(':is(div, p, span)[class*="caption" i]:not(figcaption *)')]
    .filter(isImageCaption)
    .forEach((caption) => renameElement(caption, 'figcaption'));
}

/** Makes an image and its caption one figure, which is not split between pages. */
export function groupCaptions(content: Element): void {
  for (const caption of content.querySelectorAll('div > figcaption:not(figure *)')) {
    if (caption.parentElement && isImageCaption(caption))
      renameElement(caption.parentElement, 'figure');
  }
}
