import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { useAsyncAction } from '@/components/useAsyncAction';
import type { DocumentListItem } from '@/domain/libraryQuery';
import { useAdapters, useServices } from '@/runtime/RuntimeProvider';
import { shareDocument } from '@/services/documents/shareDocument';

import { DocumentActionSheets } from './actions/DocumentActionSheets';

interface DocumentRowMenuProps {
  isOpen: boolean;
  document: DocumentListItem;
  onClose: () => void;
  /** Starts multi-select without a long press. */
  onSelect: () => void;
}

export function DocumentRowMenu({ onSelect, ...sheetProps }: DocumentRowMenuProps): ReactNode {
  const { document, onClose } = sheetProps;
  const services = useServices();
  const { sharing } = useAdapters();
  const share = useAsyncAction(async () => {
    onClose();
    await shareDocument(services, sharing, document);
  });

  function selectDocument(): void {
    onClose();
    onSelect();
  }

  return (
    <DocumentActionSheets
      {...sheetProps}
      buttons={
        <ButtonRow>
          <Button label="Share" icon={Share} variant="tinted" size="compact" onPress={share.run} />
          <Button
            label="Select"
            icon={CircleCheck}
            variant="tinted"
            size="compact"
            onPress={selectDocument}
          />
        </ButtonRow>
      }
    />
  );
}
