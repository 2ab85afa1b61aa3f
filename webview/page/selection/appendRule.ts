import type { SelectionRule } from '@/domain/conversionJob';

import { describeElement } from './describeElement';
import { createRuleSelector, findRuleElements } from './ruleSelectors';

/**
 * Returns `rules` with a rule for `element`, less the keep rules that it contradicts: those for the
 * element or a part of it and, when keeping only a part of a kept element, the one for the whole.
 */
export function appendRule(
  rules: SelectionRule[],
  element: Element,
  action: SelectionRule['action'],
): SelectionRule[] {
  const isContradicted = (keptElement: Element): boolean =>
    element.contains(keptElement) || (action === 'keep' && keptElement.contains(element));
  const remainingRules = rules.filter(
    (rule) => rule.action === 'hide' || !findRuleElements(rule).some(isContradicted),
  );
  const selector = createRuleSelector(element, remainingRules);
  return [...remainingRules, { selector, action, label: describeElement(element) }];
}
