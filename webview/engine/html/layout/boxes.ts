import {
  hasInlineStyle,
  hasTagName,
  isElement,
  isText,
  listFlatChildNodes,
} from '../../../dom/elements';

/** Layout rounds to fractions of a pixel, and `scrollWidth` and `clientWidth` to whole pixels. */
export const TOLERANCE_PX = 1.5;

const REPLACED_TAG_PATTERN = /^(img|svg|math|input|select|textarea|progress|meter)$/;

/** WebKit, and Chromium before version 128, divide the rectangle of an element by its zoom. */
const HAS_LEGACY_ZOOM = !('currentCSSZoom' in Element.prototype);

/** A rendered element of the measuring frame, in the flat tree. */
export interface Box {
  element: Element & ElementCSSInlineStyle;
  /** The live computed style. */
  style: CSSStyleDeclaration;
  parent: Box | null;
  children: Box[];
  /** The factor from the element's client rectangle to page coordinates. */
  rectScale: number;
  /** The computed `position` before any transform ran. */
  initialPosition: string;
  /** Whether the box or a descendant clips or is out of flow, which hides it from `scrollWidth`. */
  mayHideOverflow: boolean;
  /** The element's own text nodes, joined. */
  ownText: string;
  /** The length of all the text inside, and of the part of it that is not in a link. */
  textLength: number;
  proseLength: number;
}

export function isReplaced({ element }: Pick<Box, 'element'>): boolean {
  return REPLACED_TAG_PATTERN.test(element.localName);
}

function createBox(element: Box['element'], style: CSSStyleDeclaration, parent: Box | null): Box {
  const { position } = style;
  const box: Box = {
    element,
    style,
    parent,
    children: [],
    rectScale: HAS_LEGACY_ZOOM ? (parent?.rectScale ?? 1) * (Number(style.zoom) || 1) : 1,
    initialPosition: position,
    mayHideOverflow:
      /absolute|fixed/.test(position) || (style.overflow !== 'visible' && !isReplaced({ element })),
    ownText: '',
    textLength: 0,
    proseLength: 0,
  };
  for (const node of isReplaced(box) ? [] : listFlatChildNodes(element)) {
    if (isText(node)) box.ownText += node.data;
    if (!isElement(node) || !hasInlineStyle(node)) continue;
    const childStyle = getComputedStyle(node);
    if (childStyle.display === 'none') continue;
    const child = createBox(node, childStyle, box);
    box.children.push(child);
    box.mayHideOverflow ||= child.mayHideOverflow;
    box.textLength += child.textLength;
    box.proseLength += child.proseLength;
  }
  box.ownText = box.ownText.trim();
  box.textLength += box.ownText.length;
  const isLink = element.localName === 'a' && element.hasAttribute('href');
  box.proseLength = isLink ? 0 : box.proseLength + box.ownText.length;
  return box;
}

export function createBoxTree({ documentElement }: Document): Box {
  return createBox(documentElement, getComputedStyle(documentElement), null);
}

/** Lists `box` and its descendants in document order. */
export function listBoxes(box: Box, boxes: Box[] = []): Box[] {
  boxes.push(box);
  for (const child of box.children) listBoxes(child, boxes);
  return boxes;
}

/** Lists `box` and its ancestors, nearest first. */
export function listAncestry(box: Box): Box[] {
  const boxes: Box[] = [];
  for (let current: Box | null = box; current; current = current.parent) boxes.push(current);
  return boxes;
}

function scaleRect(rect: DOMRect, scale: number): DOMRect {
  if (scale === 1) return rect;
  return new DOMRect(rect.x * scale, rect.y * scale, rect.width * scale, rect.height * scale);
}

export function getRect({ element, rectScale }: Box): DOMRect {
  return scaleRect(element.getBoundingClientRect(), rectScale);
}

/** Returns the rectangle around the text and the children of `box`. */
export function getContentRect(box: Box): DOMRect {
  const range = box.element.ownerDocument.createRange();
  range.selectNodeContents(box.element);
  const rect = range.getBoundingClientRect();
  // A range does not enter a shadow root or a slot.
  return rect.height > 0 ? scaleRect(rect, box.rectScale) : getRect(box);
}

export function isRootOrBody({ element }: Box): boolean {
  return element.localName === 'html' || element.localName === 'body';
}

export function isInvisible(box: Box): boolean {
  return (
    box.style.visibility !== 'visible' ||
    listAncestry(box).some(({ style }) => style.opacity === '0')
  );
}

/** Returns the fraction of the page's text that `box` holds. Links count little: menus consist of them. */
export function getTextShare(box: Box): number {
  const getWeight = ({ proseLength, textLength }: Box): number => proseLength + textLength / 10;
  return getWeight(box) / getWeight(listAncestry(box).at(-1) ?? box) || 0;
}

export function holdsMostText(box: Box): boolean {
  return getTextShare(box) > 0.5;
}

/** Lists the descendants of `box` that hold most of the page's text, outermost first. */
export function listMainBoxes(box: Box): Box[] {
  const mainChild = box.children.find(holdsMostText);
  return mainChild ? [mainChild, ...listMainBoxes(mainChild)] : [];
}

export type Declarations = Record<string, string>;

export function setStyle({ element }: Pick<Box, 'element'>, declarations: Declarations): void {
  // In a form, a control named "style" hides the property.
  const style: CSSStyleDeclaration = hasTagName(element, 'form')
    ? Reflect.get(HTMLElement.prototype, 'style', element)
    : element.style;
  for (const [property, value] of Object.entries(declarations)) {
    style.setProperty(property, value, 'important');
  }
}

/** Changes the zoom of `box` from `currentZoom` by the factor `scale`. */
export function scaleZoom(box: Box, currentZoom: number, scale: number): void {
  setStyle(box, { zoom: String(currentZoom * scale) });
  if (HAS_LEGACY_ZOOM) listBoxes(box).forEach((part) => (part.rectScale *= scale));
}

/** Computes the style of every item before it sets any, because a read after a write forces a layout. */
export function updateStyles(
  boxes: Box[],
  getDeclarations: (box: Box) => Declarations | null,
): void {
  const changes = boxes.map(getDeclarations);
  boxes.forEach((box, index) => changes[index] && setStyle(box, changes[index]));
}

/** Takes `box` out of the tree, so that later transforms do not see it. */
export function detachBox(box: Box): void {
  const { parent, textLength, proseLength } = box;
  if (!parent) return;
  parent.children = parent.children.filter((child) => child !== box);
  box.parent = null;
  for (const ancestor of listAncestry(parent)) {
    ancestor.textLength -= textLength;
    ancestor.proseLength -= proseLength;
  }
}

export function hideBox(box: Box): void {
  setStyle(box, { display: 'none' });
  detachBox(box);
}
