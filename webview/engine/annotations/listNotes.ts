import type { PageText, PdfSource } from '@/bridge/engine/pdfOperations';

import { runWithReader } from '../pdf/reader/runWithReader';

/** The Contents of these is a description or a copy of another annotation's, not a comment. */
const SUBTYPES_WITHOUT_COMMENT = ['Link', 'Popup', 'Widget'];

interface ReaderAnnotation {
  subtype: string;
  contentsObj?: { str: string };
}

export function listNotes(source: PdfSource): Promise<PageText[]> {
  return runWithReader(source, async ({ document }) => {
    const notes: PageText[] = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
      const page = await document.getPage(pageNumber);
      for (const { subtype, contentsObj } of (await page.getAnnotations()) as ReaderAnnotation[]) {
        const text = contentsObj?.str.trim();
        if (text && !SUBTYPES_WITHOUT_COMMENT.includes(subtype)) notes.push({ pageNumber, text });
      }
    }
    return notes;
  });
}
