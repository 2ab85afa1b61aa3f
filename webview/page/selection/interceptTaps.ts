import { adoptStyleSheet } from './adoptStyleSheet';
import interceptionCss from './interceptTaps.inline.css';
import { getShadowRoot } from '../capture/monitor/hiddenState';

/** Hidden from the page's listeners; their default actions, scrolling and zooming, remain. */
const GESTURE_EVENT_TYPES = [
  'pointerdown',
  'pointerup',
  'touchstart',
  'touchend',
  'mouseover',
  'mousemove',
];

/** Hidden from the page's listeners and cancelled, so that no link or control is activated. */
const ACTIVATION_EVENT_TYPES = [
  'mousedown',
  'mouseup',
  'click',
  'auxclick',
  'dblclick',
  'contextmenu',
  'dragstart',
];

function listShadowRoots(root: Document | ShadowRoot): ShadowRoot[] {
  return [...root.querySelectorAll('*')].flatMap((element) => {
    const shadowRoot = getShadowRoot(element);
    return shadowRoot ? [shadowRoot, ...listShadowRoots(shadowRoot)] : [];
  });
}

function applyInterceptionStyles(): () => void {
  const roots = [document, ...listShadowRoots(document)];
  const removers = roots.map((root) => adoptStyleSheet(root, interceptionCss));
  return () => removers.forEach((removeStyleSheet) => removeStyleSheet());
}

/** Reports each tapped element instead of activating it. Returns the function that ends this. */
export function interceptTaps(onTap: (element: Element) => void): () => void {
  const abortController = new AbortController();
  const options = { capture: true, signal: abortController.signal };
  let removeStyles = applyInterceptionStyles();

  function reportTap({ clientX, clientY }: MouseEvent): void {
    // The styles exclude frames and controls from hit testing.
    removeStyles();
    const element = document.elementFromPoint(clientX, clientY);
    removeStyles = applyInterceptionStyles();
    if (element) onTap(element);
  }

  function hideEvent(event: Event): void {
    event.stopImmediatePropagation();
  }

  function cancelEvent(event: Event): void {
    if (!event.isTrusted) return;
    event.preventDefault();
    hideEvent(event);
    if (event.type === 'click' && event instanceof MouseEvent) reportTap(event);
  }

  for (const type of GESTURE_EVENT_TYPES) {
    window.addEventListener(type, hideEvent, { ...options, passive: true });
  }
  for (const type of ACTIVATION_EVENT_TYPES) window.addEventListener(type, cancelEvent, options);
  // iOS turns a tap into a click only below a node with a mouse listener, and the window is no node.
  document.documentElement.addEventListener('click', cancelEvent, options);

  return () => {
    abortController.abort();
    removeStyles();
  };
}
