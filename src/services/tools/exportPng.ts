import { toSafeFileName } from '@/domain/fileName';
import type { SizePx } from '@/domain/pageGeometry';
import { assertPageNumbers } from '@/domain/pageRanges';
import { createSubtask, type TaskOptions } from '@/domain/task';

import type { Services } from '../Services';
import {
  getEntryUri,
  runExport,
  writeZipFile,
  type ExportedFile,
  type ExportResult,
} from './exportedFile';
import { runToolOperation } from './runToolOperation';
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
  task: TaskOptions = {},
): Promise<PngExport> {
  assertPageNumbers(pageNumbers, input.pageCount);
  const { signal, onProgress } = createSubtask(task, 0, RENDER_PROGRESS_SHARE);
  return runExport(services, async (directoryUri) => {
    const images: ExportedImage[] = [];
    for (const pageNumber of pageNumbers) {
      const name = formatImageName(input, pageNumber);
      const uri = getEntryUri(directoryUri, name);
      const engineRequest = { ...toPdfSource(input), pageNumber, dpi, outputUri: uri };
      const image = await runToolOperation(services, 'renderPng', engineRequest, { signal });
      images.push({ ...image, pageNumber, uri, name, mimeType: 'image/png' });
      onProgress?.(images.length / pageNumbers.length);
    }
    if (images.length === 1 && images[0]) return { images, file: images[0] };

    const zipRequest = { directoryUri, baseName: toSafeFileName(input.title), entries: images };
    const zipTask = createSubtask(task, RENDER_PROGRESS_SHARE, 1);
    return { images, file: await writeZipFile(services, zipRequest, zipTask) };
  });
}
