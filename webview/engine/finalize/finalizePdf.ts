import type { PDFDocument } from 'pdf-lib';

import type { EngineRequest, EngineResult } from '@/bridge/engine/engineApi';
import type { LayoutSettings } from '@/domain/layout';

import { applyPaper } from './applyPaper';
import { drawHeadersAndFooters } from './drawHeadersAndFooters';
import { drawWatermark } from './drawWatermark';
import { loadPdf, savePdf } from '../pdf/editablePdf';

const APP_NAME = 'Pagefold';

function setMetadata(document: PDFDocument, layout: LayoutSettings, title: string): void {
  document.setTitle(title, { showInWindowTitleBar: true });
  if (layout.metaAuthor.trim()) document.setAuthor(layout.metaAuthor.trim());
  if (layout.metaSubject.trim()) document.setSubject(layout.metaSubject.trim());
  // The print step writes the phone's model and system version into these two.
  document.setCreator(APP_NAME);
  document.setProducer(APP_NAME);
}

export async function finalizePdf({
  inputUri,
  outputUri,
  layout,
  stampValues,
}: EngineRequest<'finalizePdf'>): Promise<EngineResult<'finalizePdf'>> {
  const pdf = await loadPdf({ uri: inputUri });
  applyPaper(pdf.document, layout);
  await drawWatermark(pdf.document, layout);
  await drawHeadersAndFooters(pdf.document, layout, stampValues);
  setMetadata(pdf.document, layout, stampValues.title);
  return savePdf(pdf, outputUri);
}
