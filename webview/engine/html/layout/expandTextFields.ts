import { getRect, listBoxes, TOLERANCE_PX, type Box } from './boxes';
import { hasTagName } from '../../../dom/elements';

const COPIED_PROPERTIES = [
  ...[
    'font-family',
    'font-size',
    'font-style',
    'font-weight',
    'line-height',
    'text-align',
    'color',
  ],
  ...['background-color', 'border-width', 'border-style', 'border-color', 'border-radius'],
  ...['margin', 'padding', 'flex', 'grid-area', 'visibility', 'opacity', '-webkit-text-security'],
];

/** A narrower field is the hidden input of an editor or a custom select. */
const MIN_FIELD_WIDTH_PX = 24;

function getClippedValue({ element, style }: Box): string | null {
  const isTextInput =
    hasTagName(element, 'input') && /^(text|email|url|search|tel)$/.test(element.type);
  if (!isTextInput && !hasTagName(element, 'textarea')) return null;
  const { scrollWidth, clientWidth, scrollHeight, clientHeight, value } = element;
  if (clientWidth < MIN_FIELD_WIDTH_PX || style.position === 'absolute') return null;
  const overflowPx = Math.max(
    scrollWidth - clientWidth,
    isTextInput ? 0 : scrollHeight - clientHeight,
  );
  return overflowPx > TOLERANCE_PX ? value : null;
}

function createTextBlock(box: Box, value: string): HTMLElement {
  const { element, style } = box;
  const block = element.ownerDocument.createElement('pagefold-field');
  block.textContent = value;
  block.style.cssText =
    `display:${style.display};box-sizing:border-box;width:${getRect(box).width}px;max-width:100%;` +
    'vertical-align:top;white-space:pre-wrap;overflow-wrap:anywhere';
  COPIED_PROPERTIES.forEach((name) => block.style.setProperty(name, style.getPropertyValue(name)));
  return block;
}

/** Replaces each field that clips its value with a block of the same look that wraps it. */
export function expandTextFields(root: Box): void {
  const replacements = listBoxes(root).flatMap((box) => {
    const value = getClippedValue(box);
    return value ? { box, value, block: createTextBlock(box, value) } : [];
  });
  for (const { box, value, block } of replacements) {
    box.element.replaceWith(block);
    Object.assign(box, { element: block, style: getComputedStyle(block), ownText: value });
  }
}
