import { observeMethod } from './interceptMethod';
import { trackRequest } from './pendingWork';
import { hasTagName, isElement } from '../../../dom/elements';

/** A node that changes for longer is a clock, a ticker or a spinner, and never settles. */
const MAX_ANIMATION_DURATION_MS = 2500;

/** After a longer pause, the next change of a node starts a new animation. */
const MAX_ANIMATION_PAUSE_MS = 1200;

const animationsByNode = new WeakMap<object, { startTime: number; lastTime: number }>();
let lastChangeTime = -Infinity;

function recordChange(node: object): void {
  const now = performance.now();
  const animation = animationsByNode.get(node);
  const isContinued = animation && now - animation.lastTime < MAX_ANIMATION_PAUSE_MS;
  const startTime = isContinued ? animation.startTime : now;
  animationsByNode.set(node, { startTime, lastTime: now });
  if (now - startTime < MAX_ANIMATION_DURATION_MS) lastChangeTime = now;
}

function isBlockingResource(element: Element): boolean {
  if (hasTagName(element, 'link')) {
    return (
      element.rel === 'stylesheet' && element.href !== '' && !element.sheet && !element.disabled
    );
  }
  if (!hasTagName(element, 'script')) return false;
  return element.src !== '' && !element.noModule && /^$|module|javascript/.test(element.type);
}

function trackInsertedResource(node: Node): void {
  if (!isElement(node) || !isBlockingResource(node) || loadedResources.has(node)) return;
  trackRequest(
    new Promise((resolve) => {
      node.addEventListener('load', resolve);
      node.addEventListener('error', resolve);
    }),
  );
}

/** A script that is moved after it has loaded fires no second event. */
const loadedResources = new WeakSet<EventTarget>();

const observer = new MutationObserver((records) => {
  for (const { target, attributeName, addedNodes } of records) {
    // Scripts animate through other attributes; a class changes once.
    if (attributeName !== 'class') recordChange(target);
    addedNodes.forEach(trackInsertedResource);
  }
});

export function observeContentChanges(root: Document | ShadowRoot): void {
  observer.observe(root, { subtree: true, childList: true, attributes: true, characterData: true });
}

/** Records when scripts last changed the DOM or redrew a canvas. */
export function monitorContentChanges(): void {
  // A chart clears its canvas before each frame of an animation.
  observeMethod(CanvasRenderingContext2D.prototype, 'clearRect', ({ canvas }) =>
    recordChange(canvas),
  );
  for (const type of ['load', 'error']) {
    document.addEventListener(type, ({ target }) => target && loadedResources.add(target), true);
  }
  // The parser's own insertions are not changes.
  const observeDocument = (): void => observeContentChanges(document);
  if (document.readyState !== 'loading') observeDocument();
  else document.addEventListener('readystatechange', observeDocument, { once: true });
}

export function getLastChangeTime(): number {
  return lastChangeTime;
}
