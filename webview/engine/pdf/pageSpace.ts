import type { PDFPage } from 'pdf-lib';

import type { PagePoint } from '@/domain/annotation';

/** A position in a page's default user space, where y increases upwards. */
export interface UserPoint {
  x: number;
  y: number;
}

export interface UserRectangle extends UserPoint {
  width: number;
  height: number;
}

type PageRotation = 0 | 90 | 180 | 270;
const PAGE_ROTATIONS: PageRotation[] = [0, 90, 180, 270];

/** Readers treat an angle that is not a multiple of 90 as 0. */
export function normalizeRotation(angle: number): PageRotation {
  return PAGE_ROTATIONS.find((rotation) => (angle - rotation) % 360 === 0) ?? 0;
}

export function getPageRotation(page: PDFPage): PageRotation {
  return normalizeRotation(page.getRotation().angle);
}

export function createRectangle(corner: UserPoint, oppositeCorner: UserPoint): UserRectangle {
  return {
    x: Math.min(corner.x, oppositeCorner.x),
    y: Math.min(corner.y, oppositeCorner.y),
    width: Math.abs(corner.x - oppositeCorner.x),
    height: Math.abs(corner.y - oppositeCorner.y),
  };
}

/** A PDF rectangle may list any two opposite corners, which gives pdf-lib a negative size. */
function normalizeRectangle({ x, y, width, height }: UserRectangle): UserRectangle {
  return createRectangle({ x, y }, { x: x + width, y: y + height });
}

/** Returns the area that readers display: the CropBox within the MediaBox. */
function getVisibleBox(page: PDFPage): UserRectangle {
  const mediaBox = normalizeRectangle(page.getMediaBox());
  const cropBox = normalizeRectangle(page.getCropBox());
  const x = Math.max(mediaBox.x, cropBox.x);
  const y = Math.max(mediaBox.y, cropBox.y);
  const width = Math.min(mediaBox.x + mediaBox.width, cropBox.x + cropBox.width) - x;
  const height = Math.min(mediaBox.y + mediaBox.height, cropBox.y + cropBox.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : mediaBox;
}

/** Maps fractions of the displayed page to user space, through CropBox and Rotate. */
export function toUserSpace(page: PDFPage, [x, y]: PagePoint): UserPoint {
  const box = getVisibleBox(page);
  const unrotatedFractions: Record<PageRotation, UserPoint> = {
    0: { x, y: 1 - y },
    90: { x: y, y: x },
    180: { x: 1 - x, y },
    270: { x: 1 - y, y: 1 - x },
  };
  const fraction = unrotatedFractions[getPageRotation(page)];
  return { x: box.x + fraction.x * box.width, y: box.y + fraction.y * box.height };
}
