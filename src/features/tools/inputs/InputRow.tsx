import type { ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';

import { DocumentRow } from '@/components/DocumentRow';
import { formatDocumentSummary } from '@/domain/formatDocument';
import { useThumbnailUri } from '@/features/library/useThumbnailUri';
import type { ToolInput } from '@/services/tools/toolInput';

import { usePageImage } from '../pages/usePageImage';

const THUMBNAIL_WIDTH = 42;

interface InputRowProps extends AccessibilityProps {
  input: ToolInput;
  control: ReactNode;
}

export function InputRow({ input, ...rowProps }: InputRowProps): ReactNode {
  const storedThumbnailUri = useThumbnailUri(input.document);
  const needsRendering = !input.document && !input.encrypted;
  const { data: firstPage } = usePageImage(needsRendering ? input : null, 1, THUMBNAIL_WIDTH);

  return (
    <DocumentRow
      {...rowProps}
      accessible
      title={input.title}
      titleLineCount={2}
      caption={formatDocumentSummary(input)}
      thumbnailUri={storedThumbnailUri ?? firstPage?.dataUri}
      isLocked={input.encrypted}
    />
  );
}
