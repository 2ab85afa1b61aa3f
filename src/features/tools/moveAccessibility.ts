import { AccessibilityInfo, type AccessibilityProps } from 'react-native';

import { listMoveActions } from './moveItem';

/** Returns the props that let a screen reader move the item at `index` without dragging. */
export function getMoveAccessibilityProps(
  index: number,
  itemCount: number,
  onMove: (fromIndex: number, toIndex: number) => void,
): AccessibilityProps {
  const actions = listMoveActions(index, itemCount).filter(({ toIndex }) => toIndex !== index);
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) => {
      const action = actions.find(({ name }) => name === nativeEvent.actionName);
      if (action) onMove(index, action.toIndex);
    },
  };
}

export function announceMove(toIndex: number, itemCount: number): void {
  AccessibilityInfo.announceForAccessibility(`Moved to position ${toIndex + 1} of ${itemCount}`);
}
