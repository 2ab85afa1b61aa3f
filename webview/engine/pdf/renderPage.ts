import type { EngineRequest } from '@/bridge/engine/engineApi';
import type { PageImage } from '@/bridge/engine/pdfOperations';

import { drawPage, getPageSize } from './reader/drawPage';
import { runWithReader } from './reader/runWithReader';

export function renderPage(request: EngineRequest<'renderPage'>): Promise<PageImage> {
  return runWithReader(request, async ({ document }) => {
    const page = await document.getPage(request.pageNumber);
    return drawPage(page, request.widthPx / getPageSize(page).widthPt, 'image/jpeg');
  });
}
