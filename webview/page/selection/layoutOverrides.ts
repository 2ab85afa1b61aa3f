const REPLACED_ELEMENT_SELECTOR = 'img, svg, video, canvas, iframe, input, select, button';

const NORMAL_FLOW_DECLARATIONS = [
  // `relative` keeps the element as the containing block of its positioned descendants.
  'position:relative',
  'inset:auto',
  'float:none',
  'transform:none',
  'translate:none',
  'margin-inline:0',
  'min-width:0',
];
const AUTO_HEIGHT_DECLARATIONS = ['height:auto', 'min-height:0', 'max-height:none'];

function formatDeclarations(declarations: string[]): string {
  return declarations.map((declaration) => `${declaration}!important;`).join('');
}

function hasGeneratedContent(element: Element): boolean {
  return ['::before', '::after'].some(
    (pseudoElement) =>
      !/^(none|normal|"\s*"|)$/.test(getComputedStyle(element, pseudoElement).content),
  );
}

function listWidthDeclarations(display: string): string[] {
  return ['max-width:none', display.endsWith('table') ? 'width:100%' : 'width:auto'];
}

/** Reduces an ancestor of a kept element to a full-width box that passes on its inherited styles. */
export function createAncestorOverride(element: Element): string {
  const { display } = getComputedStyle(element);
  // A style attribute cannot address a pseudo-element, but the pseudo-element inherits visibility.
  const visibility = hasGeneratedContent(element) ? 'hidden' : 'visible';
  const declarations = [
    ...NORMAL_FLOW_DECLARATIONS,
    ...AUTO_HEIGHT_DECLARATIONS,
    ...listWidthDeclarations(display),
    ...['margin-block:0', 'overflow:visible', 'columns:auto', 'aspect-ratio:auto'],
    ...['border:0', 'box-shadow:none', `visibility:${visibility}`],
  ];
  if (!element.matches('table, thead, tbody, tfoot, tr, td, th'))
    declarations.push('display:block');
  // A list's padding holds the markers of its items.
  if (!element.matches('ul, ol')) declarations.push('padding:0');
  return formatDeclarations(declarations);
}

/** Returns a kept element to normal flow at the width of the page. */
export function createKeptOverride(element: Element): string {
  const { display, position } = getComputedStyle(element);
  const declarations = [...NORMAL_FLOW_DECLARATIONS, 'visibility:visible'];
  if (display === 'inline' || display === 'inline-block') declarations.push('display:block');
  if (element.matches(REPLACED_ELEMENT_SELECTOR)) {
    return formatDeclarations([...declarations, 'max-width:100%']);
  }
  if (position === 'fixed' || position === 'sticky') declarations.push(...AUTO_HEIGHT_DECLARATIONS);
  return formatDeclarations([...declarations, ...listWidthDeclarations(display)]);
}

function isSingleColumn(elements: Element[]): boolean {
  const boxes = elements
    .map((element) => element.getBoundingClientRect())
    .filter((box) => box.width > 0 && box.height > 0)
    .sort((first, second) => first.top - second.top);
  return boxes.every((box, index) => box.top >= (boxes[index - 1]?.bottom ?? -Infinity) - 1);
}

/**
 * Returns the override for the parent of a hidden element, or null if it needs none. A grid retains
 * the track of a hidden column, and auto-placement can move the main content into that track.
 */
export function createGridOverride(parent: Element, hiddenElements: Set<Element>): string | null {
  if (getComputedStyle(parent).display !== 'grid') return null;
  const children = [...parent.children];
  const remainingChildren = children.filter((child) => !hiddenElements.has(child));
  if (isSingleColumn(children) || !isSingleColumn(remainingChildren)) return null;
  return formatDeclarations(['display:block']);
}
