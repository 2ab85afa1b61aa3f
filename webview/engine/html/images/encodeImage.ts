import { isVectorImage, loadImageElement, type SnapshotImage } from './loadImages';
import { getMaxCanvasScale } from '../../pdf/canvas';
import { encodeDataUrl } from '../resources/encodeDataUrl';

const JPEG_QUALITY = 0.82;

/** Resampling by less than this loses more in sharpness than it saves in size. */
const MAX_RESAMPLED_SCALE = 0.92;

/** Screenshots and diagrams compress below this as PNG, and JPEG would blur their text. */
const MAX_GRAPHIC_BYTES_PER_PIXEL = 0.6;

/** A smaller file is not worth decoding to find a better format. */
const MIN_CONVERTED_BYTES = 8 * 1024;

const BYTES_PER_BASE64_CHARACTER = 3 / 4;

export interface EncodedImage {
  dataUrl: string;
  /** In pixels. */
  width: number;
}

function hasTransparency(context: CanvasRenderingContext2D): boolean {
  const { data } = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  for (let index = 3; index < data.length; index += 4) {
    if (data[index] !== 255) return true;
  }
  return false;
}

function isGraphic({ blob, width, height }: SnapshotImage): boolean {
  return /png|gif/.test(blob.type) && blob.size <= width * height * MAX_GRAPHIC_BYTES_PER_PIXEL;
}

/** A PDF stores a JPEG as it is and any other format losslessly, which is large for a photo. */
function encodeCanvas(context: CanvasRenderingContext2D, image: SnapshotImage): string {
  const { canvas } = context;
  if (!image.blob.type.includes('jpeg')) {
    const pngUrl = canvas.toDataURL();
    const bytesPerPixel =
      (pngUrl.length * BYTES_PER_BASE64_CHARACTER) / (canvas.width * canvas.height);
    const isSmall =
      pngUrl.length < MIN_CONVERTED_BYTES || bytesPerPixel <= MAX_GRAPHIC_BYTES_PER_PIXEL;
    if (isSmall || hasTransparency(context)) return pngUrl;
  }
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

function canKeepFile(image: SnapshotImage, scale: number): boolean {
  if (isVectorImage(image)) return true;
  const { type, size } = image.blob;
  const hasCompactFormat = type.includes('jpeg') || size < MIN_CONVERTED_BYTES || isGraphic(image);
  const exceedsCanvas = getMaxCanvasScale(image.width, image.height) < 1;
  return scale > MAX_RESAMPLED_SCALE && (hasCompactFormat || exceedsCanvas);
}

/** Encodes an image with its sides multiplied by `scale`. It never enlarges, and leaves SVG as it is. */
export async function encodeImage(
  objectUrl: string,
  image: SnapshotImage,
  scale: number,
): Promise<EncodedImage> {
  const element = canKeepFile(image, scale) ? null : await loadImageElement(objectUrl);
  const context =
    element && document.createElement('canvas').getContext('2d', { willReadFrequently: true });
  if (!element || !context) {
    const bytes = new Uint8Array(await image.blob.arrayBuffer());
    return { dataUrl: encodeDataUrl({ bytes, contentType: image.blob.type }), width: image.width };
  }

  const { canvas } = context;
  const canvasScale = Math.min(scale, 1, getMaxCanvasScale(image.width, image.height));
  const width = Math.max(1, Math.round(image.width * canvasScale));
  canvas.width = width;
  canvas.height = Math.max(1, Math.round((image.height * width) / image.width));
  context.imageSmoothingQuality = 'high';
  context.drawImage(element, 0, 0, canvas.width, canvas.height);
  const dataUrl = encodeCanvas(context, image);
  // WebKit counts a canvas against its memory limit until it is resized or collected.
  canvas.width = 0;
  return { dataUrl, width };
}
