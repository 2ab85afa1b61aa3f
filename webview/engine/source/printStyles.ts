import type { AtRule } from 'postcss';
import parseCss from 'postcss-safe-parser';

import type { PageRuleLayout } from '@/domain/layout';
import { parsePageRule } from '@/domain/pageRule';

import { findElements } from './elements';

const MEDIA_PRELUDE_PATTERN = /@media\b[^{};]*\{/gi;

/** Word names the rule for the whole document "Section1" or "WordSection1". */
const DOCUMENT_PAGE_NAME_PATTERN = /^((word)?section1)?$/i;

function listMediaQueries(style: Element): string[] {
  return [
    style.getAttribute('media') ?? '',
    ...(style.textContent.match(MEDIA_PRELUDE_PATTERN) ?? []),
  ];
}

function isExclusiveTo(mediaType: 'print' | 'screen', mediaQuery: string): boolean {
  const keywords = mediaQuery.toLowerCase().match(/\b(print|screen|all|not)\b/g);
  return keywords !== null && keywords.every((keyword) => keyword === mediaType);
}

function hasPrintRules(style: Element): boolean {
  if (isExclusiveTo('screen', style.getAttribute('media') ?? '')) return false;
  return listMediaQueries(style).some((mediaQuery) => isExclusiveTo('print', mediaQuery));
}

/** `tty` is a valid media type that never matches. */
function emulatePrintMedia(mediaQuery: string): string {
  return mediaQuery.replace(/\bscreen\b/gi, 'tty').replace(/\bprint\b/gi, 'all');
}

/**
 * Makes a document that has print rules render with them on screen, so that Preview shows what the
 * PDF will. Any other document keeps its screen rules, which may be all the styling it has.
 */
export function applyPrintStyles(document: Document): void {
  const styles = findElements(document, 'style');
  if (!styles.some(hasPrintRules)) return;
  for (const style of styles) {
    const media = style.getAttribute('media');
    if (media) style.setAttribute('media', emulatePrintMedia(media));
    style.textContent = style.textContent.replace(MEDIA_PRELUDE_PATTERN, emulatePrintMedia);
  }
}

export function readPageRuleLayout(document: Document): PageRuleLayout | undefined {
  const pageRules: AtRule[] = [];
  for (const { textContent } of document.querySelectorAll('style')) {
    if (!/@page/i.test(textContent)) continue;
    parseCss(textContent, { map: false }).walkAtRules(/^page$/i, (rule) => {
      if (DOCUMENT_PAGE_NAME_PATTERN.test(rule.params)) pageRules.push(rule);
    });
  }
  const declarations = pageRules
    .flatMap((rule) => rule.nodes ?? [])
    .filter((node) => node.type === 'decl')
    .map(({ prop, value }) => ({
      property: prop.toLowerCase(),
      value: value.trim().toLowerCase(),
    }));
  return parsePageRule(declarations);
}
