import type { SizePx } from '@/domain/pageGeometry';

import {
  getRect,
  hideBox,
  listBoxes,
  listMainBoxes,
  setStyle,
  updateStyles,
  type Box,
} from './boxes';
import { classifyFixedBox } from './classifyFixedBox';
import { IN_FLOW_STYLE, moveIntoFlow } from './moveIntoFlow';

/** Pages leave room for a bar that starts in this top share of the viewport. */
const TOP_AREA_SHARE = 0.2;

/** A side panel is taller than this share of the viewport, and narrower than the rest. */
const SIDE_PANEL_HEIGHT_SHARE = 0.55;

/** Spacing within this fraction of a side panel's width was reserved for it. */
const RESERVED_SPACE_TOLERANCE = 0.3;

/** Gives the content the column that it left free for a side panel that is now hidden. */
function reclaimPanelSpace(root: Box, panel: DOMRect, { widthPx, heightPx }: SizePx): void {
  if (panel.height < heightPx * SIDE_PANEL_HEIGHT_SHARE || panel.width > widthPx / 2) return;
  const side = panel.left + panel.width / 2 < widthPx / 2 ? 'left' : 'right';
  const reservedPx = side === 'left' ? panel.right : widthPx - panel.left;
  updateStyles(listMainBoxes(root), ({ style }) => {
    const property = [`margin-${side}`, `padding-${side}`, side].find(
      (name) =>
        Math.abs(parseFloat(style.getPropertyValue(name)) / reservedPx - 1) <
        RESERVED_SPACE_TOLERANCE,
    );
    if (!property) return null;
    const remainingPx = Math.max(0, parseFloat(style.getPropertyValue(property)) - reservedPx);
    return { [property]: `${remainingPx}px`, width: 'auto', 'min-width': '0' };
  });
}

/** Prints a bar once: at its place on the first page, or in normal flow where it would cover text. */
function printOnce(box: Box, rect: DOMRect, isDialog: boolean, pageSize: SizePx): void {
  if (!isDialog && rect.top < pageSize.heightPx * TOP_AREA_SHARE) {
    setStyle(box, { position: 'absolute', translate: 'none' });
    // The offsets now refer to a positioned ancestor, if there is one.
    const { left, top } = getRect(box);
    setStyle(box, { translate: `${rect.left - left}px ${rect.top - top}px` });
    return;
  }
  setStyle(box, {
    ...IN_FLOW_STYLE,
    'box-sizing': 'border-box',
    width: rect.width > 0 ? `${rect.width}px` : 'auto',
    'max-width': '100%',
    ...(isDialog && { height: 'auto', 'min-height': '0' }),
  });
}

/** The print step would repeat each fixed box on every page, over the content. */
export function resolveFixedBoxes(root: Box, pageSize: SizePx, includesBars: boolean): void {
  const fixedBoxes = listBoxes(root)
    .filter(({ initialPosition }) => initialPosition === 'fixed')
    .map((box) => ({ box, rect: getRect(box), role: classifyFixedBox(box, root, pageSize) }));

  for (const { box, rect, role } of fixedBoxes) {
    // A shell's panes take their size from it until its scroll containers are expanded.
    if (role === 'content' && rect.height <= pageSize.heightPx) {
      setStyle(box, { 'box-sizing': 'border-box', height: `${rect.height}px` });
    }
    if (role === 'content' || role === 'background') continue;
    if (role === 'obstruction' || !includesBars) hideBox(box);
    else printOnce(box, rect, role === 'dialog', pageSize);
  }
  for (const { rect, role } of fixedBoxes) {
    if (role === 'bar' && !includesBars) reclaimPanelSpace(root, rect, pageSize);
  }
  moveIntoFlow(fixedBoxes.filter(({ role }) => role === 'content').map(({ box }) => box));
}
