import { getRect, isReplaced, isRootOrBody, TOLERANCE_PX, type Box } from './boxes';

/** A narrower clipping box holds text for screen readers, or an icon. */
const MIN_CONTAINER_WIDTH_PX = 24;

/** The horizontal range in which content is visible. */
interface Boundary {
  left: number;
  right: number;
  /** The box that sets the range, or null for the page. */
  container: Box | null;
  /** Whether the user could scroll to content outside the range. */
  isScrollable: boolean;
}

/** An outermost box that extends past its boundary, or whose own text does. */
export interface Overflow extends Pick<Boundary, 'container' | 'isScrollable'> {
  box: Box;
  /** The width of the box with its overflowing content. */
  widthPx: number;
  /** How much of that width is outside the boundary. */
  excessPx: number;
}

function getInnerBoundary(box: Box, outerBoundary: Boundary): Boundary {
  const { overflowX } = box.style;
  if (overflowX === 'visible') return outerBoundary;
  const isScrollable = overflowX === 'auto' || overflowX === 'scroll';
  if (isRootOrBody(box))
    return { ...outerBoundary, isScrollable: isScrollable && outerBoundary.isScrollable };
  const { left, right } = getRect(box);
  return { left, right, container: box, isScrollable };
}

function measureOverflow(box: Box, widthPx: number, boundary: Boundary): Overflow {
  const { left, right } = getRect(box);
  const isRightToLeft = (boundary.container ?? box.parent ?? box).style.direction === 'rtl';
  const excessPx = isRightToLeft
    ? boundary.left - (right - widthPx)
    : left + widthPx - boundary.right;
  return {
    box,
    widthPx,
    excessPx,
    container: boundary.container,
    isScrollable: boundary.isScrollable,
  };
}

function collectOverflows(box: Box, boundary: Boundary, overflows: Overflow[]): void {
  const { element, style, children } = box;
  const { left, right, width } = getRect(box);
  const { scrollWidth, clientWidth } = element;
  const hasInnerOverflow = scrollWidth > clientWidth + TOLERANCE_PX && !isReplaced(box);
  const isInside = left > boundary.left - TOLERANCE_PX && right < boundary.right + TOLERANCE_PX;
  // An inline box and `display: contents` have no client width, and report no overflow.
  const mayHideOverflow = box.mayHideOverflow || (clientWidth === 0 && children.length > 0);
  if (isInside && !hasInnerOverflow && !mayHideOverflow) return;
  if (style.visibility !== 'visible' || style.opacity === '0' || style.position === 'fixed') return;

  // `scrollWidth` ignores the zoom and transforms that the rectangle includes.
  const contentWidthPx =
    hasInnerOverflow && clientWidth > 0 ? (scrollWidth * width) / clientWidth : width;
  if (measureOverflow(box, width, boundary).excessPx > TOLERANCE_PX) {
    overflows.push(
      measureOverflow(box, style.overflowX === 'visible' ? contentWidthPx : width, boundary),
    );
    return;
  }

  const innerBoundary = getInnerBoundary(box, boundary);
  if (innerBoundary.right - innerBoundary.left < MIN_CONTAINER_WIDTH_PX) return;
  const previousCount = overflows.length;
  children.forEach((child) => collectOverflows(child, innerBoundary, overflows));
  if (overflows.length > previousCount || !hasInnerOverflow || box.ownText === '') return;
  const textOverflow = measureOverflow(box, contentWidthPx, innerBoundary);
  if (textOverflow.excessPx > TOLERANCE_PX) overflows.push(textOverflow);
}

/** Finds what the page's edge or a container would cut off. It visits only boxes that overflow. */
export function findOverflows(root: Box, pageWidthPx: number): Overflow[] {
  const overflows: Overflow[] = [];
  const pageBoundary = { left: 0, right: pageWidthPx, container: null, isScrollable: true };
  const boundary = getInnerBoundary(root, pageBoundary);
  root.children.forEach((child) => collectOverflows(child, boundary, overflows));
  return overflows;
}
