import { getShadowRoot } from './monitor/hiddenState';

function isFrame(
  element: Element,
): element is Element & Pick<HTMLIFrameElement, 'contentDocument'> {
  return /^(iframe|frame|object)$/.test(element.localName) && 'contentDocument' in element;
}

/** Returns the HTML document of a same-origin frame, or null. */
export function getFrameDocument(element: Element): Document | null {
  const frameDocument = isFrame(element) ? element.contentDocument : null;
  return frameDocument?.body && frameDocument.contentType !== 'application/pdf'
    ? frameDocument
    : null;
}

/** Lists the descendants of `root`, including those in shadow roots and same-origin frames. */
export function listElements(root: ParentNode = document, elements: Element[] = []): Element[] {
  for (let element = root.firstElementChild; element; element = element.nextElementSibling) {
    elements.push(element);
    const innerRoot = getShadowRoot(element) ?? getFrameDocument(element);
    if (innerRoot) listElements(innerRoot, elements);
    listElements(element, elements);
  }
  return elements;
}
