import { randomUUID } from 'node:crypto';

import { INK_COLORS, type Annotation } from '@/domain/annotation';

export function createAnnotation(fields: Partial<Annotation>): Annotation {
  return {
    id: randomUUID(),
    page: 1,
    kind: 'ink',
    points: [[0.5, 0.5]],
    color: INK_COLORS.Red,
    text: null,
    strokeWidth: null,
    ...fields,
  };
}
