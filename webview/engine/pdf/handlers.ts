import type { EngineHandlers } from '@/bridge/engine/engineApi';
import type { PdfOperations } from '@/bridge/engine/pdfOperations';

export const pdfHandlers: EngineHandlers<keyof PdfOperations> = {};
