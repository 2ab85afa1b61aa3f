import type { ReactNode } from 'react';

import { formatCount } from '@/domain/formatCount';
import { exportText } from '@/services/tools/exportText';

import { ExportPagesScreen } from './ExportPagesScreen';
import type { SingleInputOptionsProps } from '../flow/toolOperation';
import type { PageSelection } from '../pages/PageSelectionScreen';

export function TextOptions({ input, onChooseInput, onRun }: SingleInputOptionsProps): ReactNode {
  function exportPageText({ pageNumbers }: PageSelection): void {
    onRun(async (services, task) => {
      const output = await exportText(services, { input, pageNumbers }, task);
      if (output.characterCount > 0) return { type: 'text', output };
      await services.fileSystem.deleteDirectory(output.directoryUri);
      return { type: 'noText' };
    });
  }

  return (
    <ExportPagesScreen
      input={input}
      submitLabel="Export text"
      describeOutput={({ pageNumbers }) =>
        `Makes one text file from ${formatCount(pageNumbers.length, 'page')}.`
      }
      onChooseInput={onChooseInput}
      onSubmit={exportPageText}
    />
  );
}
