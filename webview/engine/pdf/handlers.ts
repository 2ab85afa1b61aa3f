import type { EngineHandlers } from '@/bridge/engine/engineApi';
import type { PdfOperations } from '@/bridge/engine/pdfOperations';

import { compressPdf } from './compressPdf';
import { createZip } from './createZip';
import { decryptPdf } from './decryptPdf';
import { editPages } from './editPages';
import { encryptPdf } from './encryptPdf';
import { extractText } from './extractText';
import { inspectPdf } from './inspectPdf';
import { mergePdfs } from './mergePdfs';
import { renderPage } from './renderPage';
import { renderPng } from './renderPng';
import { renderThumbnail } from './renderThumbnail';
import { selectPages } from './selectPages';

export const pdfHandlers: EngineHandlers<keyof PdfOperations> = {
  compressPdf,
  createZip,
  decryptPdf,
  editPages,
  encryptPdf,
  extractText,
  inspectPdf,
  mergePdfs,
  renderPage,
  renderPng,
  renderThumbnail,
  selectPages,
};
