import type { CaptureContext } from './CaptureContext';
import { serializeAdoptedSheets } from './captureStylesheets';
import { HIDDEN_ATTRIBUTE, TARGET_ATTRIBUTE, UNDEFINED_ATTRIBUTE } from '../../../dom/markers';
import { appendStyle, type ElementMarkup } from '../../../dom/serializeHtml';
import { getShadowRoot } from '../monitor/hiddenState';
import { hasScrollListener } from '../monitor/viewportListeners';

/** Marks the states that selectors test and that a script-free copy would lose. */
export function captureElementState(element: Element, markup: ElementMarkup): void {
  const { attributes, tagName } = markup;
  if (tagName.includes('-') && !element.matches(':defined'))
    attributes.set(UNDEFINED_ATTRIBUTE, '');
  if (attributes.has('id') && element.matches(':target')) attributes.set(TARGET_ATTRIBUTE, '');
  if (tagName === 'dialog' && element.matches(':modal')) appendStyle(markup, 'position:fixed');
  if (getComputedStyle(element).display === 'none') attributes.set(HIDDEN_ATTRIBUTE, '');
  // The page's parser left this template inert, and so must the next one.
  if (tagName === 'template') attributes.delete('shadowrootmode');
}

/** Custom scrollbar libraries scroll an `overflow: hidden` box, which would look clipped on purpose. */
export function captureScriptedScroller(element: Element, markup: ElementMarkup): void {
  if (!hasScrollListener(element) || getComputedStyle(element).overflowY !== 'hidden') return;
  if (element.scrollHeight > element.clientHeight) appendStyle(markup, 'overflow-y:auto!important');
}

export function captureShadowRoot(
  element: Element,
  markup: ElementMarkup,
  context: CaptureContext,
): void {
  const shadowRoot = getShadowRoot(element);
  if (!shadowRoot) return;
  markup.shadowHtml =
    context.serializeChildren(shadowRoot) + serializeAdoptedSheets(shadowRoot, context);
}

export function applyStyleOverrides(
  element: Element,
  markup: ElementMarkup,
  { styleOverrides }: CaptureContext,
): void {
  for (const overrides of styleOverrides) {
    const declarations = overrides.get(element);
    if (declarations) appendStyle(markup, declarations);
  }
}
