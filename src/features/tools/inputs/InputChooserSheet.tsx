import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ModalSheet } from '@/components/ModalSheet';
import { SearchField } from '@/components/SearchField';
import { useAsyncAction } from '@/components/useAsyncAction';
import { formatCount } from '@/domain/formatCount';
import type { ToolId } from '@/domain/routes';
import { useAdapters } from '@/runtime/RuntimeProvider';
import type { ToolInput } from '@/services/tools/toolInput';
import { spacing } from '@/theme/metrics';

import { acceptsMultipleInputs, TOOLS } from '../toolCatalog';
import { DocumentChoiceList } from './DocumentChoiceList';
import type { InputSelection } from './openSelection';

interface InputChooserProps {
  toolId: ToolId;
  /** A tool that takes several inputs does not offer these again. */
  currentInputs?: ToolInput[];
  /** The caller closes the sheet. */
  onConfirm: (selection: InputSelection) => void;
}

interface InputChooserSheetProps extends InputChooserProps {
  isOpen: boolean;
  onClose: () => void;
}

export function InputChooserSheet({
  isOpen,
  onClose,
  ...chooserProps
}: InputChooserSheetProps): ReactNode {
  return (
    <ModalSheet
      isOpen={isOpen}
      isFullHeight
      title={TOOLS[chooserProps.toolId].chooserTitle}
      onClose={onClose}
    >
      <InputChooser {...chooserProps} />
    </ModalSheet>
  );
}

function InputChooser({ toolId, currentInputs = [], onConfirm }: InputChooserProps): ReactNode {
  const { documentPicker } = useAdapters();
  const [searchText, setSearchText] = useState('');
  const [documentIds, setDocumentIds] = useState<string[]>([]);
  const allowsMultiple = acceptsMultipleInputs(toolId);
  const keptInputs = allowsMultiple ? currentInputs : [];
  const minCount = Math.max(1, (TOOLS[toolId].minDocumentCount ?? 1) - keptInputs.length);
  const canContinue = documentIds.length >= minCount;

  const filePicking = useAsyncAction(async () => {
    const pickedFiles = await documentPicker.pickFiles({
      mimeType: 'application/pdf',
      allowsMultiple,
    });
    if (pickedFiles.length > 0) onConfirm({ documentIds, pickedFiles });
  });

  function selectDocument(documentId: string): void {
    // The keyboard would cover the Continue button.
    Keyboard.dismiss();
    if (!allowsMultiple) onConfirm({ documentIds: [documentId], pickedFiles: [] });
    else if (documentIds.includes(documentId))
      setDocumentIds(documentIds.filter((id) => id !== documentId));
    else setDocumentIds([...documentIds, documentId]);
  }

  return (
    <>
      <View style={styles.sources}>
        <SearchField
          label="Search Library"
          placeholder="Search Library"
          background="surfaceMuted"
          value={searchText}
          onChangeText={setSearchText}
          style={styles.searchField}
        />
        <Button
          label="From files"
          variant="tinted"
          size="compact"
          icon={FileUp}
          isLoading={filePicking.isRunning}
          onPress={filePicking.run}
        />
      </View>
      <DocumentChoiceList
        searchText={searchText}
        excludedIds={keptInputs.flatMap((input) => input.document?.id ?? [])}
        selectedIds={allowsMultiple ? documentIds : undefined}
        onSelect={selectDocument}
      />
      {allowsMultiple && (
        <Button
          label={
            canContinue
              ? `Continue with ${formatCount(documentIds.length, 'PDF')}`
              : `Choose at least ${formatCount(minCount, 'PDF')}`
          }
          disabled={!canContinue}
          onPress={() => onConfirm({ documentIds, pickedFiles: [] })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', gap: spacing.sm, marginBottom: -spacing.xs },
  searchField: { flex: 1 },
});
