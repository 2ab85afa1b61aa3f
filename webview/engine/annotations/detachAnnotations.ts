import { PDFName, type PDFObject, type PDFPage } from 'pdf-lib';

import type { EngineRequest } from '@/bridge/engine/engineApi';
import type { AnnotationContent } from '@/domain/annotation';

import { parseAnnotation } from './parseAnnotation';
import { loadPdf, savePdf } from '../pdf/editablePdf';

function detachFromPage(page: PDFPage, pageIndex: number): AnnotationContent[] {
  const annotations: AnnotationContent[] = [];
  const remainingEntries: PDFObject[] = [];
  for (const entry of page.node.Annots()?.asArray() ?? []) {
    const annotation = parseAnnotation(page, entry);
    if (annotation) annotations.push({ ...annotation, page: pageIndex + 1 });
    else remainingEntries.push(entry);
  }
  if (annotations.length > 0) page.node.set(PDFName.Annots, page.doc.context.obj(remainingEntries));
  return annotations;
}

export async function detachAnnotations(
  request: EngineRequest<'detachAnnotations'>,
): Promise<AnnotationContent[]> {
  const pdf = await loadPdf(request);
  const annotations = pdf.document.getPages().flatMap(detachFromPage);
  if (annotations.length > 0) await savePdf(pdf, request.outputUri);
  return annotations;
}
