import type { Root } from 'postcss';
import selectorParser from 'postcss-selector-parser';

import {
  ORIGINAL_TAG_ATTRIBUTE,
  ORIGINAL_VALUE_PREFIX,
  TARGET_ATTRIBUTE,
  UNDEFINED_ATTRIBUTE,
} from '../../../dom/markers';

// Each replacement has the specificity of the selector that it replaces.
const PSEUDO_CLASS_REPLACEMENTS = new Map([
  [':defined', `:not([${UNDEFINED_ATTRIBUTE}])`],
  [':target', `[${TARGET_ATTRIBUTE}]`],
  [':root', `:is(:root,[${ORIGINAL_TAG_ATTRIBUTE}=html])`],
]);

function createReplacement(
  node: selectorParser.Node,
  renamedTags: Set<string>,
): string | undefined {
  if (node.type === 'pseudo') return PSEUDO_CLASS_REPLACEMENTS.get(node.value);
  if (node.type === 'attribute' && /^(href|src)$/.test(node.attribute)) {
    const name = ORIGINAL_VALUE_PREFIX + node.attribute;
    const selector = String(node).trim();
    return `:is(${selector.replace(node.attribute, name)},${selector}:where(:not([${name}])))`;
  }
  const tagName = node.type === 'tag' ? node.value.toLowerCase() : '';
  // The argument of `::part()` or `:lang()` is parsed as a tag too.
  const isArgument = /^:+(part|lang|state)$/.test(node.parent?.parent?.value ?? '');
  if (!renamedTags.has(tagName) || isArgument) return undefined;
  return `:is(${tagName}:where(:not([${ORIGINAL_TAG_ATTRIBUTE}])),:where([${ORIGINAL_TAG_ATTRIBUTE}=${tagName}]))`;
}

/**
 * Makes selectors match the same elements as in the live page. `renamedTags` holds the original and
 * the new tag names of the elements that the capture renamed.
 */
export function rewriteSelectors(root: Root, renamedTags: Set<string>): void {
  const tagPatterns = [...renamedTags].map((tagName) => `(^|[^\\w.#-])${tagName}($|[^\\w-])`);
  const candidatePattern = new RegExp(
    [...PSEUDO_CLASS_REPLACEMENTS.keys(), '\\[(href|src)', ...tagPatterns].join('|'),
    'i',
  );
  const processor = selectorParser((selectors) => {
    selectors.walk((node) => {
      const value = createReplacement(node, renamedTags);
      if (value) node.replaceWith(selectorParser.pseudo({ value, spaces: node.spaces }));
    });
  });

  root.walkRules(candidatePattern, (rule) => {
    try {
      rule.selector = processor.processSync(rule.selector);
    } catch {
      // The selector is invalid, so the browser ignores the rule as well.
      rule.remove();
    }
  });
}
