import { applyPinch, getFitViewport, type TouchPair } from './viewport';

const BOUNDS = { canvasSize: { width: 324, height: 424 }, pageSize: { width: 600, height: 800 } };
const FIT_VIEWPORT = getFitViewport(BOUNDS);

function createTouchPair(distance: number): TouchPair {
  return [
    { x: 112 - distance / 2, y: 112 },
    { x: 112 + distance / 2, y: 112 },
  ];
}

it('fits the page inside the gutter', () => {
  expect(FIT_VIEWPORT).toEqual({ x: 12, y: 12, scale: 0.5 });
});

it('zooms around the point between the fingers', () => {
  expect(applyPinch(FIT_VIEWPORT, createTouchPair(50), createTouchPair(100), BOUNDS)).toEqual({
    x: -88,
    y: -88,
    scale: 1,
  });
});

it('does not zoom out beyond the whole page', () => {
  expect(applyPinch(FIT_VIEWPORT, createTouchPair(100), createTouchPair(50), BOUNDS)).toEqual(
    FIT_VIEWPORT,
  );
});
