import { getFlatParent } from '../../../dom/elements';
import { formatComputedStyle } from './animations';

const REVEAL_PROPERTIES = [
  ...['opacity', 'visibility', 'filter', 'clip-path'],
  ...['transform', 'translate', 'scale', 'rotate'],
];

function getVisibleOpacity({ visibility, opacity }: CSSStyleDeclaration): number {
  return visibility === 'visible' ? Number(opacity) : 0;
}

function isConcealed(element: Element): boolean {
  const style = getComputedStyle(element);
  if (getVisibleOpacity(style) === 1 || style.position === 'fixed') return false;
  const parent = getFlatParent(element);
  return style.opacity !== '1' || !parent || getComputedStyle(parent).visibility === 'visible';
}

function isInViewport(element: Element): boolean {
  const { top, bottom } = element.getBoundingClientRect();
  return bottom > 0 && top < innerHeight;
}

/** Records the look that elements have while in view, since many pages hide them again afterwards. */
export class RevealRecorder {
  /** The declarations that show each revealed element. */
  readonly revealedStyles = new Map<Element, string>();
  private readonly maxOpacities = new Map<Element, number>();

  addCandidates(elements: Element[]): void {
    for (const element of elements) {
      if (this.maxOpacities.has(element) || !isConcealed(element)) continue;
      this.maxOpacities.set(element, getVisibleOpacity(getComputedStyle(element)));
    }
  }

  recordViewport(): void {
    for (const [element, maxOpacity] of this.maxOpacities) {
      if (!isInViewport(element)) continue;
      const style = getComputedStyle(element);
      const opacity = getVisibleOpacity(style);
      // An element can reach its full opacity before it reaches its position.
      const isStillRevealed = opacity === maxOpacity && this.revealedStyles.has(element);
      if (opacity <= maxOpacity && !isStillRevealed) continue;
      this.maxOpacities.set(element, opacity);
      this.revealedStyles.set(element, formatComputedStyle(style, REVEAL_PROPERTIES));
    }
  }
}
