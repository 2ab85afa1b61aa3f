import type { Annotation } from '@/domain/annotation';

interface Revision {
  annotations: Annotation[];
  /** The page on which this revision differs from its neighbour. */
  pageNumber: number;
}

export interface AnnotationHistory {
  annotations: Annotation[];
  /** The page on screen. Undo and redo go to the page that they change. */
  pageNumber: number;
  undoStack: Revision[];
  redoStack: Revision[];
}

export type HistoryAction =
  | { type: 'add' | 'replace'; annotation: Annotation }
  | { type: 'remove'; ids: string[] }
  | { type: 'goToPage'; pageNumber: number }
  | { type: 'undo' | 'redo' };

export function createHistory(annotations: Annotation[], pageNumber: number): AnnotationHistory {
  return { annotations, pageNumber, undoStack: [], redoStack: [] };
}

function commitChange(history: AnnotationHistory, annotations: Annotation[]): AnnotationHistory {
  const { pageNumber } = history;
  const undoStack = [...history.undoStack, { annotations: history.annotations, pageNumber }];
  return { annotations, pageNumber, undoStack, redoStack: [] };
}

function restoreRevision(
  history: AnnotationHistory,
  sourceStack: 'undoStack' | 'redoStack',
  targetStack: 'undoStack' | 'redoStack',
): AnnotationHistory {
  const revision = history[sourceStack].at(-1);
  if (!revision) return history;
  return {
    ...history,
    ...revision,
    [sourceStack]: history[sourceStack].slice(0, -1),
    [targetStack]: [...history[targetStack], { ...revision, annotations: history.annotations }],
  };
}

export function reduceHistory(
  history: AnnotationHistory,
  action: HistoryAction,
): AnnotationHistory {
  const { annotations } = history;
  switch (action.type) {
    case 'add':
      return commitChange(history, [...annotations, action.annotation]);
    case 'replace':
      return commitChange(
        history,
        annotations.map((item) => (item.id === action.annotation.id ? action.annotation : item)),
      );
    case 'remove': {
      const remaining = annotations.filter(({ id }) => !action.ids.includes(id));
      return remaining.length < annotations.length ? commitChange(history, remaining) : history;
    }
    case 'goToPage':
      return { ...history, pageNumber: action.pageNumber };
    case 'undo':
      return restoreRevision(history, 'undoStack', 'redoStack');
    case 'redo':
      return restoreRevision(history, 'redoStack', 'undoStack');
  }
}
