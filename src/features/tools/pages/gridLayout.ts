import { clampValue, type Point, type Size } from '@/domain/geometry';

const MIN_COLUMN_COUNT = 3;
const MAX_COLUMN_COUNT = 5;

/** The page number below a page, with its gap. */
const PAGE_NUMBER_HEIGHT = 26;

/** Cells range from A4 portrait to a 16:9 slide; a page outside that range is scaled to fit. */
const MIN_ASPECT_RATIO = Math.SQRT1_2;
const MAX_ASPECT_RATIO = 16 / 9;

export interface GridSpacing {
  preferredPageWidth: number;
  columnGap: number;
  rowGap: number;
}

export interface GridLayout {
  columnCount: number;
  pageSize: Size;
  /** The distance between the origins of adjacent cells. */
  columnPitch: number;
  rowPitch: number;
}

export function createGridLayout(
  width: number,
  { preferredPageWidth, columnGap, rowGap }: GridSpacing,
  aspectRatio = MIN_ASPECT_RATIO,
): GridLayout {
  const preferredColumnCount = Math.round((width + columnGap) / (preferredPageWidth + columnGap));
  const columnCount = clampValue(preferredColumnCount, MIN_COLUMN_COUNT, MAX_COLUMN_COUNT);
  const columnPitch = (width + columnGap) / columnCount;
  const pageWidth = columnPitch - columnGap;
  const pageHeight = Math.ceil(
    pageWidth / clampValue(aspectRatio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO),
  );
  return {
    columnCount,
    pageSize: { width: pageWidth, height: pageHeight },
    columnPitch,
    rowPitch: pageHeight + PAGE_NUMBER_HEIGHT + rowGap,
  };
}

export function getGridHeight({ columnCount, rowPitch }: GridLayout, cellCount: number): number {
  return Math.ceil(cellCount / columnCount) * rowPitch;
}

export function getCellOrigin(
  { columnCount, columnPitch, rowPitch }: GridLayout,
  index: number,
): Point {
  'worklet';
  return { x: (index % columnCount) * columnPitch, y: Math.floor(index / columnCount) * rowPitch };
}

/** Returns the index of the cell that contains `point`, which may be beyond the last cell. */
export function getCellIndex(
  { columnCount, columnPitch, rowPitch }: GridLayout,
  point: Point,
): number {
  'worklet';
  const columnIndex = clampValue(Math.floor(point.x / columnPitch), 0, columnCount - 1);
  return Math.max(0, Math.floor(point.y / rowPitch)) * columnCount + columnIndex;
}
