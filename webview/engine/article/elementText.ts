import { collapseWhitespace } from '../../dom/collapseWhitespace';

export function readText(node: Node): string {
  return collapseWhitespace(node.textContent);
}

export function measureParagraphText(element: Element): number {
  const paragraphs = element.matches('p') ? [element] : [...element.querySelectorAll('p')];
  return paragraphs.reduce((length, paragraph) => length + readText(paragraph).length, 0);
}
