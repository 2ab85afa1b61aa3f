import type { EngineRequest } from '@/bridge/engine/engineApi';

import { writeFile } from '../files';
import { readDecryptedPdf } from './readDecryptedPdf';

export async function decryptPdf(request: EngineRequest<'decryptPdf'>): Promise<void> {
  const { bytes } = await readDecryptedPdf(request);
  await writeFile(request.outputUri, bytes);
}
