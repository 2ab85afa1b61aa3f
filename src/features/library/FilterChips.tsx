import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Folder from 'lucide-react-native/icons/folder';
import Folders from 'lucide-react-native/icons/folders';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ChipRow } from '@/components/ChipRow';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ModalSheet } from '@/components/ModalSheet';
import { ToggleChip } from '@/components/ToggleChip';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

import { FolderChoiceRows } from './FolderChoiceRows';
import { useLabels } from './libraryQueries';
import { updateFilter, useLibraryStore } from './libraryStore';
import { useFolderOptions } from './useFolderOptions';

const ALL_FOLDERS_NAME = 'All folders';

/** The folder selector, followed by one toggle for each label. */
export function FilterChips(): ReactNode {
  const styles = useStyles();
  const { folderId, labelIds = [] } = useLibraryStore(({ filter }) => filter);
  const folderOptions = useFolderOptions();
  const labels = useLabels() ?? [];
  const [isFolderSheetOpen, setIsFolderSheetOpen] = useState(false);
  const folderName = folderOptions.find(({ id }) => id === folderId)?.name ?? ALL_FOLDERS_NAME;

  function selectFolder(selectedId: string | null | undefined): void {
    updateFilter({ folderId: selectedId });
    setIsFolderSheetOpen(false);
  }

  function toggleLabel(labelId: string): void {
    const otherIds = labelIds.filter((id) => id !== labelId);
    updateFilter({ labelIds: labelIds.includes(labelId) ? otherIds : [...otherIds, labelId] });
  }

  return (
    <>
      <ChipRow style={styles.chips}>
        <ToggleChip
          role="button"
          label={folderName}
          aria-label={`Folder: ${folderName}`}
          icon={Folder}
          trailingIcon={ChevronDown}
          isSelected={folderId !== undefined}
          onPress={() => setIsFolderSheetOpen(true)}
        />
        {labels.length > 0 && <View style={styles.divider} />}
        {labels.map(({ id, name, color }) => (
          <ToggleChip
            key={id}
            label={name}
            dotColor={color}
            isSelected={labelIds.includes(id)}
            onPress={() => toggleLabel(id)}
          />
        ))}
      </ChipRow>
      <ModalSheet
        isOpen={isFolderSheetOpen}
        title="Show folder"
        onClose={() => setIsFolderSheetOpen(false)}
      >
        <Card role="radiogroup">
          <ChoiceRow
            icon={Folders}
            title={ALL_FOLDERS_NAME}
            isSelected={folderId === undefined}
            onPress={() => selectFolder(undefined)}
          />
          <FolderChoiceRows
            options={folderOptions}
            selectedId={folderId}
            followsRow
            onSelect={({ id }) => selectFolder(id)}
          />
        </Card>
      </ModalSheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chips: { marginBottom: -spacing.xs },
  divider: { width: 1, height: 20, backgroundColor: colors.border },
}));
