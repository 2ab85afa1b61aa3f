import type { PagePoint, TextLine } from '@/domain/annotation';

import { snapHighlight } from './snapHighlight';

const SCREEN_UNIT: PagePoint = [0.002, 0.002];

function createLine(
  topLeft: PagePoint,
  bottomRight: PagePoint,
  direction: TextLine['direction'] = 'right',
): TextLine {
  return { rectangle: [topLeft, bottomRight], direction };
}

const PARAGRAPH = [
  createLine([0.1, 0.1], [0.9, 0.12]),
  createLine([0.1, 0.125], [0.9, 0.145]),
  createLine([0.1, 0.15], [0.6, 0.17]),
];

/** Returns each rectangle as left, top, right and bottom. */
function snapPath(lines: TextLine[], ...path: PagePoint[]) {
  return snapHighlight(path, lines, SCREEN_UNIT).map((rectangle) => rectangle.flat());
}

it('marks one line when the finger drifts towards the next', () => {
  expect(snapPath(PARAGRAPH, [0.2, 0.105], [0.7, 0.127])).toEqual([[0.2, 0.1, 0.7, 0.12]]);
});

it('stops at the end of the text', () => {
  expect(snapPath(PARAGRAPH, [0.3, 0.165], [0.95, 0.165])).toEqual([[0.3, 0.15, 0.6, 0.17]]);
});

it('marks a passage as a text selection does', () => {
  expect(snapPath(PARAGRAPH, [0.7, 0.11], [0.3, 0.16])).toEqual([
    [0.7, 0.1, 0.9, 0.12],
    [0.1, 0.125, 0.9, 0.145],
    [0.1, 0.15, 0.3, 0.17],
  ]);
});

it('marks the same passage for a drag upwards', () => {
  expect(snapPath(PARAGRAPH, [0.3, 0.16], [0.7, 0.11])).toEqual(
    snapPath(PARAGRAPH, [0.7, 0.11], [0.3, 0.16]),
  );
});

it('continues a right-to-left passage to the left end of its first line', () => {
  const lines = PARAGRAPH.map(({ rectangle }) => createLine(...rectangle, 'left'));
  expect(snapPath(lines, [0.7, 0.11], [0.3, 0.16])[0]).toEqual([0.1, 0.1, 0.7, 0.12]);
});

it('follows a line on a rotated page', () => {
  const line = createLine([0.5, 0.1], [0.52, 0.9], 'down');
  expect(snapPath([line], [0.51, 0.2], [0.515, 0.6])).toEqual([[0.5, 0.2, 0.52, 0.6]]);
});

it('marks the dragged area on a page without text', () => {
  expect(snapPath([], [0.6, 0.5], [0.2, 0.3])).toEqual([[0.2, 0.3, 0.6, 0.5]]);
});
