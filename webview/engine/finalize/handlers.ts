import type { EngineHandlers } from '@/bridge/engine/engineApi';
import type { FinalizeOperations } from '@/bridge/engine/finalizeOperations';

export const finalizeHandlers: EngineHandlers<keyof FinalizeOperations> = {};
