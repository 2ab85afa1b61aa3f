function getSlotName(node: Node): string {
  return node instanceof Element ? node.slot : '';
}

/** Replaces each declarative shadow root with the tree that it renders, which Readability can read. */
export function flattenShadowRoots(root: ParentNode): void {
  for (const template of root.querySelectorAll<HTMLTemplateElement>('template[shadowrootmode]')) {
    const host = template.parentElement;
    template.remove();
    if (!host) continue;

    const lightNodes = [...host.childNodes];
    flattenShadowRoots(template.content);
    for (const slot of template.content.querySelectorAll('slot')) {
      const assignedNodes = lightNodes.filter((node) => getSlotName(node) === slot.name);
      slot.replaceWith(...(assignedNodes.length > 0 ? assignedNodes : slot.childNodes));
    }
    host.replaceChildren(template.content);
  }
}
