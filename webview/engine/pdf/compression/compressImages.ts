import type { PDFContext, PDFDocument, PDFRawStream, PDFRef } from 'pdf-lib';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { ProgressReporter } from '@/bridge/engine/engineApi';
import type { SizePt } from '@/bridge/engine/pdfOperations';
import type { ImageCompression } from '@/domain/compression';
import { POINTS_PER_INCH } from '@/domain/pageGeometry';

import { getMaxCanvasScale, scaleToPixels } from '../canvas';
import { getDecodedImage, RAW_IMAGE_PARAMETERS, type DecodedImage } from './decodedImage';
import { encodeImage, isCompressibleImage } from './encodeImage';
import { measureImages } from './measureImages';
import { openReader } from '../reader/openReader';
import { flattenPageTree, getPages } from '../structure/pageTree';
import { listGraphicResources } from '../structure/resources';

interface Candidate {
  ref: PDFRef;
  original: PDFRawStream;
  /** The scale of its latest encoding. A later page that shows it larger encodes it again. */
  scale: number;
}

/** Returns the compressible images by object number. */
function findCandidates(context: PDFContext): Map<number, Candidate> {
  const candidates = new Map<number, Candidate>();
  for (const [ref, original] of context.enumerateIndirectObjects()) {
    if (isCompressibleImage(original)) {
      candidates.set(ref.objectNumber, { ref, original, scale: 0 });
    }
  }
  return candidates;
}

/** Returns the scale, at most 1, that leaves `dpi` in both directions. */
function getImageScale({ width, height }: DecodedImage, size: SizePt, dpi: number): number {
  const pointsPerSample = Math.max(size.widthPt / width, size.heightPt / height);
  return Math.min(1, (pointsPerSample * dpi) / POINTS_PER_INCH, getMaxCanvasScale(width, height));
}

async function compressPage(
  page: PDFPageProxy,
  candidates: Map<number, Candidate>,
  { dpi, jpegQuality }: ImageCompression,
): Promise<void> {
  for (const [imageId, displayedSize] of await measureImages(page)) {
    const image = await getDecodedImage(page, imageId);
    const candidate = image && candidates.get(Number.parseInt(image.ref, 10));
    if (!candidate) continue;
    const scale = getImageScale(image, displayedSize, dpi);
    if (scale <= candidate.scale) continue;

    const { ref, original } = candidate;
    const size = scaleToPixels(image.width, image.height, scale);
    original.dict.context.assign(ref, await encodeImage(original, image, { size, jpegQuality }));
    candidate.scale = scale;
  }
  page.cleanup();
}

/** Re-encodes the images of `document`. pdf.js decodes them from `bytes`, which it detaches. */
export async function compressImages(
  { document, bytes }: { document: PDFDocument; bytes: Uint8Array },
  compression: ImageCompression,
  reportProgress: ProgressReporter,
): Promise<void> {
  const candidates = findCandidates(document.context);
  const candidateDicts = new Set([...candidates.values()].map(({ original }) => original.dict));
  const pageNumbers = getPages(flattenPageTree(document)).flatMap((page, index) =>
    listGraphicResources([page]).some((dict) => candidateDicts.has(dict)) ? [index + 1] : [],
  );
  if (pageNumbers.length === 0) return;

  const reader = await openReader({ data: bytes, disableFontFace: true, ...RAW_IMAGE_PARAMETERS });
  try {
    for (const [index, pageNumber] of pageNumbers.entries()) {
      await compressPage(await reader.document.getPage(pageNumber), candidates, compression);
      // Saving counts as one step.
      reportProgress((index + 1) / (pageNumbers.length + 1));
    }
  } finally {
    await reader.document.destroy();
  }
}
