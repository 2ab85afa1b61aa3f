const REPLACED_ELEMENT_SELECTOR = 'img, svg, video, canvas, iframe, input, select, button';

/** A child with this share of its parent's content is the main column, not one of several cards. */
const MIN_MAIN_HEIGHT_FRACTION = 0.6;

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

function isSingleColumn(boxes: DOMRect[]): boolean {
  const sortedBoxes = [...boxes].sort((first, second) => first.top - second.top);
  return sortedBoxes.every(
    (box, index) => box.top >= (sortedBoxes[index - 1]?.bottom ?? -Infinity) - 1,
  );
}

function hasMainBox(boxes: DOMRect[]): boolean {
  const totalHeight = boxes.reduce((height, box) => height + box.height, 0);
  return boxes.some((box) => box.height >= totalHeight * MIN_MAIN_HEIGHT_FRACTION);
}

/**
 * Returns the override for the parent of a hidden element, or null if it needs none. A grid retains
 * the track of a hidden column, and auto-placement can move the main content into that track. A
 * parent that is a block on the phone gets the override too, as it can be a grid at paper width.
 */
export function createGridOverride(parent: Element, hiddenElements: Set<Element>): string | null {
  if (!['grid', 'block'].includes(getComputedStyle(parent).display)) return null;
  const remainingBoxes = [...parent.children]
    .filter((child) => !hiddenElements.has(child))
    .map((child) => child.getBoundingClientRect())
    .filter((box) => box.width > 0 && box.height > 0);
  if (!isSingleColumn(remainingBoxes) || !hasMainBox(remainingBoxes)) return null;
  return formatDeclarations(['display:block']);
}
