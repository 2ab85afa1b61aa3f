import type { ProgressReporter } from '@/bridge/engine/engineApi';
import { AppError } from '@/domain/errors';

import { EMPTY_URL } from '../../../dom/urls';
import { encodeImage, type EncodedImage } from './encodeImage';
import type { SnapshotImages } from './loadImages';
import type { DisplayScales } from './measureImages';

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

async function encodeImages(
  { images, displayScales, pixelsPerInch, reportProgress }: EmbedOptions,
  dpi: number,
): Promise<Map<string, EncodedImage>> {
  const encodedImages = new Map<string, EncodedImage>();
  // One at a time: a decoded photo takes tens of megabytes.
  for (const [objectUrl, image] of images) {
    const displayScale = displayScales.get(objectUrl);
    if (displayScale === undefined) continue;
    encodedImages.set(
      objectUrl,
      await encodeImage(objectUrl, image, (displayScale * dpi) / pixelsPerInch),
    );
    reportProgress(encodedImages.size / displayScales.size);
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
    const encodedImages = await encodeImages(options, dpi);
    const imageBytes = objectUrls.reduce(
      (total, objectUrl) => total + (encodedImages.get(objectUrl)?.dataUrl.length ?? 0),
      0,
    );
    if (imageBytes <= availableBytes) {
      return { html: replaceObjectUrls(html, options.images, encodedImages), dpi };
    }
    if (dpi === MIN_DPI) break;
    dpi = Math.max(
      MIN_DPI,
      Math.floor(dpi * Math.sqrt(availableBytes / imageBytes) * DPI_ESTIMATE_FACTOR),
    );
  }
  throw new AppError(
    'snapshotTooLarge',
    `the snapshot exceeds maxSizeBytes ${options.maxSizeBytes} at dpi ${dpi}`,
  );
}
