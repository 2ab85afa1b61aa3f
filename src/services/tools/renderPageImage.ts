import type { PageImage } from '@/bridge/engine/pdfOperations';

import type { Services } from '../Services';
import { toPdfSource, type ToolInput } from './toolInput';

export function renderPageImage(
  services: Services,
  { input, pageNumber, widthPx }: { input: ToolInput; pageNumber: number; widthPx: number },
): Promise<PageImage> {
  return services.engine.runOperation('renderPage', { ...toPdfSource(input), pageNumber, widthPx });
}
