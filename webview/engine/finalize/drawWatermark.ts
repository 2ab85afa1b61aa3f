import {
  popGraphicsState,
  pushGraphicsState,
  rotateDegrees,
  translate,
  type PDFDocument,
} from 'pdf-lib';

import type { LayoutSettings } from '@/domain/layout';

import { normalizeStampText, selectStampFont } from './stampFont';
import { truncateText } from './truncateText';

/** The share of the line through the page's centre that the watermark may span. */
const MAX_LENGTH_FRACTION = 0.7;

/** The largest font size, as a share of the paper's shorter side. */
const MAX_SIZE_FRACTION = 0.2;

/** Longer text is shortened instead of being set smaller than this. */
const MIN_FONT_SIZE_PT = 14;

function getCenterLineLength(width: number, height: number, angleDegrees: number): number {
  const angle = (angleDegrees * Math.PI) / 180;
  return Math.min(width / Math.abs(Math.cos(angle)), height / Math.abs(Math.sin(angle)));
}

export async function drawWatermark(document: PDFDocument, layout: LayoutSettings): Promise<void> {
  const text = normalizeStampText(layout.watermarkText);
  if (text === '') return;

  const { width, height } = document.getPage(0).getSize();
  const maxWidth = getCenterLineLength(width, height, layout.watermarkAngle) * MAX_LENGTH_FRACTION;
  const font = selectStampFont(document, text, 'bold');
  const sizePt = Math.min(
    Math.max(Math.floor(maxWidth / font.measureWidth(text, 1)), MIN_FONT_SIZE_PT),
    Math.min(width, height) * MAX_SIZE_FRACTION,
  );
  const line = truncateText(text, maxWidth, (candidate) => font.measureWidth(candidate, sizePt));
  const drawStamp = await font.createStamp(line, sizePt);
  const x = -font.measureWidth(line, sizePt) / 2;

  for (const page of document.getPages()) {
    page.pushOperators(
      pushGraphicsState(),
      translate(width / 2, height / 2),
      rotateDegrees(layout.watermarkAngle),
    );
    drawStamp(page, { x, y: 0, opacity: layout.watermarkOpacity });
    page.pushOperators(popGraphicsState());
  }
}
