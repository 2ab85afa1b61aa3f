import { finder } from '@medv/finder';

/** After this time, finder falls back to a path of `:nth-of-type` steps. */
const SELECTOR_SEARCH_TIMEOUT_MS = 150;

// A positional selector matches another element once the page inserts a sibling, so the element
// for which a selector was created takes precedence for as long as it is in the document.
const elementsBySelector = new Map<string, Element>();

/** Returns a selector that matches only `element`. */
export function createRuleSelector(element: Element): string {
  let selector = finder(element, { timeoutMs: SELECTOR_SEARCH_TIMEOUT_MS });
  // `:is()` changes the key but not the match, so an earlier rule retains its own element.
  while ((elementsBySelector.get(selector) ?? element) !== element) selector = `:is(${selector})`;
  elementsBySelector.set(selector, element);
  return selector;
}

/** Returns the elements that a rule's `selector` denotes; none if the selector is invalid. */
export function findRuleElements(selector: string): Element[] {
  const knownElement = elementsBySelector.get(selector);
  if (knownElement?.isConnected) return [knownElement];
  try {
    return [...document.querySelectorAll(selector)];
  } catch (error) {
    if (error instanceof DOMException && error.name === 'SyntaxError') return [];
    throw error;
  }
}
