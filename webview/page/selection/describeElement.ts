import { getElementKind } from './elementKinds';
import { collapseWhitespace } from '../../dom/collapseWhitespace';

const MAX_DETAIL_LENGTH = 26;

/** Reads the start of the element's text. `innerText` would vary with the width of the viewport. */
function readLeadingText(element: Element): string {
  const walker = document.createTreeWalker(element.shadowRoot ?? element, NodeFilter.SHOW_TEXT);
  let text = '';
  while (text.length <= MAX_DETAIL_LENGTH && walker.nextNode()) {
    const { parentElement, textContent } = walker.currentNode;
    if (parentElement?.closest('script, style, noscript, textarea, video, iframe')) continue;
    text = collapseWhitespace(`${text} ${textContent}`);
  }
  return text.replace(/ (?=[,.;:!?])/g, '');
}

function readDetail(element: Element): string {
  const accessibleName = ['aria-label', 'alt', 'title', 'placeholder']
    .map((attributeName) => element.getAttribute(attributeName)?.trim())
    .find(Boolean);
  const heading = element.querySelector('h1, h2, h3, h4, h5, h6, caption, figcaption, legend');
  return accessibleName ?? readLeadingText(heading ?? element);
}

function truncateDetail(detail: string): string {
  const characters = [...detail];
  if (characters.length <= MAX_DETAIL_LENGTH) return detail;
  const prefix = characters.slice(0, MAX_DETAIL_LENGTH).join('');
  return `${prefix.replace(/[,.;:]? \S*$/, '')}…`;
}

/** Names an element in the user's words, such as "Sidebar · Most read". */
export function describeElement(element: Element): string {
  const { name, omitsDetail } = getElementKind(element);
  const detail = omitsDetail ? '' : truncateDetail(readDetail(element));
  return detail && detail.toLowerCase() !== name.toLowerCase() ? `${name} · ${detail}` : name;
}
