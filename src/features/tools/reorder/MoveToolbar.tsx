import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import type { ReactNode } from 'react';

import { ToolbarItem } from '@/components/ToolbarItem';

import { FooterToolbar } from '../flow/FooterToolbar';
import { listMoveActions } from '../moveItem';

const TOOLBAR_ITEMS = {
  moveToStart: { icon: ArrowLeftToLine, label: 'To start' },
  moveEarlier: { icon: ArrowLeft, label: 'Earlier' },
  moveLater: { icon: ArrowRight, label: 'Later' },
  moveToEnd: { icon: ArrowRightToLine, label: 'To end' },
};

interface MoveToolbarProps {
  index: number;
  pageCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** Moves the selected page without dragging. */
export function MoveToolbar({ index, pageCount, onMove }: MoveToolbarProps): ReactNode {
  return (
    <FooterToolbar>
      {listMoveActions(index, pageCount).map(({ name, toIndex }) => (
        <ToolbarItem
          key={name}
          {...TOOLBAR_ITEMS[name]}
          disabled={toIndex === index}
          onPress={() => onMove(index, toIndex)}
        />
      ))}
    </FooterToolbar>
  );
}
