/** Like `querySelectorAll`, but also searches templates, which include declarative shadow roots. */
export function findElements(root: ParentNode, selector: string): Element[] {
  const templates = Array.from(root.querySelectorAll('template')).filter(
    (template) => template instanceof HTMLTemplateElement,
  );
  return [
    ...root.querySelectorAll(selector),
    ...templates.flatMap((template) => findElements(template.content, selector)),
  ];
}

/** Replaces `element` with a `tagName` element that has its attributes except `omittedNames`. */
export function replaceElement(element: Element, tagName: string, omittedNames: string[]): Element {
  const replacement = element.ownerDocument.createElement(tagName);
  for (const attribute of Array.from(element.attributes)) {
    if (omittedNames.includes(attribute.name)) continue;
    replacement.setAttributeNode(element.removeAttributeNode(attribute));
  }
  element.replaceWith(replacement);
  return replacement;
}

/** Removes the attribute if `value` is null. */
export function updateAttribute(element: Element, name: string, value: string | null): void {
  if (value === null) element.removeAttribute(name);
  else element.setAttribute(name, value);
}
