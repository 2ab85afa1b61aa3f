import type { SizePx } from '@/domain/pageGeometry';

import {
  getRect,
  isReplaced,
  TOLERANCE_PX,
  updateStyles,
  type Box,
  type Declarations,
} from './boxes';

/** Keeping a taller box in one piece would leave most of the preceding page empty. */
const MAX_UNBROKEN_HEIGHT_SHARE = 0.9;

/** A picture that needs a smaller scale is an infographic, which is legible only across pages. */
const MIN_PICTURE_SCALE = 0.5;

/** Lists the boxes taller than `minHeightPx`, without visiting the content of shorter ones. */
export function listTallBoxes(box: Box, minHeightPx: number): Box[] {
  const { height } = getRect(box);
  const { clientHeight, scrollHeight } = box.element;
  // A box without a client height is inline or has no box, and says nothing about its content.
  if (clientHeight > 0 && Math.max(height, scrollHeight) <= minHeightPx) return [];
  const descendants = box.children.flatMap((child) => listTallBoxes(child, minHeightPx));
  return height > minHeightPx ? [box, ...descendants] : descendants;
}

function getPictureStyle(box: Box, pageHeightPx: number): Declarations | null {
  const { width, height } = getRect(box);
  if (height <= pageHeightPx || box.style.position !== 'static') return null;
  const scale = (pageHeightPx * MAX_UNBROKEN_HEIGHT_SHARE) / height;
  if (scale < MIN_PICTURE_SCALE) return { display: 'block' };
  return { width: `${width * scale}px`, height: `${height * scale}px` };
}

/** An inline block is one line of its parent, which the print step would slice or clip. */
function getBlockStyle({ style, parent }: Box, widthPx: number): Declarations {
  const display =
    style.display === 'inline-block' ? 'flow-root' : style.display.replace('inline-', '');
  const isCentered = parent?.style.textAlign.includes('center');
  return {
    display,
    'box-sizing': 'border-box',
    width: `${widthPx}px`,
    ...(isCentered && { 'margin-inline': 'auto' }),
  };
}

function hasFixedHeight({ element }: Box): boolean {
  return element.computedStyleMap().get('height')?.toString().endsWith('px') ?? false;
}

/** Lets tall boxes break between their lines, and scales down pictures that exceed a page. */
export function allowPageBreaks(root: Box, { heightPx }: SizePx): void {
  updateStyles(listTallBoxes(root, heightPx * MAX_UNBROKEN_HEIGHT_SHARE), (box) => {
    if (isReplaced(box)) return getPictureStyle(box, heightPx);
    const { style } = box;
    const { width, height } = getRect(box);
    const spansPages = height > heightPx + TOLERANCE_PX;
    return {
      ...(spansPages && style.breakInside !== 'auto' && { 'break-inside': 'auto' }),
      // Page breaks push content down, out of a box that cannot grow.
      ...(spansPages && hasFixedHeight(box) && { height: 'auto', 'min-height': style.height }),
      ...(style.display.startsWith('inline-') && getBlockStyle(box, width)),
    };
  });
}
