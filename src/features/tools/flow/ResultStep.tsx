import type { ReactNode } from 'react';

import type { ScreenResult } from './useToolRun';
import { NoTextResult } from '../export/NoTextResult';
import { PngResult } from '../export/PngResult';
import { TextResult } from '../export/TextResult';
import { ZipResult } from '../export/ZipResult';
import { ProtectResult } from '../protect/ProtectResult';
import { SplitResult } from '../split/SplitResult';

interface ResultStepProps {
  result: ScreenResult;
  outputPassword: string | undefined;
  /** Returns from an export to its options. */
  onBack: () => void;
}

export function ResultStep({ result, outputPassword, onBack }: ResultStepProps): ReactNode {
  switch (result.type) {
    case 'split':
      return <SplitResult documents={result.documents} password={outputPassword} />;
    case 'protected':
      return <ProtectResult {...result} />;
    case 'text':
      return <TextResult {...result} onBack={onBack} />;
    case 'noText':
      return <NoTextResult onBack={onBack} />;
    case 'png':
      return <PngResult {...result} onBack={onBack} />;
    case 'zip':
      return <ZipResult {...result} onBack={onBack} />;
  }
}
