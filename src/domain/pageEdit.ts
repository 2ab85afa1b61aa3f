/** Fractions (0 to 1) of the page as displayed, from its top left corner. */
export interface CropBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PageEdit {
  /** Numbered from 1. */
  pageNumber: number;
  /** Clockwise degrees added to the page's rotation; a multiple of 90. */
  rotation: number;
  /** Measured before `rotation` is added, and limited to the page bounds. */
  cropBox: CropBox | null;
}
