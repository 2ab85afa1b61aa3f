/** The engine holds a PDF in memory while it edits it. */
export const MAX_PDF_SIZE_BYTES = 200 * 1024 * 1024;
