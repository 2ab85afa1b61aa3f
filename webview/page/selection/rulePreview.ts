import { adoptStyleSheet } from './adoptStyleSheet';
import type { ResolvedRules } from './resolveRules';
import previewCss from './rulePreview.inline.css';

const STATE_ATTRIBUTE = 'data-pagefold-selection';
const HIGHLIGHT_NAME = 'pagefold-outside';

function createNodeRange(node: Node): Range {
  const range = new Range();
  range.selectNodeContents(node);
  return range;
}

/** Dims text that has no element of its own. Safari supports highlights from version 17.2. */
function dimTextNodes(nodes: Node[]): () => void {
  if (!('highlights' in CSS)) return () => {};
  CSS.highlights.set(HIGHLIGHT_NAME, new Highlight(...nodes.map(createNodeRange)));
  return () => CSS.highlights.delete(HIGHLIGHT_NAME);
}

/**
 * Hides the hidden elements, and dims what lies outside the kept ones, which leaves it available
 * for a further rule. Returns the function that reverts this.
 */
export function showRules({ hiddenElements, outsideNodes }: ResolvedRules): () => void {
  const removeStyleSheet = adoptStyleSheet(document, previewCss);
  const outsideElements = outsideNodes.filter((node) => node instanceof Element);
  outsideElements.forEach((element) => element.setAttribute(STATE_ATTRIBUTE, 'outside'));
  hiddenElements.forEach((element) => element.setAttribute(STATE_ATTRIBUTE, 'hidden'));
  const restoreTextNodes = dimTextNodes(outsideNodes.filter((node) => node instanceof Text));

  return function hideRules() {
    restoreTextNodes();
    for (const element of [...outsideElements, ...hiddenElements]) {
      element.removeAttribute(STATE_ATTRIBUTE);
    }
    removeStyleSheet();
  };
}
