import type { PDFDocument } from 'pdf-lib';

import type { LayoutSettings } from '@/domain/layout';
import { getEffectiveMargins, getPaperSize, POINTS_PER_MM } from '@/domain/pageGeometry';
import { expandStampText, formatPageNumber, type StampValues } from '@/domain/stamps';

import { normalizeStampText, selectStampFont } from './stampFont';
import { truncateText } from './truncateText';

const FONT_SIZE_PT = 8.5;

/** Printers cannot reach the edge of the paper. */
const MIN_SIDE_MARGIN_MM = 6;

const PAGE_NUMBER_GAP_PT = 12;

/** The horizontal extent and vertical centre of a line, in points. */
interface LineBox {
  left: number;
  right: number;
  y: number;
}

function getLineBoxes(layout: LayoutSettings): { header: LineBox; footer: LineBox } {
  const { widthMm, heightMm } = getPaperSize(layout);
  const margins = getEffectiveMargins(layout);
  const left = Math.max(margins.left, MIN_SIDE_MARGIN_MM) * POINTS_PER_MM;
  const right = (widthMm - Math.max(margins.right, MIN_SIDE_MARGIN_MM)) * POINTS_PER_MM;
  return {
    header: { left, right, y: (heightMm - margins.top / 2) * POINTS_PER_MM },
    footer: { left, right, y: (margins.bottom / 2) * POINTS_PER_MM },
  };
}

async function drawRepeatedLine(document: PDFDocument, text: string, box: LineBox): Promise<void> {
  const line = normalizeStampText(text);
  if (line === '') return;
  const font = selectStampFont(document, line, 'normal');
  const fittedLine = truncateText(line, box.right - box.left, (candidate) =>
    font.measureWidth(candidate, FONT_SIZE_PT),
  );
  const drawStamp = await font.createStamp(fittedLine, FONT_SIZE_PT);
  for (const page of document.getPages()) drawStamp(page, { x: box.left, y: box.y });
}

/** Returns the width that the numbers take from the footer. */
async function drawPageNumbers(
  document: PDFDocument,
  { numbering }: LayoutSettings,
  box: LineBox,
): Promise<number> {
  if (numbering === 'none') return 0;
  const pages = document.getPages();
  const longestLabel = formatPageNumber(numbering, pages.length, pages.length);
  const font = selectStampFont(document, longestLabel, 'normal');
  for (const [index, page] of pages.entries()) {
    const label = formatPageNumber(numbering, index + 1, pages.length);
    const drawStamp = await font.createStamp(label, FONT_SIZE_PT);
    drawStamp(page, { x: box.right - font.measureWidth(label, FONT_SIZE_PT), y: box.y });
  }
  return font.measureWidth(longestLabel, FONT_SIZE_PT) + PAGE_NUMBER_GAP_PT;
}

export async function drawHeadersAndFooters(
  document: PDFDocument,
  layout: LayoutSettings,
  values: StampValues,
): Promise<void> {
  const { header, footer } = getLineBoxes(layout);
  await drawRepeatedLine(document, expandStampText(layout.headerText, values), header);
  const pageNumberWidth = await drawPageNumbers(document, layout, footer);
  await drawRepeatedLine(document, expandStampText(layout.footerText, values), {
    ...footer,
    right: footer.right - pageNumberWidth,
  });
}
