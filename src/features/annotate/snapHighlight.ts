import {
  getBoundingRectangle,
  getLineAxes,
  type PagePoint,
  type PageRectangle,
  type TextLine,
} from '@/domain/annotation';

import { containsPoint, samplePolyline, scalePoint } from './polyline';

/** In screen points: the highlighter's width, and so the least size of a marked area. */
export const HIGHLIGHTER_WIDTH = 12;

/** Returns the part of `line` between two points, limited to the line. */
function sliceLine(line: TextLine, from: PagePoint, to: PagePoint): PageRectangle {
  const { mainAxis } = getLineAxes(line);
  const [lineStart, lineEnd] = line.rectangle;
  const [rangeStart, rangeEnd] = getBoundingRectangle([from, to]);
  const start: PagePoint = [...lineStart];
  const end: PagePoint = [...lineEnd];
  start[mainAxis] = Math.max(lineStart[mainAxis], rangeStart[mainAxis]);
  end[mainAxis] = Math.min(lineEnd[mainAxis], rangeEnd[mainAxis]);
  return [start, end];
}

/** Returns the corners at which reading starts and ends. */
function getReadingEnds({ rectangle: [topLeft, bottomRight], direction }: TextLine): PageRectangle {
  const isForward = direction === 'right' || direction === 'down';
  return isForward ? [topLeft, bottomRight] : [bottomRight, topLeft];
}

function findNearestLine(lines: TextLine[], point: PagePoint): TextLine {
  function getDistance(line: TextLine): number {
    const { crossAxis } = getLineAxes(line);
    const [start, end] = line.rectangle;
    return Math.abs((start[crossAxis] + end[crossAxis]) / 2 - point[crossAxis]);
  }
  return lines.reduce((nearest, line) =>
    getDistance(line) < getDistance(nearest) ? line : nearest,
  );
}

/** Marks the row under a drag along the text; table cells and columns make a row of several lines. */
function selectRow(lines: TextLine[], [from, to]: PageRectangle): PageRectangle[] {
  const nearestLine = findNearestLine(lines, [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2]);
  const { crossAxis } = getLineAxes(nearestLine);
  const rowCenter = (nearestLine.rectangle[0][crossAxis] + nearestLine.rectangle[1][crossAxis]) / 2;
  return lines
    .filter(
      ({ rectangle: [start, end] }) => start[crossAxis] <= rowCenter && rowCenter <= end[crossAxis],
    )
    .map((line) => sliceLine(line, from, to));
}

/** Marks what a text selection from `from` to `to` would; `lines` are in reading order. */
function selectPassage(lines: TextLine[], from: PagePoint, to: PagePoint): PageRectangle[] {
  const firstIndex = lines.indexOf(findNearestLine(lines, from));
  const lastIndex = lines.indexOf(findNearestLine(lines, to));
  if (firstIndex > lastIndex) return selectPassage(lines, to, from);
  return lines.slice(firstIndex, lastIndex + 1).map((line, index, passage) => {
    const [lineStart, lineEnd] = getReadingEnds(line);
    return sliceLine(
      line,
      index === 0 ? from : lineStart,
      index === passage.length - 1 ? to : lineEnd,
    );
  });
}

function enlargeRectangle(
  [[left, top], [right, bottom]]: PageRectangle,
  [minWidth, minHeight]: PagePoint,
): PageRectangle {
  const paddingX = Math.max(0, minWidth - (right - left)) / 2;
  const paddingY = Math.max(0, minHeight - (bottom - top)) / 2;
  return [
    [left - paddingX, top - paddingY],
    [right + paddingX, bottom + paddingY],
  ];
}

/**
 * Returns what a drag along `path` highlights: the text under it, or the dragged area where there is
 * no text. `screenUnit` is the width and height of one screen point as fractions of the page.
 */
export function snapHighlight(
  path: PagePoint[],
  textLines: TextLine[],
  screenUnit: PagePoint,
): PageRectangle[] {
  const tipSize = scalePoint(screenUnit, HIGHLIGHTER_WIDTH);
  const tipRadius = scalePoint(tipSize, 0.5);
  const samples = samplePolyline(path, tipRadius);
  const lines = textLines.filter(({ rectangle }) =>
    samples.some((sample) => containsPoint(rectangle, sample, tipRadius)),
  );
  const bounds = getBoundingRectangle(path);
  const [from, to, firstLine] = [path[0], path.at(-1), lines[0]];
  if (!from || !to || !firstLine) return [enlargeRectangle(bounds, tipSize)];

  // A finger that follows a line drifts by up to about the highlighter's width.
  const { crossAxis } = getLineAxes(firstLine);
  const followsOneRow = Math.abs(to[crossAxis] - from[crossAxis]) < tipSize[crossAxis];
  const rectangles = followsOneRow ? selectRow(lines, bounds) : selectPassage(lines, from, to);
  return rectangles.filter(([[left, top], [right, bottom]]) => right > left && bottom > top);
}
