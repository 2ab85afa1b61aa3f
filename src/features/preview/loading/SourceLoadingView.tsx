import { useEffect, useState, type ReactNode } from 'react';

import { ProgressView } from '@/components/ProgressView';
import type { ConversionSourceType } from '@/domain/conversionJob';

import { ProgressLine } from './ProgressLine';

/** Most sources are ready sooner, and then no progress screen flashes. */
const PROGRESS_DELAY_MS = 700;

const INITIAL_FRACTION = 0.05;

const TITLES: Record<ConversionSourceType, string> = {
  url: 'Opening the address',
  file: 'Preparing your file',
  code: 'Preparing your HTML',
};

interface SourceLoadingViewProps {
  sourceType: ConversionSourceType;
  fraction: number | undefined;
  onCancel: () => void;
}

export function SourceLoadingView({
  sourceType,
  fraction,
  onCancel,
}: SourceLoadingViewProps): ReactNode {
  const [isDelayOver, setIsDelayOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDelayOver(true), PROGRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isDelayOver) return <ProgressLine fraction={INITIAL_FRACTION} />;
  return <ProgressView title={TITLES[sourceType]} fraction={fraction} onCancel={onCancel} />;
}
