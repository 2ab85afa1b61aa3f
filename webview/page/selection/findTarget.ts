import { getElementKind } from './elementKinds';

const ATOMIC_ELEMENT_SELECTOR = 'img, svg, math, canvas, video, audio, iframe, embed, object';

/** A form or table that covers more of the page than this is its layout, not a region of it. */
const MAX_REGION_AREA_FRACTION = 0.6;

const MIN_SIZE_DIFFERENCE_PX = 2;

/** Lists `element` and its ancestors below the body, innermost first. */
function listSelectableAncestors(element: Element | null): Element[] {
  if (!element || element === document.body || element === document.documentElement) return [];
  return [element, ...listSelectableAncestors(element.parentElement)];
}

function isBlock(element: Element): boolean {
  if (element.parentElement?.closest('svg, math')) return false;
  // A selector cannot reach into a shadow root or a frame, so these are selected as a whole.
  if (element.shadowRoot || element.matches(ATOMIC_ELEMENT_SELECTOR)) return true;
  return !['inline', 'contents'].includes(getComputedStyle(element).display);
}

function isRegion(element: Element): boolean {
  if (!getElementKind(element).isRegion) return false;
  const { width, height } = element.getBoundingClientRect();
  const { scrollWidth, scrollHeight } = document.scrollingElement ?? document.documentElement;
  return width * height <= scrollWidth * scrollHeight * MAX_REGION_AREA_FRACTION;
}

/**
 * Returns what a tap on `tappedElement` selects: the region around it, such as a sidebar, or its
 * nearest block if there is no region or `currentTarget` is already in that region.
 */
export function findTapTarget(
  tappedElement: Element,
  currentTarget: Element | null,
): Element | null {
  const blocks = listSelectableAncestors(tappedElement).filter(isBlock);
  const region = blocks.find(isRegion);
  if (region && !region.contains(currentTarget)) return region;
  return blocks[0] ?? null;
}

/** Returns the nearest ancestor whose outline differs visibly from that of `element`. */
export function findParentTarget(element: Element): Element | null {
  const box = element.getBoundingClientRect();
  const parent = listSelectableAncestors(element.parentElement)
    .filter(isBlock)
    .find((ancestor) => {
      const { width, height } = ancestor.getBoundingClientRect();
      const sizeDifference = Math.max(Math.abs(width - box.width), Math.abs(height - box.height));
      return height > 0 && sizeDifference >= MIN_SIZE_DIFFERENCE_PX;
    });
  return parent ?? null;
}
