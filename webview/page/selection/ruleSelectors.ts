import { attr as isStableAttribute, finder } from '@medv/finder';

import type { SelectionRule } from '@/domain/conversionJob';

import { describeElement } from './describeElement';

/** After this time, finder falls back to a path of `:nth-of-type` steps. */
const SELECTOR_SEARCH_TIMEOUT_MS = 150;

// A positional selector matches another element once the page inserts a sibling, so the element
// for which a selector was created takes precedence for as long as it is in the document.
const elementsBySelector = new Map<string, Element>();

/** Returns a selector that matches only `element` and differs from those of `existingRules`. */
export function createRuleSelector(element: Element, existingRules: SelectionRule[]): string {
  let selector = finder(element, {
    timeoutMs: SELECTOR_SEARCH_TIMEOUT_MS,
    attr: (name, value) => !name.startsWith('data-pagefold') && isStableAttribute(name, value),
  });
  // Rules are identified by their selectors; `:is()` changes the text but not the match.
  const usedSelectors = new Set(existingRules.map((rule) => rule.selector));
  while (usedSelectors.has(selector)) selector = `:is(${selector})`;
  elementsBySelector.set(selector, element);
  return selector;
}

function queryElements(selector: string): Element[] {
  try {
    return [...document.querySelectorAll(selector)];
  } catch (error) {
    if (error instanceof DOMException && error.name === 'SyntaxError') return [];
    throw error;
  }
}

/** Returns the elements to which a rule applies; none if its selector is invalid. */
export function findRuleElements({ selector, label }: SelectionRule): Element[] {
  const knownElement = elementsBySelector.get(selector);
  if (knownElement?.isConnected) return [knownElement];

  // On a page that has changed, a position or a bare tag name can denote an unrelated element.
  const elements = queryElements(selector);
  const isNamedUniquely =
    elements.length === 1 && /[#.][\w-]+$/.test(selector) && !selector.includes(':nth-');
  if (isNamedUniquely || label === undefined) return elements;
  return elements.filter((element) => describeElement(element) === label);
}
