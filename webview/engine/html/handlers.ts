import type { EngineHandlers } from '@/bridge/engine/engineApi';
import type { HtmlOperations } from '@/bridge/engine/htmlOperations';

export const htmlHandlers: EngineHandlers<keyof HtmlOperations> = {};
