import type { EngineHandlers } from '@/bridge/engine/engineApi';
import type { AnnotationOperations } from '@/bridge/engine/annotationOperations';

export const annotationHandlers: EngineHandlers<keyof AnnotationOperations> = {};
