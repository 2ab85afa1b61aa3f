import { SVG_NAMESPACE } from '../../../dom/elements';
import type { ElementMarkup } from '../../../dom/serializeHtml';

/** Whether the element is an SVG animation that starts by itself and keeps its last value. */
function isEntryAnimation(element: Element): boolean {
  if (!/^(animate|animateTransform|set)$/.test(element.localName)) return false;
  const startsByItself = /^[\d.]+(m?s)?$/.test(element.getAttribute('begin') ?? '0');
  return startsByItself && element.getAttribute('fill') === 'freeze';
}

/** Replaces entry animations with their last values; the print step would show their first. */
export function finishSvgAnimations(element: Element, markup: ElementMarkup): void {
  if (element.namespaceURI !== SVG_NAMESPACE) return;
  if (isEntryAnimation(element)) markup.isOmitted = true;
  for (const animation of [...element.children].filter(isEntryAnimation)) {
    const name = animation.getAttribute('attributeName') ?? '';
    const value =
      animation
        .getAttribute('values')
        ?.split(';')
        .findLast((part) => part.trim()) ?? animation.getAttribute('to');
    if (!/^[\w-]+$/.test(name) || value === null) continue;
    const transformType = animation.getAttribute('type') ?? 'translate';
    markup.attributes.set(name, name === 'transform' ? `${transformType}(${value})` : value);
  }
}
