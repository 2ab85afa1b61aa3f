/** Replaces `element` with a `tagName` element that has its children, id, language and direction. */
export function renameElement(element: Element, tagName: string): Element {
  const replacement = element.ownerDocument.createElement(tagName);
  for (const attributeName of ['id', 'lang', 'dir']) {
    const value = element.getAttribute(attributeName);
    if (value) replacement.setAttribute(attributeName, value);
  }
  replacement.append(...element.childNodes);
  element.replaceWith(replacement);
  return replacement;
}
