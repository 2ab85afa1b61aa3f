import type { EngineHandlers } from '@/bridge/engine/engineApi';
import type { PdfOperations } from '@/bridge/engine/pdfOperations';

import { decryptPdf } from './decryptPdf';
import { inspectPdf } from './inspectPdf';
import { renderPage } from './renderPage';
import { renderPng } from './renderPng';
import { renderThumbnail } from './renderThumbnail';

export const pdfHandlers: EngineHandlers<keyof PdfOperations> = {
  decryptPdf,
  inspectPdf,
  renderPage,
  renderPng,
  renderThumbnail,
};
