import { zlibSync } from 'fflate';
import { PDFArray, PDFBool, PDFRawStream, type PDFContext, type PDFObject } from 'pdf-lib';

import type { SizePx } from '@/domain/pageGeometry';

import { decodeDataUri } from '../canvas';
import { resampleImage, type DecodedImage } from './decodedImage';
import {
  addMissingEntries,
  getDict,
  getNumber,
  getValue,
  hasName,
  setValue,
} from '../objects/dictionaries';
import { ImageKind } from '../reader/pdfJs';

/** The headers of a JPEG take about half of this. */
const MIN_IMAGE_BYTES = 2048;

/** Excludes bilevel images, and those whose transparency depends on exact sample values. */
export function isCompressibleImage(object: PDFObject): object is PDFRawStream {
  if (!(object instanceof PDFRawStream) || object.contents.length < MIN_IMAGE_BYTES) return false;
  const { dict } = object;
  return (
    hasName(dict, 'Subtype', 'Image') &&
    getValue(dict, 'ImageMask') !== PDFBool.True &&
    getNumber(dict, 'BitsPerComponent') !== 1 &&
    !(getValue(dict, 'Mask') instanceof PDFArray) &&
    !getNumber(dict, 'SMaskInData') &&
    !getValue(getDict(dict, 'SMask'), 'Matte')
  );
}

function createImageStream(
  context: PDFContext,
  contents: Uint8Array,
  { widthPx, heightPx }: SizePx,
  encoding: { ColorSpace: string; Filter: string },
): PDFRawStream {
  return context.stream(contents, {
    Type: 'XObject',
    Subtype: 'Image',
    Width: widthPx,
    Height: heightPx,
    BitsPerComponent: 8,
    ...encoding,
  });
}

/** A mask stays lossless, since JPEG artefacts in it would show as a halo. */
async function encodeSoftMask(
  context: PDFContext,
  image: DecodedImage,
  size: SizePx,
): Promise<PDFRawStream> {
  const { data } = await resampleImage(image, { channels: 'alpha', size }, (canvasContext) =>
    canvasContext.getImageData(0, 0, size.widthPx, size.heightPx),
  );
  const samples = new Uint8Array(data.length / 4).map((_, index) => data[index * 4] ?? 0);
  const encoding = { ColorSpace: 'DeviceGray', Filter: 'FlateDecode' };
  return createImageStream(context, zlibSync(samples), size, encoding);
}

/** Returns the image as a JPEG stream of `size`, or `original` if that is not smaller. */
export async function encodeImage(
  original: PDFRawStream,
  image: DecodedImage,
  { size, jpegQuality }: { size: SizePx; jpegQuality: number },
): Promise<PDFRawStream> {
  const jpeg = await resampleImage(image, { channels: 'color', size }, ({ canvas }) =>
    decodeDataUri(canvas.toDataURL('image/jpeg', jpegQuality)),
  );
  if (jpeg.length >= original.contents.length) return original;

  const { context } = original.dict;
  const encoding = { ColorSpace: 'DeviceRGB', Filter: 'DCTDecode' };
  const stream = createImageStream(context, jpeg, size, encoding);
  addMissingEntries(stream.dict, original.dict);
  for (const key of ['Decode', 'DecodeParms', 'DL']) setValue(stream.dict, key, undefined);

  const originalMask = getValue(original.dict, 'SMask');
  if (originalMask instanceof PDFRawStream && image.kind === ImageKind.RGBA_32BPP) {
    const mask = await encodeSoftMask(context, image, size);
    const isSmaller = mask.contents.length < originalMask.contents.length;
    if (isSmaller) setValue(stream.dict, 'SMask', context.register(mask));
  }
  return stream;
}
