import type { PageViewport } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { TextItem } from 'pdfjs-dist/types/src/display/api';

import type { EngineRequest } from '@/bridge/engine/engineApi';
import {
  getBoundingRectangle,
  getLineAxes,
  type PagePoint,
  type TextLine,
} from '@/domain/annotation';

import { readTextItems } from '../pdf/reader/readTextItems';
import { runWithReader } from '../pdf/reader/runWithReader';

// Fractions of the font size.
const ASCENT = 0.92;
const DESCENT = 0.26;

/** A wider gap, in line heights, separates columns or table cells instead of words. */
const MAX_WORD_GAP = 0.75;

/** The recognized text of a skewed scan slopes slightly. */
const MAX_SLOPE = 0.05;

function getDirection([deltaX, deltaY]: PagePoint): TextLine['direction'] {
  if (Math.abs(deltaX) >= Math.abs(deltaY)) return deltaX >= 0 ? 'right' : 'left';
  return deltaY >= 0 ? 'down' : 'up';
}

/** Returns the item's box on the displayed page, in points. */
function measureItem(item: TextItem, viewport: PageViewport): TextLine {
  const matrix = new DOMMatrix(viewport.transform).multiply(
    new DOMMatrix(item.transform as number[]),
  );
  const length = (item.width * viewport.userUnit) / Math.hypot(matrix.a, matrix.b);
  const corners = [0, length].flatMap((x) =>
    [-DESCENT, ASCENT].map((y) => matrix.transformPoint({ x, y })),
  );
  const sign = item.dir === 'rtl' ? -1 : 1;
  return {
    rectangle: getBoundingRectangle(corners.map(({ x, y }) => [x, y])),
    direction: getDirection([matrix.a * sign, matrix.b * sign]),
  };
}

function continuesLine(line: TextLine, run: TextLine): boolean {
  const [[lineStart, lineEnd], [runStart, runEnd]] = [line.rectangle, run.rectangle];
  const { mainAxis, crossAxis } = getLineAxes(line);
  const lineHeight = lineEnd[crossAxis] - lineStart[crossAxis];
  const runCenter = (runStart[crossAxis] + runEnd[crossAxis]) / 2;
  const gap = Math.max(
    runStart[mainAxis] - lineEnd[mainAxis],
    lineStart[mainAxis] - runEnd[mainAxis],
  );
  const isLevel = runCenter > lineStart[crossAxis] && runCenter < lineEnd[crossAxis];
  return isLevel && gap <= lineHeight * MAX_WORD_GAP;
}

function joinRuns(runs: TextLine[]): TextLine[] {
  const lines: TextLine[] = [];
  for (const run of runs) {
    const line = lines.at(-1);
    if (line && continuesLine(line, run)) {
      line.rectangle = getBoundingRectangle([...line.rectangle, ...run.rectangle]);
    } else {
      lines.push(run);
    }
  }
  return lines;
}

/** Diagonal text, such as a watermark, and vertical writing have no line to snap to. */
function isStraightText({ str, width, dir, transform }: TextItem): boolean {
  const [deltaX = 0, deltaY = 0] = (transform as number[]).map(Math.abs);
  const isAxisAligned = Math.min(deltaX, deltaY) < Math.max(deltaX, deltaY) * MAX_SLOPE;
  return str.trim() !== '' && width > 0 && dir !== 'ttb' && isAxisAligned;
}

export function readTextLines(request: EngineRequest<'readTextLines'>): Promise<TextLine[]> {
  return runWithReader(request, async ({ document }) => {
    const page = await document.getPage(request.pageNumber);
    const viewport = page.getViewport({ scale: 1 });
    const items = (await readTextItems(page)).filter(isStraightText);
    const lines = joinRuns(items.map((item) => measureItem(item, viewport)));
    return lines.map(({ rectangle, direction }) => ({
      direction,
      rectangle: getBoundingRectangle(
        rectangle.map(([x, y]) => [x / viewport.width, y / viewport.height]),
      ),
    }));
  });
}
