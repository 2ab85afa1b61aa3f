import type { EngineHandlers } from '@/bridge/engine/engineApi';
import type { ArticleOperations } from '@/bridge/engine/articleOperations';

export const articleHandlers: EngineHandlers<keyof ArticleOperations> = {};
