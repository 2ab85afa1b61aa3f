import type { AnnotationOperations } from '@/bridge/engine/annotationOperations';
import type { EngineHandlers } from '@/bridge/engine/engineApi';

import { addAnnotations } from './addAnnotations';
import { detachAnnotations } from './detachAnnotations';
import { listNotes } from './listNotes';
import { readTextLines } from './readTextLines';

export const annotationHandlers: EngineHandlers<keyof AnnotationOperations> = {
  addAnnotations,
  detachAnnotations,
  listNotes,
  readTextLines,
};
