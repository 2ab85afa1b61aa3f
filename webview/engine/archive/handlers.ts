import type { EngineHandlers } from '@/bridge/engine/engineApi';
import type { ImportOperations } from '@/bridge/engine/importOperations';

import { inspectSource } from '../source/inspectSource';
import { prepareSource } from '../source/prepareSource';

export const importHandlers: EngineHandlers<keyof ImportOperations> = {
  inspectSource,
  prepareSource,
};
