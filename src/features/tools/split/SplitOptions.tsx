import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { InlineNotice } from '@/components/InlineNotice';
import { SegmentedPicker, type SegmentOption } from '@/components/SegmentedPicker';
import { formatCount } from '@/domain/formatCount';
import { listAllPageNumbers } from '@/domain/pageRanges';
import { extractPages, splitDocument } from '@/services/tools/selectPages';
import { spacing } from '@/theme/metrics';

import { STAYS_PROTECTED_MESSAGE } from '../flow/protectionMessages';
import type { SingleInputOptionsProps } from '../flow/toolOperation';
import { createAllPagesPreset } from '../pages/PageRangeField';
import { PageSelectionScreen, type PageSelection } from '../pages/PageSelectionScreen';

type SplitMode = 'split' | 'extract';

const MODE_OPTIONS: SegmentOption<SplitMode>[] = [
  { value: 'split', label: 'Split by ranges' },
  { value: 'extract', label: 'Extract pages' },
];

export function SplitOptions({ input, onChooseInput, onRun }: SingleInputOptionsProps): ReactNode {
  const [mode, setMode] = useState<SplitMode>('split');
  const isSplit = mode === 'split';
  const preset = isSplit
    ? { label: 'Every page', text: listAllPageNumbers(input.pageCount).join(',') }
    : createAllPagesPreset(input.pageCount);

  function describeOutput({ ranges, pageNumbers }: PageSelection): string {
    return isSplit
      ? `Makes ${formatCount(ranges.length, 'PDF')}, one for each range.`
      : `Makes one PDF of ${formatCount(pageNumbers.length, 'page')}.`;
  }

  function runSplit({ ranges, pageNumbers }: PageSelection): void {
    onRun(async (services, task) =>
      isSplit && ranges.length > 1
        ? { type: 'split', documents: await splitDocument(services, { input, ranges }, task) }
        : {
            type: 'document',
            document: await extractPages(services, { input, pageNumbers }, task),
          },
    );
  }

  return (
    <PageSelectionScreen
      input={input}
      preset={preset}
      notice={
        input.encrypted && <InlineNotice icon={LockKeyhole} message={STAYS_PROTECTED_MESSAGE} />
      }
      submitLabel={isSplit ? 'Split' : 'Extract'}
      describeOutput={describeOutput}
      onChooseInput={onChooseInput}
      onSubmit={runSplit}
    >
      <SegmentedPicker
        label="Method"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
        style={styles.modePicker}
      />
    </PageSelectionScreen>
  );
}

const styles = StyleSheet.create({
  modePicker: { marginTop: spacing.lg },
});
