import { toUint8Array } from 'js-base64';

import { getDataUriPayload } from '@/domain/dataUri';
import type { SizePx } from '@/domain/pageGeometry';

/** iOS draws nothing on a canvas with a larger area. */
const MAX_CANVAS_PIXELS = 4096 * 4096;
const MAX_CANVAS_SIDE_PX = 16_384;

/** Returns the largest scale at which `width` by `height` fits a canvas. */
export function getMaxCanvasScale(width: number, height: number): number {
  // The margin absorbs the rounding of both sides to whole pixels.
  const areaScale = Math.sqrt((MAX_CANVAS_PIXELS - MAX_CANVAS_SIDE_PX) / (width * height));
  return Math.min(areaScale, MAX_CANVAS_SIDE_PX / Math.max(width, height));
}

export function scaleToPixels(width: number, height: number, scale: number): SizePx {
  return {
    widthPx: Math.max(1, Math.round(width * scale)),
    heightPx: Math.max(1, Math.round(height * scale)),
  };
}

/** Runs `operation` with a new canvas, and frees its memory at once: iOS limits the total. */
export async function runWithCanvas<Result>(
  { widthPx, heightPx }: SizePx,
  operation: (context: CanvasRenderingContext2D) => Result | Promise<Result>,
): Promise<Result> {
  const canvas = document.createElement('canvas');
  canvas.width = widthPx;
  canvas.height = heightPx;
  try {
    const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
    if (!context) throw new Error(`no context for widthPx ${widthPx} and heightPx ${heightPx}`);
    return await operation(context);
  } finally {
    canvas.width = 0;
    canvas.height = 0;
  }
}

export function decodeDataUri(dataUri: string): Uint8Array {
  return toUint8Array(getDataUriPayload(dataUri));
}
