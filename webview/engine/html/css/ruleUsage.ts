import type { Declaration, Node as CssNode, Root, Rule } from 'postcss';

import { hasCssUrl } from '../../../dom/cssUrls';
import type { Scope } from '../inline/scopes';

/** These refer to elements outside the scope or the rule, so a query cannot test them. */
const CONTEXTUAL_SELECTOR_PATTERN = /:host|::slotted|::part|:scope|&/;

const PSEUDO_ELEMENT_PATTERN =
  /(?<!\\)(::[\w-]+(\([^)]*\))?|:(before|after|first-line|first-letter)\b)/gi;

function isRule(node: CssNode | undefined): node is Rule {
  return node?.type === 'rule';
}

function isInAtRule({ parent }: CssNode, namePattern: RegExp): boolean {
  return parent !== undefined && 'name' in parent && namePattern.test(String(parent.name));
}

/** Returns false only if `rule` certainly matches no element of `scopes`. */
export function isRuleUsed(rule: Rule, scopes: Scope[]): boolean {
  if (CONTEXTUAL_SELECTOR_PATTERN.test(rule.selector) || isInAtRule(rule, /keyframes$/i))
    return true;
  const selector = rule.selector.replace(PSEUDO_ELEMENT_PATTERN, ':is(*)');
  try {
    return scopes.some((scope) => scope.querySelector(selector));
  } catch {
    // A nested rule can start with a combinator, which a query does not accept.
    return true;
  }
}

/** Lists the declarations that show an image, and removes those that no element uses. */
export function pruneImageDeclarations(root: Root, scopes: Scope[]): Declaration[] {
  const declarations: Declaration[] = [];
  root.walkDecls((declaration) => {
    const { parent, prop, value } = declaration;
    if (!hasCssUrl(value) || isInAtRule(declaration, /^font-face$/i)) return;
    const isUsed =
      !/^(cursor|behavior)$/i.test(prop) && (!isRule(parent) || isRuleUsed(parent, scopes));
    if (isUsed) declarations.push(declaration);
    else declaration.remove();
  });
  return declarations;
}

/** Returns a copy of `root` without the rules that match nothing in `scope`. */
export function copyUsedRules(root: Root, scope: Scope): Root {
  const copy = root.clone();
  copy.walkRules((rule) => {
    if (!isRuleUsed(rule, [scope])) rule.remove();
  });
  return copy;
}
