import type { EngineRequest, EngineResult } from '@/bridge/engine/engineApi';

import { getPageSize } from './reader/drawPage';
import { runWithReader } from './reader/runWithReader';

export function inspectPdf(
  source: EngineRequest<'inspectPdf'>,
): Promise<EngineResult<'inspectPdf'>> {
  return runWithReader(source, async ({ document, isEncrypted }) => ({
    pageCount: document.numPages,
    isEncrypted,
    firstPageSize: getPageSize(await document.getPage(1)),
  }));
}
