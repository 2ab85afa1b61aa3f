import { detachBox, holdsMostText, listBoxes, setStyle, type Box } from './boxes';

const NAVIGATION_SELECTOR = 'nav, [role=navigation], [role=banner], [role=toolbar]';
const CONTENT_SELECTOR =
  'table, [role=grid], [role=table], [role=treegrid], h1, h2, h3, h4, h5, h6';
const SECTION_SELECTOR = 'main, article, section, [role=main], li';

/** Keeps the box's grid cell, which `display: none` would give to the next item. */
const COLLAPSED_STYLE = {
  height: '0',
  'min-height': '0',
  'padding-block': '0',
  'margin-block': '0',
  border: '0',
  overflow: 'hidden',
  visibility: 'hidden',
};

function isNavigationBar(box: Box): boolean {
  const { element, textLength, proseLength } = box;
  if (element.closest(CONTENT_SELECTOR) || holdsMostText(box)) return false;
  if (element.closest(NAVIGATION_SELECTOR) || element.querySelector(NAVIGATION_SELECTOR))
    return true;
  if (element.closest(SECTION_SELECTOR)) return false;
  return element.matches('header, footer') || proseLength < textLength / 2;
}

/** Returns sticky boxes to their place in the flow. Navigation bars count as fixed elements. */
export function resolveStickyBoxes(root: Box, includesBars: boolean): void {
  const stickyBoxes = listBoxes(root).filter(({ initialPosition }) => initialPosition === 'sticky');
  const bars = includesBars ? [] : stickyBoxes.filter(isNavigationBar);
  const gridItems = new Set(bars.filter(({ parent }) => parent?.style.display.includes('grid')));

  stickyBoxes.forEach((box) => setStyle(box, { position: 'relative', inset: 'auto' }));
  for (const box of bars) {
    setStyle(box, gridItems.has(box) ? COLLAPSED_STYLE : { display: 'none' });
    box.children.forEach((child) => setStyle(child, { display: 'none' }));
    detachBox(box);
  }
}
