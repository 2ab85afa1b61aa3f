import type { EngineHandlers } from '@/bridge/engine/engineApi';
import type { FinalizeOperations } from '@/bridge/engine/finalizeOperations';

import { finalizePdf } from './finalizePdf';

export const finalizeHandlers: EngineHandlers<keyof FinalizeOperations> = { finalizePdf };
