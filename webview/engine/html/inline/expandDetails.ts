import { selectInScopes, type Scope } from './scopes';

/** These `details` elements are drop-down menus, which would cover the content. */
const MENU_SELECTOR =
  'nav details, details:has(> summary[aria-haspopup], > [role=menu], > [role=dialog])';

/** Marks a `details` element that the page showed closed. */
export const EXPANDED_ATTRIBUTE = 'data-pagefold-expanded';

/** Opens `details` elements, since a PDF's reader cannot. */
export function expandDetails(scopes: Scope[]): void {
  for (const details of selectInScopes(scopes, 'details')) {
    // Only one element with each name can be open.
    details.removeAttribute('name');
    if (details.hasAttribute('open') || details.matches(MENU_SELECTOR)) continue;
    details.setAttribute('open', '');
    details.setAttribute(EXPANDED_ATTRIBUTE, '');
  }
}
