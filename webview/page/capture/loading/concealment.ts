import { getFlatParent, HTML_NAMESPACE } from '../../../dom/elements';

const IDENTITY_MATRIX = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1];

/** The share of the reveal score that a transform can take away; opacity decides the rest. */
const TRANSFORM_WEIGHT = 0.1;

const BLURRED_SCORE = 0.25;

/** Returns 1 for an element that is fully shown, and less as it is faded, shifted or turned away. */
export function getRevealScore({
  visibility,
  opacity,
  transform,
  position,
  filter,
}: CSSStyleDeclaration): number {
  if (visibility !== 'visible') return 0;
  if (/blur\((?!0px)/.test(filter)) return Number(opacity) * BLURRED_SCORE;
  // A transform on an absolutely positioned element is part of its position.
  if (transform === 'none' || position === 'absolute') return Number(opacity);
  const distance = new DOMMatrix(transform)
    .toFloat64Array()
    .reduce((total, value, index) => total + Math.abs(value - (IDENTITY_MATRIX[index] ?? 0)), 0);
  return Number(opacity) * (1 - (TRANSFORM_WEIGHT * distance) / (1 + distance));
}

export function isConcealed(element: Element): boolean {
  const style = getComputedStyle(element);
  if (element.namespaceURI !== HTML_NAMESPACE || getRevealScore(style) === 1) return false;
  const parent = getFlatParent(element);
  const isInherited =
    style.opacity === '1' && parent && getComputedStyle(parent).visibility !== 'visible';
  return !isInherited && style.position !== 'fixed';
}

export function isInViewport(element: Element): boolean {
  const { top, bottom } = element.getBoundingClientRect();
  return bottom > 0 && top < innerHeight;
}

/** Whether a neighbour is at the same place, as in a fading slide show, which shows one at a time. */
export function isStacked(element: Element): boolean {
  const { left, top, height } = element.getBoundingClientRect();
  return [element.previousElementSibling, element.nextElementSibling].some((sibling) => {
    if (
      !sibling ||
      sibling.localName !== element.localName ||
      sibling.classList[0] !== element.classList[0]
    )
      return false;
    const rect = sibling.getBoundingClientRect();
    return height > 0 && rect.height > 0 && Math.hypot(rect.left - left, rect.top - top) < 1;
  });
}

/** Whether the element holds text and takes up space of its own, unlike a tooltip or a menu. */
export function isTextBlock(element: Element): boolean {
  const { position, display } = getComputedStyle(element);
  if (position === 'absolute' || display === 'inline' || element.clientHeight === 0) return false;
  return /[\p{L}\p{N}]/u.test(element.textContent);
}
