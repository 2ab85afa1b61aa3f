import type { ProgressReporter } from '@/bridge/engine/engineApi';
import { AppError } from '@/domain/errors';

import { encodeImage, type EncodedImage } from './encodeImage';
import type { SnapshotImages } from './loadImages';
import type { DisplayScales } from './measureImages';
import { EMPTY_URL } from '../../../dom/urls';

/** An object URL, with its width descriptor if it is in a `srcset`. */
const OBJECT_URL_PATTERN = /(blob:[^\s"&]*?[\da-f]{8}-[\da-f-]{27})( \d+w)?/g;

/** Below this resolution a photo is no longer recognizable. */
const MIN_DPI = 36;

/** File size falls more slowly than the pixel count, so each estimate aims lower. */
const DPI_ESTIMATE_FACTOR = 0.85;

interface EmbedOptions {
  images: SnapshotImages;
  displayScales: DisplayScales;
  /** The number of CSS pixels in a printed inch. */
  pixelsPerInch: number;
  dpi: number;
  maxSizeBytes: number;
  reportProgress: ProgressReporter;
}

function getDisplayedArea(
  objectUrls: string[],
  images: SnapshotImages,
  scales: DisplayScales,
): number {
  return objectUrls.reduce((area, objectUrl) => {
    const { width = 0, height = 0 } = images.get(objectUrl) ?? {};
    return area + width * height * Math.min(scales.get(objectUrl) ?? 0, 1) ** 2;
  }, 1);
}

/** Returns the images at `dpi`, or an estimate of their total size once they exceed `maxSizeBytes`. */
async function encodeImages(
  objectUrls: string[],
  { images, displayScales, pixelsPerInch, dpi, maxSizeBytes, reportProgress }: EmbedOptions,
): Promise<Map<string, EncodedImage> | { estimatedBytes: number }> {
  const encodedImages = new Map<string, EncodedImage>();
  let sizeBytes = 0;
  // One at a time: a decoded photo takes tens of megabytes.
  for (const [index, objectUrl] of objectUrls.entries()) {
    const image = images.get(objectUrl);
    const displayScale = displayScales.get(objectUrl);
    if (!image || displayScale === undefined) continue;
    const encodedImage =
      encodedImages.get(objectUrl) ??
      (await encodeImage(objectUrl, image, (displayScale * dpi) / pixelsPerInch));
    encodedImages.set(objectUrl, encodedImage);
    sizeBytes += encodedImage.dataUrl.length;
    if (sizeBytes > maxSizeBytes) {
      const measureArea = (urls: string[]): number => getDisplayedArea(urls, images, displayScales);
      return {
        estimatedBytes:
          (sizeBytes * measureArea(objectUrls)) / measureArea(objectUrls.slice(0, index + 1)),
      };
    }
    reportProgress(index / objectUrls.length);
  }
  return encodedImages;
}

function replaceObjectUrls(
  html: string,
  images: SnapshotImages,
  encodedImages: Map<string, EncodedImage>,
): string {
  return html.replace(OBJECT_URL_PATTERN, (match, objectUrl: string, descriptor?: string) => {
    const encodedImage = encodedImages.get(objectUrl);
    if (!encodedImage) return images.has(objectUrl) ? EMPTY_URL : match;
    return descriptor ? `${encodedImage.dataUrl} ${encodedImage.width}w` : encodedImage.dataUrl;
  });
}

/**
 * Replaces the object URLs in `html` with the images at `dpi`, or at the lower resolution at which
 * the result fits in `maxSizeBytes`. Throws `snapshotTooLarge` if there is none.
 */
export async function embedImages(
  html: string,
  options: EmbedOptions,
): Promise<{ html: string; dpi: number }> {
  const objectUrls = [...html.matchAll(OBJECT_URL_PATTERN)].map(([, objectUrl = '']) => objectUrl);
  const availableBytes = options.maxSizeBytes - new TextEncoder().encode(html).length;
  let { dpi } = options;
  while (availableBytes >= 0) {
    const result = await encodeImages(objectUrls, {
      ...options,
      dpi,
      maxSizeBytes: availableBytes,
    });
    if (result instanceof Map)
      return { html: replaceObjectUrls(html, options.images, result), dpi };
    if (dpi === MIN_DPI) break;
    dpi = Math.max(
      MIN_DPI,
      Math.floor(dpi * Math.sqrt(availableBytes / result.estimatedBytes) * DPI_ESTIMATE_FACTOR),
    );
  }
  throw new AppError(
    'snapshotTooLarge',
    `the snapshot exceeds maxSizeBytes ${options.maxSizeBytes} at dpi ${dpi}`,
  );
}
