import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ModalSheet } from '@/components/ModalSheet';
import { showErrorToast } from '@/components/toasts';
import type { Label } from '@/domain/library';
import { useServices } from '@/runtime/RuntimeProvider';
import { useStorageQuery } from '@/runtime/useStorageQuery';

import { useLabels } from '../libraryQueries';
import { LabelFormSheet } from '../organize/LabelFormSheet';
import { LabelMarker } from '../organize/LabelMarker';
import { NoLabelsRow } from '../organize/NoLabelsRow';

interface DocumentLabelsSheetProps {
  isOpen: boolean;
  documentId: string;
  onClose: () => void;
}

/** Each change is saved at once, so dismissing the sheet loses nothing. */
export function DocumentLabelsSheet({
  isOpen,
  documentId,
  onClose,
}: DocumentLabelsSheetProps): ReactNode {
  const services = useServices();
  const labels = useLabels();
  const { data: documentLabels = [] } = useStorageQuery(['documentLabels', documentId], () =>
    services.labels.listDocumentLabels(documentId),
  );
  const assignedIds = new Set(documentLabels.map(({ id }) => id));
  const [isCreatingLabel, setIsCreatingLabel] = useState(false);

  function toggleLabel(labelId: string): void {
    const update = assignedIds.has(labelId)
      ? services.labels.removeDocumentLabel(documentId, labelId)
      : services.labels.addDocumentLabel(documentId, labelId);
    update.catch(showErrorToast);
  }

  async function createLabel(values: Omit<Label, 'id'>): Promise<void> {
    const label = await services.labels.createLabel(values);
    setIsCreatingLabel(false);
    toggleLabel(label.id);
  }

  return (
    <>
      <ModalSheet
        isOpen={isOpen && !isCreatingLabel}
        title="Labels"
        onClose={onClose}
        footer={
          <ButtonRow>
            <Button label="New label" variant="tinted" onPress={() => setIsCreatingLabel(true)} />
            <Button label="Done" onPress={onClose} />
          </ButtonRow>
        }
      >
        <Card>
          {labels?.length === 0 && <NoLabelsRow />}
          {labels?.map(({ id, name, color }, index) => (
            <ChoiceRow
              key={id}
              kind="multiple"
              leading={<LabelMarker color={color} />}
              title={name}
              isSelected={assignedIds.has(id)}
              hasSeparator={index > 0}
              onPress={() => toggleLabel(id)}
            />
          ))}
        </Card>
      </ModalSheet>
      <LabelFormSheet
        isOpen={isOpen && isCreatingLabel}
        onSave={createLabel}
        onClose={() => setIsCreatingLabel(false)}
      />
    </>
  );
}
