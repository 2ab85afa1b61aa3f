import type { EngineHandlers } from '@/bridge/engine/engineApi';
import type { ImportOperations } from '@/bridge/engine/importOperations';

export const importHandlers: EngineHandlers<keyof ImportOperations> = {};
