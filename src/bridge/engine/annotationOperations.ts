import type { Annotation, AnnotationContent, TextLine } from '@/domain/annotation';

import type { PageText, PdfSource, PdfSummary } from './pdfOperations';

export interface AnnotationOperations {
  /**
   * Returns the annotations that this app wrote. If there are any, it also writes a copy of the PDF
   * without them, encrypted as the source is.
   */
  detachAnnotations: {
    request: PdfSource & { outputUri: string };
    result: AnnotationContent[];
  };
  addAnnotations: {
    request: PdfSource & { outputUri: string; annotations: Annotation[] };
    result: PdfSummary;
  };
  /** Returns the lines of one page in reading order. */
  readTextLines: {
    request: PdfSource & { pageNumber: number };
    result: TextLine[];
  };
  /** Returns the text of every note and comment, other apps' too, in page order. */
  listNotes: {
    request: PdfSource;
    result: PageText[];
  };
}
