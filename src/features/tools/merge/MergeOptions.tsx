import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { FooterBar } from '@/components/FooterBar';
import { InlineNotice } from '@/components/InlineNotice';
import { formatCount } from '@/domain/formatCount';
import { mergeDocuments } from '@/services/tools/mergeDocuments';

import type { MultipleInputOptionsProps } from '../flow/toolOperation';
import { InputListScreen } from '../inputs/InputListScreen';

export function MergeOptions({ onRun, ...listProps }: MultipleInputOptionsProps): ReactNode {
  const { inputs } = listProps;
  const pageCount = inputs.reduce((sum, input) => sum + input.pageCount, 0);
  const encryptedInput = inputs.find((input) => input.encrypted);
  const canMerge = inputs.length > 1;

  function runMerge(): void {
    onRun(async (services, task) => ({
      type: 'document',
      document: await mergeDocuments(services, { inputs }, task),
    }));
  }

  return (
    <InputListScreen
      {...listProps}
      summary={`${formatCount(inputs.length, 'PDF')} · ${formatCount(pageCount, 'page')}`}
      notice={
        encryptedInput && (
          <InlineNotice
            icon={LockKeyhole}
            message={`The merged PDF stays protected with the password of “${encryptedInput.title}”.`}
          />
        )
      }
      footer={
        <FooterBar caption={canMerge ? null : 'Add another PDF to continue.'}>
          <Button label="Merge" disabled={!canMerge} onPress={runMerge} />
        </FooterBar>
      }
    />
  );
}
