import type { SelectionRule } from '@/domain/conversionJob';

import { findRuleElements } from './ruleSelectors';
import { listFlatAncestors } from '../../dom/elements';

export interface ResolvedRules {
  hiddenElements: Set<Element>;
  /** The kept elements that lie inside no other kept element. */
  keptElements: Element[];
  /** The ancestors of `keptElements` in the flat tree. */
  ancestorElements: Set<Element>;
  /** The children of `ancestorElements` that neither are nor contain a kept element. */
  outsideNodes: Node[];
  unmatchedRules: SelectionRule[];
}

function listChildNodes(element: Element): Node[] {
  return [...element.childNodes, ...(element.shadowRoot?.childNodes ?? [])];
}

/** Matches `rules` against the document. Kept elements form a union; hiding takes precedence. */
export function resolveRules(rules: SelectionRule[]): ResolvedRules {
  const matches = { keep: new Set<Element>(), hide: new Set<Element>() };
  const unmatchedRules: SelectionRule[] = [];
  for (const rule of rules) {
    const elements = findRuleElements(rule);
    if (elements.length === 0) unmatchedRules.push(rule);
    elements.forEach((element) => matches[rule.action].add(element));
  }

  const keptElements = [...matches.keep].filter(
    (element) => !listFlatAncestors(element).some((ancestor) => matches.keep.has(ancestor)),
  );
  const ancestorElements = new Set(keptElements.flatMap(listFlatAncestors));
  const retainedNodes = new Set<Node>([document.head, ...keptElements, ...ancestorElements]);
  const outsideNodes = [...ancestorElements]
    .flatMap(listChildNodes)
    .filter((node) => !retainedNodes.has(node));

  const hiddenElements = matches.hide;
  return { hiddenElements, keptElements, ancestorElements, outsideNodes, unmatchedRules };
}
