import { createAnnotation } from '@test/support/createAnnotation';

import { createHistory, reduceHistory, type HistoryAction } from './annotationHistory';

const note = createAnnotation({ kind: 'note', text: 'First' });
const ink = createAnnotation({ page: 2 });

function applyActions(...actions: HistoryAction[]) {
  return actions.reduce(reduceHistory, createHistory([note], 1));
}

it('returns to the page of the change that it undoes', () => {
  const history = applyActions(
    { type: 'goToPage', pageNumber: 2 },
    { type: 'add', annotation: ink },
    { type: 'goToPage', pageNumber: 3 },
    { type: 'undo' },
  );
  expect(history).toMatchObject({ annotations: [note], pageNumber: 2 });
});

it('restores an erased annotation', () => {
  expect(applyActions({ type: 'remove', ids: [note.id] }, { type: 'undo' }).annotations).toEqual([
    note,
  ]);
});

it('redoes an edit of a note', () => {
  const annotation = { ...note, text: 'Second' };
  const history = applyActions({ type: 'replace', annotation }, { type: 'undo' }, { type: 'redo' });
  expect(history.annotations).toEqual([annotation]);
});

it('has nothing to redo after a new change', () => {
  const history = applyActions(
    { type: 'remove', ids: [note.id] },
    { type: 'undo' },
    { type: 'add', annotation: ink },
  );
  expect(history.redoStack).toEqual([]);
});

it('records no step for erasing what is already gone', () => {
  expect(applyActions({ type: 'remove', ids: [ink.id] }).undoStack).toEqual([]);
});
