import type { Scope } from './scopes';
import snapshotCss from './snapshot.inline.css';

/** Every shadow root has a copy. */
const COMPACT_CSS = snapshotCss.replace(/\/\*.*?\*\/|(?<=[{};,:])\s+/gs, '');
const RENAMED_ELEMENT_RULE_PATTERN = /\s*\[data-pagefold-tag[^}]*\}/g;
const COMMON_CSS = COMPACT_CSS.replace(RENAMED_ELEMENT_RULE_PATTERN, '');

export function addBaseStyles(scopes: Scope[]): void {
  for (const scope of scopes) {
    const parent = 'head' in scope ? scope.head : scope;
    const style = parent.ownerDocument.createElement('style');
    style.textContent = scope.querySelector('pagefold-element') ? COMPACT_CSS : COMMON_CSS;
    // Before the other styles, but without displacing an element that `:first-child` selects.
    parent.insertBefore(
      style,
      [...parent.children].find((child) => child.localName === 'style') ?? null,
    );
  }
}
