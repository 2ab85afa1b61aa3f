import type { PageEdit } from '@/domain/pageEdit';

import {
  FULL_PAGE_RECT,
  isFullPage,
  normalizeRotation,
  rotateRect,
  toCropBox,
  type CropRect,
} from './cropGeometry';

/** The changes to one page, as the editor shows them. */
export interface PageTransform {
  /** Clockwise degrees: 0, 90, 180 or 270. */
  rotation: number;
  /** Measured on the rotated page. */
  cropRect: CropRect;
}

export const IDENTITY_TRANSFORM: PageTransform = { rotation: 0, cropRect: FULL_PAGE_RECT };

export function isIdentityTransform({ rotation, cropRect }: PageTransform): boolean {
  return rotation === 0 && isFullPage(cropRect);
}

/** Turns the page together with its crop, so that the same content stays inside it. */
export function rotateTransform(
  { rotation, cropRect }: PageTransform,
  degrees: number,
): PageTransform {
  return {
    rotation: normalizeRotation(rotation + degrees),
    cropRect: rotateRect(cropRect, degrees),
  };
}

/** Returns the edits of the changed pages. `transforms` has one entry for each page. */
export function toPageEdits(transforms: PageTransform[]): PageEdit[] {
  return transforms.flatMap((transform, index) => {
    if (isIdentityTransform(transform)) return [];
    const { rotation, cropRect } = transform;
    const cropBox = isFullPage(cropRect) ? null : toCropBox(rotateRect(cropRect, -rotation));
    return { pageNumber: index + 1, rotation, cropBox };
  });
}
