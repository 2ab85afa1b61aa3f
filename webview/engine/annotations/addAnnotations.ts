import {
  AnnotationFlags,
  PDFHexString,
  PDFName,
  PDFString,
  type PDFPage,
  type PDFRef,
} from 'pdf-lib';

import type { EngineRequest } from '@/bridge/engine/engineApi';
import type { PdfSummary } from '@/bridge/engine/pdfOperations';
import { HIGHLIGHT_OPACITY, type Annotation } from '@/domain/annotation';

import { ANNOTATION_NAME_PREFIX, ANNOTATION_SUBTYPES, parseHexColor } from './annotationFormat';
import { HIGHLIGHT_STATE_NAME, SHAPE_FACTORIES } from './annotationShapes';
import { loadPdf, savePdf } from '../pdf/editablePdf';

// Multiply keeps the text under a highlight as dark as it was.
const HIGHLIGHT_RESOURCES = {
  ExtGState: { [HIGHLIGHT_STATE_NAME]: { ca: HIGHLIGHT_OPACITY, BM: 'Multiply' } },
};

function registerAnnotation(page: PDFPage, annotation: Annotation): PDFRef {
  const { context } = page.doc;
  const { id, kind, color, text } = annotation;
  const { bounds, appearance, entries } = SHAPE_FACTORIES[kind](page, annotation);
  const appearanceStream = context.formXObject(appearance, {
    BBox: bounds,
    Resources: kind === 'highlight' ? HIGHLIGHT_RESOURCES : {},
  });
  const dictionary = context.obj({
    Type: 'Annot',
    Subtype: ANNOTATION_SUBTYPES[kind],
    NM: PDFHexString.fromText(ANNOTATION_NAME_PREFIX + id),
    M: PDFString.fromDate(new Date()),
    P: page.ref,
    F: AnnotationFlags.Print,
    Rect: bounds,
    C: parseHexColor(color),
    Contents: text === null ? undefined : PDFHexString.fromText(text),
    AP: { N: context.register(appearanceStream) },
    ...entries,
  });
  return context.register(dictionary);
}

export async function addAnnotations(
  request: EngineRequest<'addAnnotations'>,
): Promise<PdfSummary> {
  const pdf = await loadPdf(request);
  for (const pageNumber of new Set(request.annotations.map(({ page }) => page))) {
    const page = pdf.document.getPage(pageNumber - 1);
    const addedRefs = request.annotations
      .filter((annotation) => annotation.page === pageNumber)
      .map((annotation) => registerAnnotation(page, annotation));
    // Pages can share one Annots array, so the page gets a new one.
    const existingEntries = page.node.Annots()?.asArray() ?? [];
    page.node.set(PDFName.Annots, page.doc.context.obj([...existingEntries, ...addedRefs]));
  }
  return savePdf(pdf, request.outputUri);
}
