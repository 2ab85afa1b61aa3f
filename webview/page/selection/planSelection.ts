import type { SelectionRule } from '@/domain/conversionJob';

import { createAncestorOverride, createGridOverride, createKeptOverride } from './layoutOverrides';
import { resolveRules } from './resolveRules';

/** These render nothing themselves, and the remaining content can depend on them. */
const DEFINITION_SELECTOR = 'style, link, defs, symbol';

export interface SelectionPlan {
  /** An element is serialized empty with `display: none`; a text node is omitted. */
  excludedNodes: Set<Node>;
  /** Declarations to append to an element's style attribute. */
  styleOverrides: Map<Element, string>;
  unmatchedRules: SelectionRule[];
}

function excludeNode(plan: SelectionPlan, node: Node): void {
  if (node instanceof Element && node.matches(DEFINITION_SELECTOR)) return;
  if (node instanceof Element && node.querySelector(DEFINITION_SELECTOR)) {
    plan.styleOverrides.set(node, 'display:none!important;');
    node.childNodes.forEach((child) => excludeNode(plan, child));
  } else {
    plan.excludedNodes.add(node);
  }
}

/** Computes how the serializer applies `rules`, without changing the document. */
export function planSelection(rules: SelectionRule[]): SelectionPlan {
  const { hiddenElements, keptElements, ancestorElements, outsideNodes, unmatchedRules } =
    resolveRules(rules);
  const styleOverrides = new Map<Element, string>();

  for (const parent of new Set([...hiddenElements].map((element) => element.parentElement))) {
    const override = parent && createGridOverride(parent, hiddenElements);
    if (override) styleOverrides.set(parent, override);
  }
  for (const element of ancestorElements) {
    styleOverrides.set(element, createAncestorOverride(element));
  }
  for (const element of keptElements) styleOverrides.set(element, createKeptOverride(element));

  const plan: SelectionPlan = { excludedNodes: new Set(), styleOverrides, unmatchedRules };
  for (const node of [...outsideNodes, ...hiddenElements]) excludeNode(plan, node);
  return plan;
}
