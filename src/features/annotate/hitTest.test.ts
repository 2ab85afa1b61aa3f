import type { PagePoint } from '@/domain/annotation';
import { createAnnotation } from '@test/support/createAnnotation';

import { findTouchedAnnotations } from './hitTest';

const SCREEN_UNIT: PagePoint = [0.002, 0.002];
const TOP_LEFT: PagePoint = [0.1, 0.1];
const TOP_RIGHT: PagePoint = [0.9, 0.1];
const BOTTOM_LEFT: PagePoint = [0.1, 0.9];
const BOTTOM_RIGHT: PagePoint = [0.9, 0.9];

const diagonalStroke = createAnnotation({ points: [TOP_LEFT, BOTTOM_RIGHT] });

it('finds a stroke that a fast swipe crosses between two samples', () => {
  expect(findTouchedAnnotations([diagonalStroke], [TOP_RIGHT, BOTTOM_LEFT], SCREEN_UNIT)).toEqual([
    diagonalStroke,
  ]);
});

it('ignores a touch inside the bounds of a stroke but away from its line', () => {
  expect(findTouchedAnnotations([diagonalStroke], [TOP_RIGHT], SCREEN_UNIT)).toEqual([]);
});

it('finds a highlight anywhere in its area', () => {
  const highlight = createAnnotation({ kind: 'highlight', points: [TOP_LEFT, BOTTOM_RIGHT] });
  expect(findTouchedAnnotations([highlight], [TOP_RIGHT], SCREEN_UNIT)).toEqual([highlight]);
});

it('gives a note a target of 44 screen points', () => {
  const note = createAnnotation({ kind: 'note', points: [[0.5, 0.5]] });
  expect(findTouchedAnnotations([note], [[0.5 + 21 * 0.002, 0.5]], SCREEN_UNIT)).toEqual([note]);
});
