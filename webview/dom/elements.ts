// `instanceof` is false for the nodes of a frame, so these functions compare names and node types.

export const HTML_NAMESPACE = 'http://www.w3.org/1999/xhtml';
export const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

export function isElement(node: Node): node is Element {
  return node.nodeType === Node.ELEMENT_NODE;
}

export function isText(node: Node): node is Text {
  return node.nodeType === Node.TEXT_NODE || node.nodeType === Node.CDATA_SECTION_NODE;
}

function isShadowRoot(node: Node): node is ShadowRoot {
  return node.nodeType === Node.DOCUMENT_FRAGMENT_NODE && 'host' in node;
}

export function hasTagName<Name extends keyof HTMLElementTagNameMap>(
  element: Element,
  tagName: Name,
): element is HTMLElementTagNameMap[Name] {
  return element.localName === tagName && element.namespaceURI === HTML_NAMESPACE;
}

export function hasInlineStyle(element: Element): element is Element & ElementCSSInlineStyle {
  return 'style' in element;
}

/** Returns the parent in the flat tree, which passes through slots and shadow hosts. */
export function getFlatParent(element: Element): Element | null {
  const parent = element.assignedSlot ?? element.parentNode;
  if (!parent || isElement(parent)) return parent;
  return isShadowRoot(parent) ? parent.host : null;
}

/** Returns the ancestors in the flat tree, nearest first. */
export function listFlatAncestors(element: Element): Element[] {
  const ancestors: Element[] = [];
  for (let parent = getFlatParent(element); parent; parent = getFlatParent(parent)) {
    ancestors.push(parent);
  }
  return ancestors;
}

/** Returns the nodes that are rendered as the children of `element`. */
export function listFlatChildNodes(element: Element): Node[] {
  const nodes = hasTagName(element, 'slot') ? element.assignedNodes() : [];
  if (nodes.length > 0) return nodes;
  const parent = element.shadowRoot ?? element;
  for (let child = parent.firstChild; child; child = child.nextSibling) nodes.push(child);
  return nodes;
}
