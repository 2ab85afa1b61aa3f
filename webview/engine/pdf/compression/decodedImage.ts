import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { SizePx } from '@/domain/pageGeometry';

import { getMaxCanvasScale, runWithCanvas } from '../canvas';
import { ImageKind } from '../reader/pdfJs';

/** With these parameters pdf.js returns an image's samples instead of a bitmap. */
export const RAW_IMAGE_PARAMETERS = {
  isOffscreenCanvasSupported: false,
  isImageDecoderSupported: false,
};

export interface DecodedImage {
  width: number;
  height: number;
  kind: number;
  data: Uint8Array | Uint8ClampedArray;
  /** The image's object, such as "5R". */
  ref: string;
}

/** The source channel of the red, green and blue output channels. */
const CHANNEL_OFFSETS = { color: [0, 1, 2], alpha: [3, 3, 3] } as const;

type Channels = keyof typeof CHANNEL_OFFSETS;

/** Returns null for an inline, bilevel or undecodable image. */
export async function getDecodedImage(
  page: PDFPageProxy,
  imageId: string,
): Promise<DecodedImage | null> {
  const objects = imageId.startsWith('g_') ? page.commonObjs : page.objs;
  const image = await new Promise<DecodedImage | null>((resolve) => {
    objects.get(imageId, resolve);
  });
  return image?.ref && image.data && image.kind !== ImageKind.GRAYSCALE_1BPP ? image : null;
}

/** Averages blocks of `blockSize` by `blockSize` samples into opaque pixels. */
function averageBlocks(image: DecodedImage, channels: Channels, blockSize: number): ImageData {
  const { width, height, data } = image;
  const bytesPerPixel = image.kind === ImageKind.RGBA_32BPP ? 4 : 3;
  const [redOffset, greenOffset, blueOffset] = CHANNEL_OFFSETS[channels];
  const output = new ImageData(Math.ceil(width / blockSize), Math.ceil(height / blockSize));
  const pixels = output.data;
  let outputIndex = 0;

  for (let top = 0; top < height; top += blockSize) {
    const bottom = Math.min(top + blockSize, height);
    for (let left = 0; left < width; left += blockSize) {
      const right = Math.min(left + blockSize, width);
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let y = top; y < bottom; y++) {
        for (let x = left; x < right; x++) {
          const index = (y * width + x) * bytesPerPixel;
          red += data[index + redOffset] ?? 0;
          green += data[index + greenOffset] ?? 0;
          blue += data[index + blueOffset] ?? 0;
        }
      }
      const sampleCount = (bottom - top) * (right - left);
      pixels[outputIndex++] = red / sampleCount;
      pixels[outputIndex++] = green / sampleCount;
      pixels[outputIndex++] = blue / sampleCount;
      pixels[outputIndex++] = 255;
    }
  }
  return output;
}

/**
 * Draws the image on a canvas of `size`, and returns what `readCanvas` makes of it. Averaging comes
 * first, because a scan can exceed the canvas limit and a canvas aliases below half size.
 */
export function resampleImage<Result>(
  image: DecodedImage,
  { channels, size }: { channels: Channels; size: SizePx },
  readCanvas: (context: CanvasRenderingContext2D) => Result,
): Promise<Result> {
  const blockSize = Math.max(
    Math.floor(Math.min(image.width / size.widthPx, image.height / size.heightPx)),
    Math.ceil(1 / getMaxCanvasScale(image.width, image.height)),
  );
  const pixels = averageBlocks(image, channels, blockSize);
  return runWithCanvas({ widthPx: pixels.width, heightPx: pixels.height }, (source) => {
    source.putImageData(pixels, 0, 0);
    return runWithCanvas(size, (target) => {
      target.drawImage(source.canvas, 0, 0, size.widthPx, size.heightPx);
      return readCanvas(target);
    });
  });
}
