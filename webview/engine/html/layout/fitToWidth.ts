import {
  getContentRect,
  getRect,
  holdsMostText,
  isReplaced,
  isRootOrBody,
  listBoxes,
  setStyle,
  TOLERANCE_PX,
  updateStyles,
  type Box,
} from './boxes';
import { findOverflows, type Overflow } from './findOverflows';
import { compactTables, scaleOverflows, zoomOverflows } from './shrinkOverflows';
import { getBlockBox, wrapLongText, wrapScrollingRows } from './wrapOverflows';

/** No page is designed for a wider window; a wider box is the track of a carousel. */
const MAX_LAYOUT_WIDTH_PX = 2000;

/** From the least to the most visible change. Zooming twice corrects the rounding of borders and glyphs. */
const FIT_STEPS = [
  wrapLongText,
  wrapScrollingRows,
  compactTables,
  zoomOverflows,
  zoomOverflows,
  scaleOverflows,
];

function isTableOrCode(box: Box): boolean {
  const { element, style, children } = box;
  const [onlyChild] = children.length === 1 && box.ownText === '' ? children : [];
  const table = element.matches('table, thead, tbody, tfoot') ? element.closest('table') : null;
  // A table that holds headings or other tables lays out a page.
  if (table) return !table.querySelector('table, h1, h2');
  return style.whiteSpace === 'pre' || (onlyChild !== undefined && isTableOrCode(onlyChild));
}

/** Whether the box was pulled past the edge on purpose, and only its background is outside. */
function isBleed({ box, widthPx, excessPx }: Overflow): boolean {
  if (box.style.position !== 'absolute' && parseFloat(box.style.marginRight) >= 0) return false;
  const edge = getRect(box).left + widthPx - excessPx + TOLERANCE_PX;
  const isInside = (part: Box): boolean =>
    !isReplaced(part) && (part.ownText === '' || getContentRect(part).right <= edge);
  return box.style.direction === 'ltr' && !holdsMostText(box) && listBoxes(box).every(isInside);
}

/** What a page clips on purpose, such as the other slides of a carousel, stays clipped. */
function isContent({ box, isScrollable, widthPx, excessPx }: Overflow): boolean {
  if (isScrollable) {
    const isDecoration = box.textLength === 0 && box.style.position === 'absolute';
    return !isDecoration && (box.textLength > 0 || listBoxes(box).some(isReplaced));
  }
  const isPartlyVisible = widthPx - excessPx > TOLERANCE_PX;
  const isText =
    getBlockBox(box).ownText !== '' &&
    box.style.whiteSpace !== 'nowrap' &&
    box.style.position === 'static';
  return (
    isPartlyVisible &&
    (isTableOrCode(box) || isText || (holdsMostText(box) && widthPx <= MAX_LAYOUT_WIDTH_PX))
  );
}

/** Whether the overflow belongs to the page's layout as a whole and not to one wide item in it. */
function isLayoutOverflow({ box, container }: Overflow): boolean {
  if ((container && !holdsMostText(container)) || isReplaced(box) || isTableOrCode(box))
    return false;
  if (box.style.display === 'inline') return false;
  if (holdsMostText(box)) return true;
  const { parent } = box;
  const isColumn =
    box.style.position === 'absolute' || /flex|grid/.test(parent?.style.display ?? '');
  return !container && isColumn && parent !== null && holdsMostText(parent);
}

/**
 * Makes all content fit the page's width. A wide table, picture or code block is wrapped or shrunk
 * alone. For a fixed-width layout it calls `widenPage` instead, which scales the whole page down.
 */
export function fitToWidth(
  root: Box,
  initialWidthPx: number,
  widenPage: (widthPx: number) => void,
): void {
  let pageWidthPx = initialWidthPx;
  const findContentOverflows = (): Overflow[] =>
    findOverflows(root, pageWidthPx).filter(
      (overflow) => isContent(overflow) && !isBleed(overflow),
    );
  let overflows = findContentOverflows();
  if (overflows.length === 0) return;

  // One long line can stretch a flexible layout, which then only looks like a fixed-width one.
  wrapLongText(overflows);
  overflows = findContentOverflows();
  // A centred layout exceeds both edges, so its own width can be the larger requirement.
  const layoutWidthPx = overflows
    .filter(isLayoutOverflow)
    .reduce(
      (maxPx, { widthPx, excessPx }) => Math.max(maxPx, widthPx, initialWidthPx + excessPx),
      0,
    );
  if (layoutWidthPx > 0 && pageWidthPx < MAX_LAYOUT_WIDTH_PX) {
    pageWidthPx = Math.min(Math.ceil(layoutWidthPx), MAX_LAYOUT_WIDTH_PX);
    widenPage(pageWidthPx);
    overflows = findContentOverflows();
  }

  for (const applyStep of FIT_STEPS) {
    if (overflows.length === 0) return;
    applyStep(overflows);
    overflows = findContentOverflows();
  }
}

/** Clips what is left outside the page, since the print step would shrink every page to show it. */
export function clipPageOverflow(root: Box, pageWidthPx: number): void {
  const { body, scrollingElement } = root.element.ownerDocument;
  // Releases a scroll lock.
  updateStyles([root, ...root.children.filter(isRootOrBody)], ({ style }) =>
    style.overflow === 'visible' ? null : { overflow: 'visible' },
  );
  if ((scrollingElement ?? body).scrollWidth <= Math.ceil(pageWidthPx)) return;
  // The root's value goes to the viewport, which makes the body's value apply to the body.
  setStyle(root, { 'overflow-x': 'clip' });
  setStyle({ element: body }, { 'overflow-x': 'clip' });
}
