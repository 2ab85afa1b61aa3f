import { useState, type ReactNode } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PageCounter } from '@/components/PageCounter';
import type { SizeMm } from '@/domain/layout';

import type { CropRect } from './cropGeometry';

interface CropSizeLabelProps extends SizeMm {
  cropRect: CropRect;
  liveRect: SharedValue<CropRect>;
}

function formatCropSize(
  { left, top, right, bottom }: CropRect,
  widthMm: number,
  heightMm: number,
): string {
  'worklet';
  return `${Math.round((right - left) * widthMm)} × ${Math.round((bottom - top) * heightMm)} mm`;
}

/** The only part of the editor that renders during a drag. */
export function CropSizeLabel({
  cropRect,
  liveRect,
  widthMm,
  heightMm,
}: CropSizeLabelProps): ReactNode {
  const [text, setText] = useState(() => formatCropSize(cropRect, widthMm, heightMm));
  useAnimatedReaction(
    () => formatCropSize(liveRect.get(), widthMm, heightMm),
    (currentText, previousText) => {
      if (previousText !== null && currentText !== previousText) scheduleOnRN(setText, currentText);
    },
  );
  return <PageCounter text={text} placement="inline" />;
}
