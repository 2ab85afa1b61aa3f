import { listFlatAncestors } from '../../../dom/elements';
import { isMonitoringComplete } from '../monitor/installMonitors';
import { hasScrollListener, isIntersectionObserved } from '../monitor/viewportListeners';

/** A smaller scroll container is a control or a custom scrollbar. */
const MIN_SCROLLER_SIZE_PX = 80;

export function isRootScroller(scroller: Element): boolean {
  return scroller === scroller.ownerDocument.scrollingElement;
}

function isScrollable(element: Element): boolean {
  if (!isRootScroller(element) && !/auto|scroll/.test(getComputedStyle(element).overflowY)) {
    return false;
  }
  const { clientWidth, clientHeight, scrollHeight } = element;
  return (
    Math.min(clientWidth, clientHeight) >= MIN_SCROLLER_SIZE_PX && scrollHeight > clientHeight + 1
  );
}

/** Returns the scroll containers whose position a script observes. The others hide nothing. */
export function findScrollers(elements: Element[]): Element[] {
  if (!isMonitoringComplete()) return elements.filter(isScrollable);
  const observedElements = new Set([
    ...elements.filter(isIntersectionObserved).flatMap(listFlatAncestors),
    ...elements.filter(hasScrollListener),
  ]);
  if (document.scrollingElement && [window, document].some(hasScrollListener)) {
    observedElements.add(document.scrollingElement);
  }
  return elements.filter((element) => observedElements.has(element) && isScrollable(element));
}
