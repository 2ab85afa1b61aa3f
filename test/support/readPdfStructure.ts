import type { PDFDocumentProxy, PDFPageProxy, RefProxy } from 'pdfjs-dist/types/src/display/api';

import { listAllPageNumbers } from '@/domain/pageRanges';

import { openPdf } from './readPdf';

type Destination = string | unknown[] | null | undefined;

interface AnnotationData {
  subtype: string;
  dest?: Destination;
  fieldName?: string;
  fieldValue?: string;
}

async function getTargetPageNumber(pdf: PDFDocumentProxy, destination: Destination) {
  const array =
    typeof destination === 'string' ? await pdf.getDestination(destination) : destination;
  return array ? (await pdf.getPageIndex(array[0] as RefProxy)) + 1 : null;
}

async function readPageStructure(pdf: PDFDocumentProxy, page: PDFPageProxy) {
  const annotations = (await page.getAnnotations()) as AnnotationData[];
  const links = annotations.filter(({ subtype }) => subtype === 'Link');
  const tags = ((await page.getStructTree())?.children ?? []) as { alt?: string }[];
  return {
    linkTargets: await Promise.all(links.map((link) => getTargetPageNumber(pdf, link.dest))),
    fields: annotations
      .filter(({ subtype }) => subtype === 'Widget')
      .map(({ fieldName, fieldValue }) => [fieldName, fieldValue]),
    alternativeTexts: tags.map((tag) => tag.alt),
  };
}

/** Reads, with pdf.js, what a PDF holds besides the visible content of its pages. */
export async function readPdfStructure(bytes: Uint8Array, password?: string) {
  const pdf = await openPdf(bytes, password);
  const pages = [];
  for (const pageNumber of listAllPageNumbers(pdf.numPages)) {
    pages.push(await readPageStructure(pdf, await pdf.getPage(pageNumber)));
  }
  const outline = [];
  for (const item of (await pdf.getOutline()) ?? []) {
    outline.push([item.title, await getTargetPageNumber(pdf, item.dest)]);
  }
  const layers = [...(await pdf.getOptionalContentConfig())].map(
    ([, layer]) => layer as { name: string; visible: boolean },
  );
  const structure = {
    /** The title and page number of each top-level item. */
    outline,
    /** The page numbers that the links of each page lead to. */
    linkTargets: pages.map((page) => page.linkTargets),
    fields: pages.flatMap((page) => page.fields),
    alternativeTexts: pages.flatMap((page) => page.alternativeTexts),
    hiddenLayers: layers.filter((layer) => !layer.visible).map((layer) => layer.name),
    pageLabels: await pdf.getPageLabels(),
    attachmentCount: Object.keys(((await pdf.getAttachments()) ?? {}) as object).length,
    permissions: await pdf.getPermissions(),
  };
  await pdf.destroy();
  return structure;
}
