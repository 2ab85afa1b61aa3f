import { toSafeFileName } from '@/domain/fileName';
import type { SizePx } from '@/domain/pageGeometry';
import { assertPageNumbers } from '@/domain/pageRanges';
import type { TaskOptions } from '@/domain/task';

import type { Services } from '../Services';
import {
  getEntryUri,
  runExport,
  writeZipFile,
  type ExportedFile,
  type ExportResult,
} from './exportedFile';
import { toPdfSource, type ToolInput } from './toolInput';

/** The share of the progress that rendering takes; the ZIP takes the rest. */
const RENDER_PROGRESS_SHARE = 0.85;

interface PngExportRequest {
  input: ToolInput;
  pageNumbers: number[];
  dpi: number;
}

export interface ExportedImage extends ExportedFile, SizePx {
  pageNumber: number;
  /** Below the requested resolution if the page would exceed the canvas size limit. */
  dpi: number;
}

/** `file` is the PNG of a single page, and otherwise a ZIP of `images`. */
export interface PngExport extends ExportResult {
  images: ExportedImage[];
}

/** Pads the page number, so that the files sort in page order. */
function formatImageName({ title, pageCount }: ToolInput, pageNumber: number): string {
  const paddedPageNumber = String(pageNumber).padStart(String(pageCount).length, '0');
  return `${toSafeFileName(title)} page ${paddedPageNumber}.png`;
}

export async function exportPng(
  services: Services,
  { input, pageNumbers, dpi }: PngExportRequest,
  { signal, onProgress }: TaskOptions = {},
): Promise<PngExport> {
  assertPageNumbers(pageNumbers, input.pageCount);
  return runExport(services, async (directoryUri) => {
    const images: ExportedImage[] = [];
    for (const pageNumber of pageNumbers) {
      const name = formatImageName(input, pageNumber);
      const uri = getEntryUri(directoryUri, name);
      const engineRequest = { ...toPdfSource(input), pageNumber, dpi, outputUri: uri };
      const image = await services.engine.runOperation('renderPng', engineRequest, { signal });
      images.push({ ...image, pageNumber, uri, name, mimeType: 'image/png' });
      onProgress?.((RENDER_PROGRESS_SHARE * images.length) / pageNumbers.length);
    }
    if (images.length === 1 && images[0]) return { images, file: images[0] };

    const zipRequest = { directoryUri, baseName: toSafeFileName(input.title), entries: images };
    const file = await writeZipFile(services, zipRequest, {
      signal,
      onProgress: (fraction) =>
        onProgress?.(RENDER_PROGRESS_SHARE + (1 - RENDER_PROGRESS_SHARE) * fraction),
    });
    return { images, file };
  });
}
