import type { EngineRequest } from '@/bridge/engine/engineApi';
import type { SizePx } from '@/domain/pageGeometry';

import { writeFile } from '../files';
import { decodeDataUri } from './canvas';
import { renderPage } from './renderPage';

export async function renderThumbnail({
  uri,
  outputUri,
  widthPx,
}: EngineRequest<'renderThumbnail'>): Promise<SizePx> {
  const image = await renderPage({ uri, pageNumber: 1, widthPx });
  await writeFile(outputUri, decodeDataUri(image.dataUri));
  return { widthPx: image.widthPx, heightPx: image.heightPx };
}
