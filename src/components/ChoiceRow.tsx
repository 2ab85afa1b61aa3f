import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { SelectionIndicator } from './SelectionIndicator';

interface ChoiceRowProps extends Omit<ListRowProps, 'role' | 'trailing' | 'hasChevron'> {
  kind?: 'single' | 'multiple';
  isSelected: boolean;
  onPress: () => void;
}

/** A ListRow that acts as a radio button or a checkbox. */
export function ChoiceRow({ kind = 'single', isSelected, ...rowProps }: ChoiceRowProps): ReactNode {
  return (
    <ListRow
      iconColor={isSelected ? 'primary' : 'textSecondary'}
      {...rowProps}
      role={kind === 'single' ? 'radio' : 'checkbox'}
      aria-checked={isSelected}
      trailing={<SelectionIndicator kind={kind} isSelected={isSelected} />}
    />
  );
}
