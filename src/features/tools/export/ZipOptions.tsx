import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { FooterBar } from '@/components/FooterBar';
import { InlineNotice } from '@/components/InlineNotice';
import { formatCount } from '@/domain/formatCount';
import { formatSize } from '@/domain/formatSize';
import { exportZip } from '@/services/tools/exportZip';

import type { MultipleInputOptionsProps } from '../flow/toolOperation';
import { InputListScreen } from '../inputs/InputListScreen';

export function ZipOptions({ onRun, ...listProps }: MultipleInputOptionsProps): ReactNode {
  const { inputs } = listProps;
  const sizeBytes = inputs.reduce((sum, input) => sum + input.sizeBytes, 0);

  function createZip(): void {
    onRun(async (services, task) => ({
      type: 'zip',
      output: await exportZip(services, { inputs }, task),
    }));
  }

  return (
    <InputListScreen
      {...listProps}
      summary={`${formatCount(inputs.length, 'PDF')} · ${formatSize(sizeBytes)}`}
      notice={
        inputs.some((input) => input.encrypted) && (
          <InlineNotice icon={LockKeyhole} message="Protected PDFs keep their passwords." />
        )
      }
      footer={
        <FooterBar>
          <Button label="Make ZIP" onPress={createZip} />
        </FooterBar>
      }
    />
  );
}
