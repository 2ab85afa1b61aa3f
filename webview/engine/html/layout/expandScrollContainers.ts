import type { SizePx } from '@/domain/pageGeometry';

import {
  getRect,
  holdsMostText,
  isInvisible,
  isReplaced,
  isRootOrBody,
  listAncestry,
  listBoxes,
  setStyle,
  TOLERANCE_PX,
  updateStyles,
  type Box,
  type Declarations,
} from './boxes';
import { moveIntoFlow } from './moveIntoFlow';

/** A smaller scroll container is collapsed, or is a custom scrollbar. */
const MIN_CONTAINER_SIZE_PX = 24;

/** With `overflow: hidden`, only a box this tall is scrolled by a script and not clipped on purpose. */
const SHELL_HEIGHT_SHARE = 0.6;

/** Expanding one container can make an outer one overflow. */
const MAX_PASS_COUNT = 3;

function isOverflowing({ element }: Box): boolean {
  return element.scrollHeight > element.clientHeight + TOLERANCE_PX;
}

function hidesContent(box: Box, { heightPx }: SizePx): boolean {
  const { overflowY } = box.style;
  if (overflowY === 'visible' || isReplaced(box)) return false;
  const { clientWidth, clientHeight } = box.element;
  if (Math.min(clientWidth, clientHeight) < MIN_CONTAINER_SIZE_PX) return false;

  const isScrollable = overflowY === 'auto' || overflowY === 'scroll';
  // Page breaks push content down, so a fixed height that spans pages would clip its end.
  const needsHeight =
    isOverflowing(box) || (isScrollable && clientHeight > heightPx + TOLERANCE_PX);
  if (!needsHeight || isInvisible(box)) return false;
  const isShell =
    clientHeight >= heightPx * SHELL_HEIGHT_SHARE && clientHeight <= heightPx + TOLERANCE_PX;
  return isScrollable || isRootOrBody(box) || (isShell && holdsMostText(box));
}

function getExpandedStyle({ style, parent }: Box): Declarations {
  const isColumnItem =
    parent?.style.display.includes('flex') && parent.style.flexDirection.startsWith('column');
  return {
    height: 'auto',
    'max-height': 'none',
    ...(/size|strict/.test(style.contain) && { contain: 'inline-size layout' }),
    ...(style.containerType === 'size' && { 'container-type': 'inline-size' }),
    ...(isColumnItem && { 'flex-basis': 'auto', 'flex-shrink': '0' }),
    ...(style.display.includes('grid') && {
      'grid-template-rows': style.gridTemplateRows.replace(/[\d.]+px/g, 'minmax($&, auto)'),
    }),
  };
}

/** A narrow absolute pane stays beside the main one, and a drop-down stays over the content. */
function belongsInFlow(box: Box): boolean {
  const containingBlock = listAncestry(box).find(
    (ancestor) => ancestor !== box && ancestor.style.position !== 'static',
  );
  if (holdsMostText(box)) return true;
  if (!containingBlock) return false;
  const [rect, outerRect] = [getRect(box), getRect(containingBlock)];
  return rect.width > outerRect.width / 2 && rect.bottom <= outerRect.bottom + TOLERANCE_PX;
}

function expandBoxes(boxes: Box[]): void {
  const absoluteBoxes = boxes.filter(({ style }) => style.position === 'absolute');
  const panes = absoluteBoxes
    .filter(belongsInFlow)
    .map((box) => ({ box, bottomPx: parseFloat(box.style.bottom) }));
  moveIntoFlow(panes.map(({ box }) => box));
  // A footer that is anchored to the bottom follows the main pane, in the space that the pane left.
  for (const { box, bottomPx } of panes.filter(
    (pane) => holdsMostText(pane.box) && pane.bottomPx > 0,
  )) {
    setStyle(box, { 'border-bottom': `${bottomPx}px solid transparent` });
    setStyle({ element: box.element.ownerDocument.documentElement }, { position: 'relative' });
  }
  updateStyles(absoluteBoxes, ({ style }) => ({ top: style.top, bottom: 'auto' }));
  updateStyles(boxes, getExpandedStyle);

  // Absolutely positioned content adds nothing to an automatic height.
  const clippingBoxes = boxes.filter((box) => box.parent && box.style.overflowY !== 'visible');
  for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
    updateStyles(clippingBoxes.filter(isOverflowing), ({ element }) => ({
      'min-height': `${element.scrollHeight}px`,
    }));
  }
}

/** Gives each vertical scroll container, and the boxes around it, the height of its content. */
export function expandScrollContainers(root: Box, pageSize: SizePx): void {
  let candidates = listBoxes(root).filter(({ style }) => style.overflowY !== 'visible');
  for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
    const boxes = new Set(
      candidates.filter((box) => hidesContent(box, pageSize)).flatMap(listAncestry),
    );
    if (boxes.size === 0) return;
    expandBoxes([...boxes]);
    candidates = candidates.filter((box) => !boxes.has(box));
  }
}
