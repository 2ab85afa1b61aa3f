import { useCallback, useState } from 'react';

interface HistoryEntry<Value> {
  value: Value;
  previous: HistoryEntry<Value> | null;
}

interface EditHistory<Value> {
  value: Value;
  canUndo: boolean;
  applyEdit: (edit: (value: Value) => Value) => void;
  undoEdit: () => void;
}

export function useEditHistory<Value>(createInitialValue: () => Value): EditHistory<Value> {
  const [entry, setEntry] = useState<HistoryEntry<Value>>(() => ({
    value: createInitialValue(),
    previous: null,
  }));
  const applyEdit = useCallback(
    (edit: (value: Value) => Value) =>
      setEntry((previous) => ({ value: edit(previous.value), previous })),
    [],
  );

  return {
    value: entry.value,
    canUndo: entry.previous !== null,
    applyEdit,
    undoEdit: () => setEntry((current) => current.previous ?? current),
  };
}
