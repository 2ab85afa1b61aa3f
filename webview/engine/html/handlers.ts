import type { EngineHandlers } from '@/bridge/engine/engineApi';
import type { HtmlOperations } from '@/bridge/engine/htmlOperations';

import { createSnapshot } from './createSnapshot';
import { listResources } from './listResources';

export const htmlHandlers: EngineHandlers<keyof HtmlOperations> = { listResources, createSnapshot };
