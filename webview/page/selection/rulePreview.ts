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
  // A content security policy blocks an added style element, but not a constructed stylesheet.
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(previewCss);
  document.adoptedStyleSheets = [...document.adoptedStyleSheets, styleSheet];

  const outsideElements = outsideNodes.filter((node) => node instanceof Element);
  outsideElements.forEach((element) => element.setAttribute(STATE_ATTRIBUTE, 'outside'));
  hiddenElements.forEach((element) => element.setAttribute(STATE_ATTRIBUTE, 'hidden'));
  const restoreTextNodes = dimTextNodes(outsideNodes.filter((node) => node instanceof Text));

  return function hideRules() {
    restoreTextNodes();
    for (const element of [...outsideElements, ...hiddenElements]) {
      element.removeAttribute(STATE_ATTRIBUTE);
    }
    document.adoptedStyleSheets = document.adoptedStyleSheets.filter(
      (adoptedSheet) => adoptedSheet !== styleSheet,
    );
  };
}
