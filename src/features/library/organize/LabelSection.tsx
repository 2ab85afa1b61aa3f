import { useState, type ReactNode } from 'react';

import type { Label } from '@/domain/library';
import { useServices } from '@/runtime/RuntimeProvider';

import { useLabels } from '../libraryQueries';
import { LabelFormSheet } from './LabelFormSheet';
import { LabelMarker } from './LabelMarker';
import { NameMenuSheet } from './NameMenuSheet';
import { NameRow } from './NameRow';
import { NameSection } from './NameSection';
import { NoLabelsRow } from './NoLabelsRow';

interface SheetState {
  openSheet: 'menu' | 'form' | null;
  /** Undefined while a new label is being named. */
  label?: Label;
}

export function LabelSection(): ReactNode {
  const { labels } = useServices();
  const labelItems = useLabels();
  const [{ openSheet, label }, setSheetState] = useState<SheetState>({ openSheet: null });
  const closeSheet = (): void => setSheetState({ openSheet: null, label });

  async function saveLabel(values: Omit<Label, 'id'>): Promise<void> {
    await (label ? labels.updateLabel({ id: label.id, ...values }) : labels.createLabel(values));
    closeSheet();
  }

  return (
    <>
      <NameSection
        title="Labels"
        createLabel="New label"
        footnote="A document has one folder and any number of labels."
        isLoading={labelItems === undefined}
        onCreate={() => setSheetState({ openSheet: 'form' })}
      >
        {labelItems?.length === 0 && <NoLabelsRow />}
        {labelItems?.map((item, index) => (
          <NameRow
            key={item.id}
            leading={<LabelMarker color={item.color} />}
            title={item.name}
            documentCount={item.documentCount}
            filter={{ labelIds: [item.id] }}
            hasSeparator={index > 0}
            onOpenMenu={() => setSheetState({ openSheet: 'menu', label: item })}
          />
        ))}
      </NameSection>
      <LabelFormSheet
        isOpen={openSheet === 'form'}
        label={label}
        onSave={saveLabel}
        onClose={closeSheet}
      />
      {label && (
        <NameMenuSheet
          isOpen={openSheet === 'menu'}
          name={label.name}
          editLabel="Rename or change colour"
          deletionMessage="The documents with this label are kept, and lose only the label."
          onEdit={() => setSheetState({ openSheet: 'form', label })}
          onDelete={() => labels.deleteLabel(label.id)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
