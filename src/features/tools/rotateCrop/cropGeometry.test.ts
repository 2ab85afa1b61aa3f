import { FULL_PAGE_RECT, resizeRect, rotateRect, translateRect } from './cropGeometry';

const rect = { left: 0.125, top: 0.25, right: 0.5, bottom: 0.875 };
const minSize = { width: 0.125, height: 0.125 };

describe('resizeRect', () => {
  it('moves only the given edge', () => {
    expect(resizeRect(rect, ['right'], { x: 0.25, y: 0.25 }, minSize)).toEqual({
      ...rect,
      right: 0.75,
    });
  });

  it('stops the top left corner at the page bounds', () => {
    expect(resizeRect(rect, ['top', 'left'], { x: -5, y: -5 }, minSize)).toEqual({
      ...rect,
      left: 0,
      top: 0,
    });
  });

  it('stops the bottom right corner at the page bounds', () => {
    expect(resizeRect(rect, ['bottom', 'right'], { x: 5, y: 5 }, minSize)).toEqual({
      ...rect,
      right: 1,
      bottom: 1,
    });
  });

  it('stops an edge at minSize from the opposite one', () => {
    expect(resizeRect(rect, ['left'], { x: 5, y: 0 }, minSize).left).toBe(0.375);
  });

  it('does not shrink a crop that is already below minSize', () => {
    const narrowRect = { ...rect, left: 0, right: 0.0625 };
    expect(resizeRect(narrowRect, ['left'], { x: 5, y: 0 }, minSize)).toEqual(narrowRect);
  });
});

describe('translateRect', () => {
  it('keeps the size of a crop that reaches the page bounds', () => {
    expect(translateRect(rect, { x: -5, y: 5 })).toEqual({
      left: 0,
      top: 0.375,
      right: 0.375,
      bottom: 1,
    });
  });

  it('cannot move a crop of the whole page', () => {
    expect(translateRect(FULL_PAGE_RECT, { x: 0.5, y: -0.5 })).toEqual(FULL_PAGE_RECT);
  });
});

describe('rotateRect', () => {
  const topLeftRect = { left: 0, top: 0, right: 0.5, bottom: 0.25 };

  it('moves the top left corner to the top right in a clockwise turn', () => {
    expect(rotateRect(topLeftRect, 90)).toEqual({ left: 0.75, top: 0, right: 1, bottom: 0.5 });
  });

  it('moves the top left corner to the bottom left in an anticlockwise turn', () => {
    expect(rotateRect(topLeftRect, -90)).toEqual({ left: 0, top: 0.5, right: 0.25, bottom: 1 });
  });
});
