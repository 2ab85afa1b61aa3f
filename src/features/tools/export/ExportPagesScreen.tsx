import type { ComponentProps, ReactNode } from 'react';

import { InlineNotice } from '@/components/InlineNotice';

import { UNPROTECTED_EXPORT_MESSAGE } from '../flow/protectionMessages';
import { createAllPagesPreset } from '../pages/PageRangeField';
import { PageSelectionScreen } from '../pages/PageSelectionScreen';

type ExportPagesScreenProps = Omit<
  ComponentProps<typeof PageSelectionScreen>,
  'preset' | 'initialText' | 'notice'
>;

/** A page selection that starts with all pages, for an output that cannot be encrypted. */
export function ExportPagesScreen(screenProps: ExportPagesScreenProps): ReactNode {
  const { pageCount, encrypted } = screenProps.input;
  const preset = createAllPagesPreset(pageCount);
  return (
    <PageSelectionScreen
      {...screenProps}
      preset={preset}
      initialText={preset.text}
      notice={encrypted && <InlineNotice tone="warning" message={UNPROTECTED_EXPORT_MESSAGE} />}
    />
  );
}
