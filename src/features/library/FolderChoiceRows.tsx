import Folder from 'lucide-react-native/icons/folder';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';

import { ChoiceRow } from '@/components/ChoiceRow';

import type { FolderOption } from './useFolderOptions';

interface FolderChoiceRowsProps {
  options: FolderOption[];
  /** Null selects Unfiled; undefined selects no row. */
  selectedId: string | null | undefined;
  /** Draws a separator above the first row too. */
  followsRow?: boolean;
  onSelect: (option: FolderOption) => void;
}

export function FolderChoiceRows({
  options,
  selectedId,
  followsRow = false,
  onSelect,
}: FolderChoiceRowsProps): ReactNode {
  return options.map((option, index) => (
    <ChoiceRow
      key={option.id ?? 'unfiled'}
      icon={option.id === null ? Inbox : Folder}
      title={option.name}
      value={String(option.documentCount)}
      isSelected={option.id === selectedId}
      hasSeparator={followsRow || index > 0}
      onPress={() => onSelect(option)}
    />
  ));
}
