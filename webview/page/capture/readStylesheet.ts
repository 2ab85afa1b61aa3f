import { getCssSource, isSheetEdited } from './monitor/hiddenState';

function getRuleList(sheet: CSSStyleSheet): CSSRuleList | null {
  try {
    return sheet.cssRules;
  } catch {
    // The rules of a cross-origin stylesheet are not readable.
    return null;
  }
}

function formatRules(rules: Iterable<CSSRule>): string {
  // A constructed stylesheet drops import rules, so they are left out of the comparison.
  return [...rules].map(({ cssText }) => (cssText.startsWith('@import') ? '' : cssText)).join('');
}

function matchesSource(sheet: CSSStyleSheet, sourceText: string): boolean {
  if (isSheetEdited(sheet)) return false;
  if (document.scripts.length === 0) return true;
  const sourceSheet = new CSSStyleSheet();
  sourceSheet.replaceSync(sourceText);
  return formatRules(sourceSheet.cssRules) === formatRules(getRuleList(sheet) ?? []);
}

/** Returns the current rules of `sheet` as text, or null if the page may not read them. */
export function readRules(sheet: CSSStyleSheet): string | null {
  const rules = getRuleList(sheet);
  return rules && [...rules].map((rule) => getCssSource(rule) ?? rule.cssText).join('\n');
}

/** Returns `sourceText`, which is lossless, unless a script has since changed the rules. */
export function readStylesheet(sheet: CSSStyleSheet, sourceText: string | undefined): string {
  if (sourceText !== undefined && matchesSource(sheet, sourceText)) return sourceText;
  return readRules(sheet) ?? '';
}

/** Lists the URL of `sheet` and those of its readable imports. */
export function listStylesheetUrls(sheet: CSSStyleSheet): string[] {
  const urls = sheet.href ? [sheet.href] : [];
  for (const rule of getRuleList(sheet) ?? []) {
    // Imports precede all style rules.
    if (rule instanceof CSSStyleRule) break;
    if (rule instanceof CSSImportRule && rule.styleSheet)
      urls.push(...listStylesheetUrls(rule.styleSheet));
  }
  return urls;
}
