import { useState, type ReactNode } from 'react';

import { GroupHeading } from '@/components/GroupHeading';
import { SegmentedPicker, type SegmentOption } from '@/components/SegmentedPicker';
import { formatCount } from '@/domain/formatCount';
import type { ImageDpi } from '@/domain/layout';
import { exportPng } from '@/services/tools/exportPng';

import { ExportPagesScreen } from './ExportPagesScreen';
import type { SingleInputOptionsProps } from '../flow/toolOperation';
import type { PageSelection } from '../pages/PageSelectionScreen';

const DPI_OPTIONS: SegmentOption<ImageDpi>[] = [
  { value: 72, label: '72 dpi' },
  { value: 150, label: '150 dpi' },
  { value: 300, label: '300 dpi' },
];

const DPI_CAPTIONS: Record<ImageDpi, string> = {
  72: 'Smallest files',
  150: 'Good on a screen',
  300: 'Sharp enough to print',
};

function describeOutput({ pageNumbers }: PageSelection): string {
  return pageNumbers.length === 1
    ? 'Makes one image.'
    : `Makes ${formatCount(pageNumbers.length, 'image')}, shared as one ZIP.`;
}

export function PngOptions({ input, onChooseInput, onRun }: SingleInputOptionsProps): ReactNode {
  const [dpi, setDpi] = useState<ImageDpi>(150);

  function exportImages({ pageNumbers }: PageSelection): void {
    onRun(async (services, task) => ({
      type: 'png',
      output: await exportPng(services, { input, pageNumbers, dpi }, task),
      requestedDpi: dpi,
    }));
  }

  return (
    <ExportPagesScreen
      input={input}
      submitLabel="Export PNG"
      describeOutput={describeOutput}
      onChooseInput={onChooseInput}
      onSubmit={exportImages}
    >
      <GroupHeading title="Resolution" caption={DPI_CAPTIONS[dpi]} />
      <SegmentedPicker label="Resolution" options={DPI_OPTIONS} value={dpi} onChange={setDpi} />
    </ExportPagesScreen>
  );
}
