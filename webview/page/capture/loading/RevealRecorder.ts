import { getFlatParent, HTML_NAMESPACE } from '../../../dom/elements';
import { formatComputedStyle } from './animations';

const REVEAL_PROPERTIES = [
  ...['opacity', 'visibility', 'filter', 'clip-path'],
  ...['transform', 'translate', 'scale', 'rotate'],
];

const IDENTITY_MATRIX = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1];

/** The share of the reveal score that a transform can take away; opacity decides the rest. */
const TRANSFORM_WEIGHT = 0.1;

/** Returns 1 for an element that is fully shown, and less as it is faded, shifted or turned away. */
function getRevealScore({ visibility, opacity, transform, position }: CSSStyleDeclaration): number {
  if (visibility !== 'visible') return 0;
  // A transform on an absolutely positioned element is part of its position.
  if (transform === 'none' || position === 'absolute') return Number(opacity);
  const distance = new DOMMatrix(transform)
    .toFloat64Array()
    .reduce((total, value, index) => total + Math.abs(value - (IDENTITY_MATRIX[index] ?? 0)), 0);
  return Number(opacity) * (1 - (TRANSFORM_WEIGHT * distance) / (1 + distance));
}

function isConcealed(element: Element): boolean {
  const style = getComputedStyle(element);
  if (element.namespaceURI !== HTML_NAMESPACE || getRevealScore(style) === 1) return false;
  const parent = getFlatParent(element);
  const isInherited =
    style.opacity === '1' && parent && getComputedStyle(parent).visibility !== 'visible';
  return !isInherited && style.position !== 'fixed';
}

function isInViewport(element: Element): boolean {
  const { top, bottom } = element.getBoundingClientRect();
  return bottom > 0 && top < innerHeight;
}

/** Records the look that elements have while in view, since many pages hide them again afterwards. */
export class RevealRecorder {
  /** The declarations that show each revealed element. */
  readonly revealedStyles = new Map<Element, string>();
  private readonly bestScores = new Map<Element, number>();

  addCandidates(elements: Element[]): void {
    for (const element of elements) {
      if (this.bestScores.has(element) || !isConcealed(element)) continue;
      this.bestScores.set(element, getRevealScore(getComputedStyle(element)));
    }
  }

  recordViewport(): void {
    for (const [element, bestScore] of this.bestScores) {
      if (!isInViewport(element)) continue;
      const style = getComputedStyle(element);
      const score = getRevealScore(style);
      if (score <= bestScore) continue;
      this.bestScores.set(element, score);
      this.revealedStyles.set(element, formatComputedStyle(style, REVEAL_PROPERTIES));
    }
  }
}
