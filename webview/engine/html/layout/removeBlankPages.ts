import type { SizePx } from '@/domain/pageGeometry';

import { listTallBoxes } from './allowPageBreaks';
import { hasBackground } from './backgrounds';
import {
  getContentRect,
  getRect,
  isReplaced,
  isRootOrBody,
  listAncestry,
  setStyle,
  TOLERANCE_PX,
  updateStyles,
  type Box,
  type Declarations,
} from './boxes';

const FORCED_BREAK_PATTERN = /^(page|always|left|right|recto|verso)$/;

/** A box of this share of the page's height was sized to fill the window. */
const FULL_HEIGHT_SHARE = 0.75;

/** Ordinary padding and margins at the end of a box. */
const MAX_IGNORED_GAP_PX = 64;

function hasDecoration({ style }: Box): boolean {
  return (
    hasBackground(style) ||
    parseFloat(style.borderBottomWidth) + parseFloat(style.borderTopWidth) > 0
  );
}

/** Whether the box prints something apart from its children. */
function hasOwnContent(box: Box): boolean {
  const { element, style, ownText, children } = box;
  if (ownText === '' && children.length > 0) return false;
  if (style.visibility !== 'visible' || style.position === 'fixed') return false;
  if (ownText !== '') return true;
  const hasGeneratedText = (name: string): boolean =>
    !/^(none|" ?")$/.test(getComputedStyle(element, name).content);
  return (
    getRect(box).height > 1 &&
    (isReplaced(box) || hasDecoration(box) || ['::before', '::after'].some(hasGeneratedText))
  );
}

function hasContent(box: Box): boolean {
  return hasOwnContent(box) || box.children.some(hasContent);
}

/** Removes the forced breaks that have no content before or after them. */
function removeEmptyBreaks(root: Box): void {
  const emptyBreaks: [Box, string][] = [];
  let lastBreak: [Box, string] | undefined;
  let isPageEmpty = true;

  function visitBreak(box: Box, property: 'break-before' | 'break-after'): void {
    if (!FORCED_BREAK_PATTERN.test(box.style.getPropertyValue(property))) return;
    if (isPageEmpty) emptyBreaks.push([box, property]);
    else lastBreak = [box, property];
    isPageEmpty = true;
  }
  function visitBox(box: Box): void {
    const isBlock = box.style.display !== 'inline';
    if (isBlock) visitBreak(box, 'break-before');
    isPageEmpty &&= !hasOwnContent(box);
    for (const child of box.children) {
      visitBox(child);
      // The box's own text may lie between any two children.
      isPageEmpty &&= box.ownText === '';
    }
    if (isBlock) visitBreak(box, 'break-after');
  }

  visitBox(root);
  if (isPageEmpty && lastBreak) emptyBreaks.push(lastBreak);
  emptyBreaks.forEach(([box, property]) => setStyle(box, { [property]: 'auto' }));
}

/** Returns the lowest edge of what `box` prints. Below `maxHeightPx`, a box counts as filled. */
function measureContentBottom(box: Box, maxHeightPx: number): number {
  const { bottom, height } = getRect(box);
  if (!hasContent(box)) return -Infinity;
  const isFilled = height > 0 && Math.max(height, box.element.scrollHeight) <= maxHeightPx;
  if (isFilled) return bottom;
  if (box.ownText !== '') return getContentRect(box).bottom;
  if (hasOwnContent(box)) return bottom;
  let contentBottom = -Infinity;
  for (const child of [...box.children].reverse()) {
    contentBottom = Math.max(contentBottom, measureContentBottom(child, maxHeightPx));
    // The last child nearly always shows that the box is filled.
    if (bottom - contentBottom < MAX_IGNORED_GAP_PX) break;
  }
  return contentBottom;
}

/** Lists the last box with content, its ancestors, and the empty boxes that follow them. */
function listTrailingBoxes(box: Box): Box[] {
  const lastIndex = box.children.findLastIndex(hasContent);
  return [box, ...box.children.slice(Math.max(lastIndex, 0)).flatMap(listTrailingBoxes)];
}

/** Shortens scroll spacers, and the full-window boxes that would push an empty end onto a new page. */
function collapseEmptySpace(root: Box, trailingBoxes: Set<Box>, { heightPx }: SizePx): void {
  const minHeightPx = heightPx * FULL_HEIGHT_SHARE;
  updateStyles(listTallBoxes(root, minHeightPx), (box): Declarations | null => {
    if (
      isReplaced(box) ||
      listAncestry(box).some(({ style }) => /absolute|fixed/.test(style.position))
    )
      return null;
    const { top, bottom } = getRect(box);
    const contentBottom = Math.max(top, measureContentBottom(box, minHeightPx));
    const maxEmptyHeightPx = trailingBoxes.has(box)
      ? heightPx - minHeightPx
      : heightPx + TOLERANCE_PX;
    if (bottom - contentBottom < maxEmptyHeightPx) return null;
    const hasAbsoluteChild = box.children.some(({ style }) => style.position === 'absolute');
    return {
      height: 'auto',
      'min-height': hasAbsoluteChild ? `${contentBottom - top}px` : '0',
      ...(parseFloat(box.style.paddingBottom) > heightPx - minHeightPx && {
        'padding-bottom': '0',
      }),
    };
  });
}

function getTrimmedStyle(box: Box, { heightPx }: SizePx): Declarations | null {
  if (
    !/^(block|flow-root|flex|grid|list-item|table)$/.test(box.style.display) ||
    box.parent?.ownText
  )
    return null;
  if (!hasContent(box) && !isRootOrBody(box))
    return { height: '0', 'min-height': '0', margin: '0', padding: '0', overflow: 'hidden' };
  const isInCard = listAncestry(box).some(
    (ancestor) =>
      hasDecoration(ancestor) && getRect(ancestor).height < heightPx * FULL_HEIGHT_SHARE,
  );
  return isInCard ? null : { 'margin-bottom': '0', 'padding-bottom': '0' };
}

/** Removes the causes of blank pages: needless forced breaks, spacers and space after the content. */
export function removeBlankPages(root: Box, pageSize: SizePx): void {
  removeEmptyBreaks(root);
  const { scrollingElement, body } = root.element.ownerDocument;
  if ((scrollingElement ?? body).scrollHeight <= pageSize.heightPx) return;
  const trailingBoxes = listTrailingBoxes(root);
  collapseEmptySpace(root, new Set(trailingBoxes), pageSize);
  updateStyles(trailingBoxes, (box) => getTrimmedStyle(box, pageSize));
}
