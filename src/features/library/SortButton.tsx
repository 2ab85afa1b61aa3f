import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import { useState, type ReactNode } from 'react';

import { Card } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ModalSheet } from '@/components/ModalSheet';
import { TextButton } from '@/components/TextButton';
import type { SortOrder } from '@/domain/libraryQuery';

import { setSortOrder, useLibraryStore } from './libraryStore';

const SORT_ORDERS: SortOrder[] = [
  { field: 'date', direction: 'descending' },
  { field: 'date', direction: 'ascending' },
  { field: 'name', direction: 'ascending' },
  { field: 'name', direction: 'descending' },
  { field: 'size', direction: 'descending' },
  { field: 'size', direction: 'ascending' },
];

const SORT_LABELS = {
  date: { descending: 'Newest first', ascending: 'Oldest first' },
  name: { ascending: 'Name, A to Z', descending: 'Name, Z to A' },
  size: { descending: 'Largest first', ascending: 'Smallest first' },
};

function getSortLabel({ field, direction }: SortOrder): string {
  return SORT_LABELS[field][direction];
}

export function SortButton(): ReactNode {
  const currentOrder = useLibraryStore(({ sortOrder }) => sortOrder);
  const currentLabel = getSortLabel(currentOrder);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectSortOrder(sortOrder: SortOrder): void {
    setSortOrder(sortOrder);
    setIsSheetOpen(false);
  }

  return (
    <>
      <TextButton
        size="small"
        icon={currentOrder.direction === 'descending' ? ArrowDownWideNarrow : ArrowUpNarrowWide}
        label={currentLabel}
        aria-label={`Sort: ${currentLabel}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <ModalSheet isOpen={isSheetOpen} title="Sort by" onClose={() => setIsSheetOpen(false)}>
        <Card role="radiogroup">
          {SORT_ORDERS.map((sortOrder, index) => (
            <ChoiceRow
              key={getSortLabel(sortOrder)}
              title={getSortLabel(sortOrder)}
              isSelected={getSortLabel(sortOrder) === currentLabel}
              hasSeparator={index > 0}
              onPress={() => selectSortOrder(sortOrder)}
            />
          ))}
        </Card>
      </ModalSheet>
    </>
  );
}
