import type { EngineRequest, EngineResult } from '@/bridge/engine/engineApi';
import { POINTS_PER_INCH } from '@/domain/pageGeometry';

import { writeFile } from '../files';
import { decodeDataUri } from './canvas';
import { drawPage } from './reader/drawPage';
import { runWithReader } from './reader/runWithReader';

export async function renderPng(
  request: EngineRequest<'renderPng'>,
): Promise<EngineResult<'renderPng'>> {
  const { dataUri, widthPx, heightPx, scale } = await runWithReader(request, async ({ document }) =>
    drawPage(
      await document.getPage(request.pageNumber),
      request.dpi / POINTS_PER_INCH,
      'image/png',
    ),
  );
  const bytes = decodeDataUri(dataUri);
  await writeFile(request.outputUri, bytes);
  return { widthPx, heightPx, dpi: Math.round(scale * POINTS_PER_INCH), sizeBytes: bytes.length };
}
