import type { AtRule, Root } from 'postcss';

import type { ColorScheme } from '@/domain/capture';

const TRUE_CONDITION = '(min-width:0px)';
const FALSE_CONDITION = '(max-width:0px)';

const PAGINATION_PROPERTY_PATTERN = /^((page-)?break-(before|after|inside)|orphans|widows)$/i;

export interface MediaEnvironment {
  colorScheme: ColorScheme;
  /** Evaluates a query for a screen of the size of the printed page. */
  matchesQuery: (query: string) => boolean;
}

/** Substitutes the features that come from the Preview and the paper instead of the engine. */
function substituteFeatures(query: string, colorScheme: ColorScheme): string {
  return query
    .toLowerCase()
    .replace(/\(\s*prefers-color-scheme\s*:\s*(\w+)\s*\)/g, (_, value) =>
      value === colorScheme ? TRUE_CONDITION : FALSE_CONDITION,
    )
    .replace(/device-(width|height)/g, '$1');
}

function keepPaginationDeclarations(rule: AtRule): void {
  rule.walkDecls((declaration) => {
    if (!PAGINATION_PROPERTY_PATTERN.test(declaration.prop)) declaration.remove();
  });
}

/**
 * Decides each media rule, so that the print step applies the screen rules that were measured. Of the
 * print rules only page breaks remain. `@page` rules are removed, since the layout sets the paper.
 */
export function resolveMediaRules(
  root: Root,
  { colorScheme, matchesQuery }: MediaEnvironment,
): void {
  root.walkAtRules(/^page$/i, (rule) => void rule.remove());
  root.walkAtRules(/^media$/i, (rule) => {
    const query = substituteFeatures(rule.params, colorScheme);
    rule.params = 'all';
    rule.raws.afterName = ' ';
    if (matchesQuery(query)) return;
    if (query.includes('print') && matchesQuery(query.replaceAll('print', 'screen'))) {
      keepPaginationDeclarations(rule);
    } else {
      rule.remove();
    }
  });
}
