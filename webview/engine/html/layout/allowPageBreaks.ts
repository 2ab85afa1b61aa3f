import type { SizePx } from '@/domain/pageGeometry';

import { getRect, isReplaced, updateStyles, type Box, type Declarations } from './boxes';

/** Keeping a taller box in one piece would leave most of the preceding page empty. */
const MAX_UNBROKEN_HEIGHT_SHARE = 0.9;

/** Lists the boxes taller than `minHeightPx`, without visiting the content of shorter ones. */
export function listTallBoxes(box: Box, minHeightPx: number): Box[] {
  const { height } = getRect(box);
  const { clientHeight, scrollHeight } = box.element;
  // A box without a client height is inline or has no box, and says nothing about its content.
  if (clientHeight > 0 && Math.max(height, scrollHeight) <= minHeightPx) return [];
  const descendants = box.children.flatMap((child) => listTallBoxes(child, minHeightPx));
  return height > minHeightPx ? [box, ...descendants] : descendants;
}

/** Lets tall boxes break between their lines, and scales down pictures that exceed a page. */
export function allowPageBreaks(root: Box, { heightPx }: SizePx): void {
  updateStyles(
    listTallBoxes(root, heightPx * MAX_UNBROKEN_HEIGHT_SHARE),
    (box): Declarations | null => {
      const { display, breakInside, position } = box.style;
      const { width, height } = getRect(box);
      if (isReplaced(box)) {
        // A much taller picture is an infographic, which is legible only across several pages.
        const scale = (heightPx * MAX_UNBROKEN_HEIGHT_SHARE) / height;
        const isScaled = height > heightPx && scale > 0.5 && position === 'static';
        return isScaled ? { width: `${width * scale}px`, height: `${height * scale}px` } : null;
      }
      return {
        ...(breakInside !== 'auto' && height > heightPx && { 'break-inside': 'auto' }),
        // An inline block is one line of its parent, which the print step would slice or clip.
        ...(display.startsWith('inline-') && getBlockStyle(box, width)),
      };
    },
  );
}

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
