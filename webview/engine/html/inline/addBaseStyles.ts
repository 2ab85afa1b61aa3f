import renamedElementCss from './renamedElements.inline.css';
import type { Scope } from './scopes';
import snapshotCss from './snapshot.inline.css';
import { EMBED_LINK_ATTRIBUTE, GENERIC_TAG_NAME } from '../../../dom/markers';

/** Every shadow root needs its own copy, so comments and indentation are removed. */
function compactCss(css: string): string {
  return css.replace(/\/\*.*?\*\/|\n\s*/gs, '');
}

const COMMON_CSS = compactCss(snapshotCss);
const RENAMED_ELEMENT_CSS = compactCss(renamedElementCss);

export function addBaseStyles(scopes: Scope[]): void {
  for (const scope of scopes) {
    const parent = 'head' in scope ? scope.head : scope;
    const hasRenamedElement = scope.querySelector(`${GENERIC_TAG_NAME}, [${EMBED_LINK_ATTRIBUTE}]`);
    const style = parent.ownerDocument.createElement('style');
    style.textContent = COMMON_CSS + (hasRenamedElement ? RENAMED_ELEMENT_CSS : '');
    // Before the other styles, but without displacing an element that `:first-child` selects.
    parent.insertBefore(
      style,
      [...parent.children].find((child) => child.localName === 'style') ?? null,
    );
  }
}
