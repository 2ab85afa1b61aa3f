import type { CompressionLevel } from '@/domain/compression';
import type { PageEdit } from '@/domain/pageEdit';
import type { SizePx } from '@/domain/pageGeometry';

/**
 * Opening a source rejects with fileMissing, pdfTooLarge, notPdf, damagedPdf, passwordRequired or
 * incorrectPassword. A PDF that opens without a password ignores `password`.
 */
export interface PdfSource {
  uri: string;
  password?: string;
  /** The count that the user saw. An edit that finds another one would lose or confuse pages. */
  expectedPageCount?: number;
}

/** The size of a page as displayed, after its CropBox and Rotate entries. */
export interface SizePt {
  widthPt: number;
  heightPt: number;
}

export interface PdfSummary {
  pageCount: number;
  /** Whether the PDF needs a password to open. An owner password alone does not count. */
  isEncrypted: boolean;
}

export interface PageImage extends SizePx, SizePt {
  /** A JPEG image. */
  dataUri: string;
}

export interface PageText {
  pageNumber: number;
  text: string;
}

export interface TextSummary {
  /** The first pages that have text, up to a fixed total length. */
  previewPages: PageText[];
  isPreviewTruncated: boolean;
  characterCount: number;
}

interface PdfTransform extends PdfSource {
  outputUri: string;
}

export interface PdfOperations {
  inspectPdf: { request: PdfSource; result: PdfSummary };
  /** Returns the image in memory, so no page of an encrypted PDF reaches the disk. */
  renderPage: { request: PdfSource & { pageNumber: number; widthPx: number }; result: PageImage };
  /** Writes the first page as a JPEG file. It takes no password, for the same reason. */
  renderThumbnail: { request: { uri: string; outputUri: string; widthPx: number }; result: SizePx };
  decryptPdf: { request: PdfTransform; result: void };
  encryptPdf: { request: PdfTransform & { newPassword: string }; result: PdfSummary };
  /** The output has the password of the first source that needs one. */
  mergePdfs: { request: { sources: PdfSource[]; outputUri: string }; result: PdfSummary };
  /** Writes one PDF for each selection. Its `pageNumbers` are distinct, and in output order. */
  selectPages: {
    request: PdfSource & { selections: { pageNumbers: number[]; outputUri: string }[] };
    result: Pick<PdfSummary, 'isEncrypted'>;
  };
  editPages: { request: PdfTransform & { edits: PageEdit[] }; result: PdfSummary };
  /** Returns null, and writes nothing, if the output would not be smaller. */
  compressPdf: { request: PdfTransform & { level: CompressionLevel }; result: PdfSummary | null };
  /** Writes UTF-8 text. */
  extractText: { request: PdfTransform & { pageNumbers: number[] }; result: TextSummary };
  /** The result's `dpi` is below the requested one if the page would exceed the canvas limit. */
  renderPng: {
    request: PdfTransform & { pageNumber: number; dpi: number };
    result: SizePx & { dpi: number; sizeBytes: number };
  };
  createZip: {
    request: { entries: { name: string; uri: string }[]; outputUri: string };
    result: { sizeBytes: number };
  };
}
