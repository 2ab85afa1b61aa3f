import { getRect, listBoxes, setStyle, TOLERANCE_PX, type Box } from './boxes';
import { IN_FLOW_STYLE } from './moveIntoFlow';

const MIN_TILE_COUNT = 4;

/** The test for overlaps is quadratic. */
const MAX_TILE_COUNT = 1000;

function hasOverlap(first: DOMRect, second: DOMRect): boolean {
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return Math.min(width, height) > TOLERANCE_PX;
}

function isTileContainer(container: Box): boolean {
  const { children, ownText, style } = container;
  if (children.length < MIN_TILE_COUNT || children.length > MAX_TILE_COUNT) return false;
  if (ownText !== '' || style.position !== 'relative') return false;
  if (children.some((child) => child.style.position !== 'absolute' && getRect(child).height > 0))
    return false;
  const { top, bottom } = getRect(container);
  const rects = children.map(getRect);
  return rects.every(
    (rect, index) =>
      rect.top > top - TOLERANCE_PX &&
      rect.bottom < bottom + TOLERANCE_PX &&
      !rects.slice(0, index).some((previousRect) => hasOverlap(rect, previousRect)),
  );
}

function convertToGrid(container: Box): void {
  const origin = getRect(container);
  const tiles = container.children.map((box) => ({ box, rect: getRect(box) }));
  const edges = [origin, ...tiles.map(({ rect }) => rect)].flatMap(({ top, bottom }) => [
    top,
    bottom,
  ]);
  const lines = [...new Set(edges.map(Math.round))].sort((first, second) => first - second);
  const getLineNumber = (edge: number): number => lines.indexOf(Math.round(edge)) + 1;

  setStyle(container, {
    display: 'grid',
    height: 'auto',
    padding: '0',
    gap: '0',
    'grid-template-columns': '100%',
    'grid-template-rows': lines
      .slice(1)
      .map((line, index) => `minmax(${line - (lines[index] ?? 0)}px,auto)`)
      .join(' '),
  });
  for (const { box, rect } of tiles) {
    setStyle(box, {
      ...IN_FLOW_STYLE,
      'grid-area': `${getLineNumber(rect.top)} / 1 / ${getLineNumber(rect.bottom)}`,
      'box-sizing': 'border-box',
      width: `${rect.width}px`,
      height: `${rect.height}px`,
      margin: `0 auto 0 ${rect.left - origin.left}px`,
      'break-inside': 'avoid',
    });
  }
}

/**
 * Turns script-positioned tiles, as in a masonry gallery or a dashboard, into a grid with the same
 * geometry. A page break then moves the following tiles down instead of pushing one over another.
 */
export function reflowTiles(root: Box): void {
  listBoxes(root).filter(isTileContainer).forEach(convertToGrid);
}
