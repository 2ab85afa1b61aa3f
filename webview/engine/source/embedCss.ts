import { atRule, type AtRule, type ChildNode, type Root } from 'postcss';
import parseCss from 'postcss-safe-parser';
import parseValue from 'postcss-value-parser';

import { hasCssUrl, replaceCssUrls } from '../../dom/cssUrls';
import { EMPTY_URL } from '../../dom/urls';
import type { SourceResources, TextResource } from './SourceResources';

/** Also ends an import cycle. */
const MAX_IMPORT_DEPTH = 6;

/** Accepts a declaration's value or the text of a `style` attribute. */
export function embedCssUrls(value: string, baseUrl: URL, resources: SourceResources): string {
  return replaceCssUrls(value, (url) => resources.embedReference(url, baseUrl) ?? EMPTY_URL);
}

/** Wraps imported rules in the `layer`, `supports()` and media conditions of their `@import`. */
function wrapInConditions(rules: ChildNode[], conditions: parseValue.Node[]): ChildNode[] {
  const [condition, ...remainingConditions] = conditions;
  if (!condition) return rules;
  if (condition.type === 'space') return wrapInConditions(rules, remainingConditions);
  const name = condition.value.toLowerCase();
  if (name !== 'layer' && name !== 'supports') {
    return [atRule({ name: 'media', params: parseValue.stringify(conditions) }).append(rules)];
  }
  const argument = condition.type === 'function' ? parseValue.stringify(condition.nodes) : '';
  const params = name === 'supports' ? `(${argument})` : argument;
  return [atRule({ name, params }).append(wrapInConditions(rules, remainingConditions))];
}

async function loadImportedRules(
  importRule: AtRule,
  baseUrl: URL,
  resources: SourceResources,
  depth: number,
): Promise<ChildNode[]> {
  const [target, ...conditions] = parseValue(importRule.params).nodes;
  const reference = target?.type === 'function' ? target.nodes[0]?.value : target?.value;
  if (!reference || depth > MAX_IMPORT_DEPTH) return [];
  const stylesheet = await resources.readText(reference, baseUrl);
  if (!stylesheet) return [];
  return wrapInConditions((await loadRules(stylesheet, resources, depth)).nodes, conditions);
}

async function loadRules(
  { text, url }: TextResource,
  resources: SourceResources,
  depth: number,
): Promise<Root> {
  const root = parseCss(text);
  root.walkDecls((declaration) => {
    declaration.value = embedCssUrls(declaration.value, url, resources);
  });
  for (const node of [...root.nodes]) {
    if (node.type !== 'atrule' || node.name.toLowerCase() !== 'import') continue;
    node.replaceWith(await loadImportedRules(node, url, resources, depth + 1));
  }
  return root;
}

/** Returns the text of a `style` element that holds `stylesheet` and everything it references. */
export async function embedStylesheet(
  stylesheet: TextResource,
  resources: SourceResources,
): Promise<string> {
  const hasReferences = hasCssUrl(stylesheet.text) || /@import/i.test(stylesheet.text);
  const css = hasReferences
    ? (await loadRules(stylesheet, resources, 0)).toString()
    : stylesheet.text;
  return css.replace(/<\/(style)/gi, '<\\/$1');
}
