import { createGridLayout, getCellIndex, getCellOrigin, getGridHeight } from './gridLayout';

const GRID_SPACING = { preferredPageWidth: 106, columnGap: 20, rowGap: 16 };
const layout = createGridLayout(358, GRID_SPACING);

describe('createGridLayout', () => {
  it.each([
    [288, 3],
    [358, 3],
    [788, 5],
  ])('fills a width of %i with %i columns', (width, expectedColumnCount) => {
    const { columnCount, columnPitch, pageSize } = createGridLayout(width, GRID_SPACING);
    expect(columnCount).toBe(expectedColumnCount);
    expect((columnCount - 1) * columnPitch + pageSize.width).toBeCloseTo(width);
  });

  it('gives cells the proportions of a landscape page', () => {
    expect(createGridLayout(358, GRID_SPACING, 4 / 3).pageSize).toEqual({ width: 106, height: 80 });
  });

  it('limits the cells of a very long page to A4 proportions', () => {
    expect(createGridLayout(358, GRID_SPACING, 0.05).pageSize).toEqual({ width: 106, height: 150 });
  });
});

describe('getGridHeight', () => {
  it('counts a partly filled row', () => {
    expect(getGridHeight(layout, 10)).toBe(4 * layout.rowPitch);
  });
});

describe('getCellIndex', () => {
  it.each([0, 2, 3, 999])('finds cell %i from a point inside it', (index) => {
    const { x, y } = getCellOrigin(layout, index);
    expect(getCellIndex(layout, { x: x + 50, y: y + 50 })).toBe(index);
  });

  it('maps a point beside the grid to the nearest column', () => {
    expect(getCellIndex(layout, { x: 900, y: 10 })).toBe(2);
  });

  it('maps a point above the grid to the first row', () => {
    expect(getCellIndex(layout, { x: 130, y: -300 })).toBe(1);
  });
});
