import { rgb, StandardFonts, type PDFDocument, type PDFFont, type PDFPage } from 'pdf-lib';

import { collapseWhitespace } from '../../dom/collapseWhitespace';
import { getMaxCanvasScale } from '../pdf/canvas';

/** Draws one line on a page: `x` is its left end and `y` its vertical centre. */
type Stamp = (page: PDFPage, position: { x: number; y: number; opacity?: number }) => void;

export interface StampFont {
  measureWidth: (text: string, sizePt: number) => number;
  createStamp: (text: string, sizePt: number) => Promise<Stamp>;
}

export type FontWeight = 'normal' | 'bold';

const STAMP_GREY_LEVEL = 0.36;

/** Half of Helvetica's capital height, as a fraction of the font size. */
const BASELINE_OFFSET = 0.36;

const IMAGE_PIXELS_PER_POINT = 300 / 72;

/** Leaves room for the stacked marks of Thai and Indic scripts. */
const IMAGE_LINE_HEIGHT = 1.8;

/** A large size keeps glyph widths from being rounded. */
const MEASUREMENT_SIZE_PX = 100;

const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}]/u;

function createVectorFont(font: PDFFont): StampFont {
  const color = rgb(STAMP_GREY_LEVEL, STAMP_GREY_LEVEL, STAMP_GREY_LEVEL);
  return {
    // pdf-lib measures a string with kerning but draws it without.
    measureWidth: (text, sizePt) =>
      [...text].reduce((width, character) => width + font.widthOfTextAtSize(character, sizePt), 0),
    createStamp: (text, size) =>
      Promise.resolve((page, { x, y, opacity }) =>
        page.drawText(text, { x, y: y - size * BASELINE_OFFSET, size, font, color, opacity }),
      ),
  };
}

function createImageFont(pdf: PDFDocument, weight: FontWeight): StampFont {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d');
  if (!context) throw new Error('the stamp canvas has no 2d context');

  const measureWidth: StampFont['measureWidth'] = (text, sizePt) => {
    context.font = `${weight} ${MEASUREMENT_SIZE_PX}px sans-serif`;
    return (context.measureText(text).width * sizePt) / MEASUREMENT_SIZE_PX;
  };

  const createStamp: StampFont['createStamp'] = async (text, sizePt) => {
    const width = measureWidth(text, sizePt);
    const height = sizePt * IMAGE_LINE_HEIGHT;
    const scale = Math.min(IMAGE_PIXELS_PER_POINT, getMaxCanvasScale(width, height));
    canvas.width = Math.max(1, width * scale);
    canvas.height = height * scale;
    context.font = `${weight} ${sizePt * scale}px sans-serif`;
    context.fillStyle = `hsl(0 0% ${STAMP_GREY_LEVEL * 100}%)`;
    context.direction = RIGHT_TO_LEFT_PATTERN.test(text) ? 'rtl' : 'ltr';
    context.textAlign = 'left';
    context.fillText(text, 0, (height / 2 + sizePt * BASELINE_OFFSET) * scale, canvas.width);
    const image = await pdf.embedPng(canvas.toDataURL());
    return (page, { x, y, opacity }) =>
      page.drawImage(image, { x, y: y - height / 2, width, height, opacity });
  };

  return { measureWidth, createStamp };
}

/** Returns Helvetica if it can encode `text`, and otherwise the system's fonts, drawn as an image. */
export function selectStampFont(pdf: PDFDocument, text: string, weight: FontWeight): StampFont {
  const font = pdf.embedStandardFont(
    weight === 'bold' ? StandardFonts.HelveticaBold : StandardFonts.Helvetica,
  );
  const characters = new Set(String.fromCodePoint(...font.getCharacterSet()));
  const isEncodable = [...text].every((character) => characters.has(character));
  return isEncodable ? createVectorFont(font) : createImageFont(pdf, weight);
}

/** A stamp is one line, and composed characters are more often encodable. */
export function normalizeStampText(text: string): string {
  return collapseWhitespace(text.normalize('NFC'));
}
