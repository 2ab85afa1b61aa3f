import { PAPER_SIZES_MM, type LayoutSettings, type Margins, type SizeMm } from './layout';

export const MM_PER_INCH = 25.4;
export const POINTS_PER_INCH = 72;
export const POINTS_PER_MM = POINTS_PER_INCH / MM_PER_INCH;
export const CSS_PIXELS_PER_MM = 96 / MM_PER_INCH;

/** The smallest margin that holds a header or footer line clear of the content. */
const STAMP_MARGIN_MM = 10;

/** Pages are not designed for narrower viewports; a smaller content box is scaled down instead. */
const MIN_LAYOUT_WIDTH_PX = 320;

export interface SizePx {
  widthPx: number;
  heightPx: number;
}

export function getPaperSize(layout: LayoutSettings): SizeMm {
  const { widthMm, heightMm } = layout.paper === 'custom' ? layout : PAPER_SIZES_MM[layout.paper];
  return layout.orientation === 'landscape'
    ? { widthMm: heightMm, heightMm: widthMm }
    : { widthMm, heightMm };
}

/** Returns the layout's margins, enlarged where a header or footer would overlap the content. */
export function getEffectiveMargins(layout: LayoutSettings): Margins {
  const hasHeader = layout.headerText.trim() !== '';
  const hasFooter = layout.footerText.trim() !== '' || layout.numbering !== 'none';
  const { top, bottom } = layout.margins;
  return {
    ...layout.margins,
    top: hasHeader ? Math.max(top, STAMP_MARGIN_MM) : top,
    bottom: hasFooter ? Math.max(bottom, STAMP_MARGIN_MM) : bottom,
  };
}

export function getContentSize(layout: LayoutSettings): SizeMm {
  const { widthMm, heightMm } = getPaperSize(layout);
  const { top, right, bottom, left } = getEffectiveMargins(layout);
  return { widthMm: widthMm - left - right, heightMm: heightMm - top - bottom };
}

/**
 * Returns the page box, in CSS pixels, in which HTML is laid out and printed. It has the proportions
 * of the content box, and is at least `minWidthPx` wide.
 */
export function getPrintSize(layout: LayoutSettings, minWidthPx = MIN_LAYOUT_WIDTH_PX): SizePx {
  const { widthMm, heightMm } = getContentSize(layout);
  const widthPx = Math.max((widthMm * CSS_PIXELS_PER_MM * 100) / layout.scale, minWidthPx);
  return { widthPx, heightPx: (widthPx * heightMm) / widthMm };
}
