export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

/** Returns the index that the item at `index` has after `moveItem(items, fromIndex, toIndex)`. */
export function getIndexAfterMove(index: number, fromIndex: number, toIndex: number): number {
  if (index === fromIndex) return toIndex;
  if (index > fromIndex && index <= toIndex) return index - 1;
  if (index < fromIndex && index >= toIndex) return index + 1;
  return index;
}

interface MoveAction {
  name: 'moveToStart' | 'moveEarlier' | 'moveLater' | 'moveToEnd';
  label: string;
  /** Equals the item's own index if the move is impossible. */
  toIndex: number;
}

/** Returns the alternatives to dragging the item at `index`. */
export function listMoveActions(index: number, itemCount: number): MoveAction[] {
  const lastIndex = itemCount - 1;
  return [
    { name: 'moveToStart', label: 'Move to start', toIndex: 0 },
    { name: 'moveEarlier', label: 'Move earlier', toIndex: Math.max(0, index - 1) },
    { name: 'moveLater', label: 'Move later', toIndex: Math.min(lastIndex, index + 1) },
    { name: 'moveToEnd', label: 'Move to end', toIndex: lastIndex },
  ];
}
