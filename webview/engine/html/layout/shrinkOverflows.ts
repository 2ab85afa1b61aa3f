import {
  getRect,
  isRootOrBody,
  listAncestry,
  listBoxes,
  scaleZoom,
  setStyle,
  updateStyles,
  type Box,
} from './boxes';
import type { Overflow } from './findOverflows';
import { getBlockBox } from './wrapOverflows';

const COMPACT_CELL_PADDING_PX = 4;

/** Leaves room for rounding, and for the print step's slightly different text metrics. */
const SAFETY_FACTOR = 0.99;

const MIN_SCALE = 0.05;

interface Shrink {
  scale: number;
  /** The width at which the box holds its content. */
  widthPx: number;
}

/** Reduces the cell padding of wide tables, so that their text need not shrink as much. */
export function compactTables(overflows: Overflow[]): void {
  const cells = overflows
    .flatMap(({ box }) => listBoxes(box))
    .filter(({ element }) => element.matches('td, th'));
  updateStyles(cells, ({ style }) =>
    parseFloat(style.paddingRight) > COMPACT_CELL_PADDING_PX
      ? { 'padding-inline': `${COMPACT_CELL_PADDING_PX}px` }
      : null,
  );
}

/** Returns the width that the padding and borders between a box and its boundary need after it. */
function getTrailingSpace({ box, container }: Overflow): number {
  const ancestry = listAncestry(box);
  const ancestors = ancestry.slice(1, container ? ancestry.indexOf(container) + 1 : undefined);
  return ancestors.reduce(
    (total, { style }) =>
      total + (parseFloat(style.paddingInlineEnd) || 0) + parseFloat(style.borderInlineEndWidth),
    0,
  );
}

/** A cell, a line's part or a column of a row cannot shrink alone, and a grid's header must follow its rows. */
function findShrinkTarget({ box, widthPx, excessPx }: Overflow): Box {
  const ancestry = listAncestry(box);
  const grid = ancestry.find(({ element }) =>
    element.matches('div[role=grid], div[role=treegrid]'),
  );
  if (grid) return grid;
  if (box.style.display.startsWith('table-')) {
    return ancestry.find(({ style }) => !style.display.startsWith('table-')) ?? box;
  }
  const block = getBlockBox(box);
  if (block !== box || !box.parent) return block;
  const isInSecondHalf = widthPx - excessPx < getRect(getBlockBox(box.parent)).width / 2;
  return isInSecondHalf ? getBlockBox(box.parent) : box;
}

function planShrinks(overflows: Overflow[]): Map<Box, Shrink> {
  const shrinks = new Map<Box, Shrink>();
  for (const overflow of overflows) {
    const target = findShrinkTarget(overflow);
    if (isRootOrBody(target)) continue;
    const isOwnBox = target === overflow.box;
    const widthPx = isOwnBox ? overflow.widthPx : getRect(target).width + overflow.excessPx;
    const visibleWidthPx = widthPx - overflow.excessPx;
    const trailingSpacePx = isOwnBox ? Math.min(getTrailingSpace(overflow), visibleWidthPx / 4) : 0;
    const scale = Math.max(
      MIN_SCALE,
      ((visibleWidthPx - trailingSpacePx) / widthPx) * SAFETY_FACTOR,
    );
    if (scale < (shrinks.get(target)?.scale ?? 1)) shrinks.set(target, { scale, widthPx });
  }
  return shrinks;
}

/** Shrinks each box with `zoom`, which, unlike a transform, takes part in layout and pagination. */
export function zoomOverflows(overflows: Overflow[]): void {
  const shrinks = [...planShrinks(overflows)].map(([box, shrink]) => ({
    ...shrink,
    box,
    zoom: Number(box.style.zoom) || 1,
  }));
  for (const { box, scale, widthPx, zoom } of shrinks) {
    scaleZoom(box, zoom, scale);
    setStyle(box, {
      'box-sizing': 'border-box',
      width: `${widthPx / zoom / SAFETY_FACTOR}px`,
      'max-width': 'none',
    });
  }
}

/** Shrinks with a transform what `zoom` could not, because phones enforce a minimum font size. */
export function scaleOverflows(overflows: Overflow[]): void {
  for (const [box, { scale }] of planShrinks(overflows)) {
    const origin = box.style.direction === 'rtl' ? 'top right' : 'top left';
    setStyle(box, { scale: String(scale), 'transform-origin': origin, overflow: 'visible' });
  }
}
