import { observeMethod } from './interceptMethod';

const scrollListenerTargets = new WeakSet<EventTarget>();
const intersectionTargets = new WeakSet<object>();
let hasResizeListener = false;

/** Records which parts of the page have scripts that depend on the scroll position or the width. */
export function monitorViewportListeners(): void {
  observeMethod(EventTarget.prototype, 'addEventListener', (target, [type]) => {
    // The receiver of a bare `addEventListener()` call is undefined.
    if (type === 'scroll' || type === 'scrollend') scrollListenerTargets.add(target ?? window);
    if (type === 'resize' || target instanceof MediaQueryList) hasResizeListener = true;
  });
  observeMethod(MediaQueryList.prototype, 'addListener', () => (hasResizeListener = true));
  observeMethod(ResizeObserver.prototype, 'observe', () => (hasResizeListener = true));
  observeMethod(IntersectionObserver.prototype, 'observe', (_observer, [target]) => {
    if (target instanceof Element) intersectionTargets.add(target);
  });
}

export function isResizeObserved(): boolean {
  return hasResizeListener || window.onresize !== null;
}

export function hasScrollListener(target: EventTarget): boolean {
  return scrollListenerTargets.has(target) || ('onscroll' in target && target.onscroll !== null);
}

export function isIntersectionObserved(element: Element): boolean {
  return intersectionTargets.has(element);
}
