import type * as PdfJs from 'pdfjs-dist/legacy/build/pdf.mjs';

import { POINTS_PER_MM } from '@/domain/pageGeometry';

import { requireEsModule } from '../../dev/node/requireEsModule';

/** The fields of pdf.js's annotation data that tests read. */
interface PdfAnnotation {
  subtype: string;
  rect: [number, number, number, number];
  url?: string;
  dest?: string | unknown[];
  contentsObj: { str: string };
  hasAppearance: boolean;
}

export function openPdf(bytes: Uint8Array, password?: string) {
  const pdfJs = requireEsModule<typeof PdfJs>('pdfjs-dist/legacy/build/pdf.mjs');
  return pdfJs.getDocument({ data: new Uint8Array(bytes), password, verbosity: 0 }).promise;
}

async function readPage(page: PdfJs.PDFPageProxy) {
  const viewport = page.getViewport({ scale: 1 / POINTS_PER_MM });
  const items = (await page.getTextContent()).items.filter((item) => 'str' in item);
  return {
    widthMm: viewport.width,
    heightMm: viewport.height,
    rotation: page.rotate,
    text: items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join(''),
    /** Positions are in millimetres from the top left corner of the displayed page. */
    textRuns: items.map((item) => {
      const [, , , , x = 0, y = 0] = item.transform as number[];
      const [leftMm, baselineMm] = viewport.convertToViewportPoint(x, y) as [number, number];
      const widthMm = item.width / POINTS_PER_MM;
      return { text: item.str, leftMm, baselineMm, widthMm, fontSizePt: item.height };
    }),
    annotations: (await page.getAnnotations()) as PdfAnnotation[],
  };
}

/** Reads a PDF with pdf.js, which is not the library that wrote it. */
export async function readPdf(bytes: Uint8Array, password?: string) {
  const pdf = await openPdf(bytes, password);
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    pages.push(await readPage(await pdf.getPage(pageNumber)));
  }
  const metadata = (await pdf.getMetadata()).info as Record<string, unknown>;
  await pdf.destroy();
  const text = pages.map((page) => page.text).join('\n');
  return { pageCount: pages.length, pages, text, metadata };
}
