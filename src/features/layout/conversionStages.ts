import { MODE_LABELS } from '@/components/modeOptions';
import type { ConversionJob } from '@/domain/conversionJob';
import type { LayoutSettings } from '@/domain/layout';
import type { RenderStage } from '@/services/conversion/renderCapture';

/** Indices into the result of `getStageLabels`. Index 0 is complete before rendering starts. */
export const STAGE_INDICES: Record<RenderStage, number> = {
  layout: 1,
  print: 2,
  finalize: 3,
  save: 4,
};

export function getStageLabels(
  { mode, layout }: ConversionJob,
  activeStage: RenderStage,
): string[] {
  return [
    'Page loaded',
    activeStage === 'layout'
      ? `Applying ${MODE_LABELS[mode]} mode`
      : `${MODE_LABELS[mode]} mode applied`,
    'Rendering pages',
    getFinalizeLabel(layout),
    'Saving to Library',
  ];
}

function getFinalizeLabel({ numbering, watermarkText }: LayoutSettings): string {
  const stampNames = [
    numbering !== 'none' && 'numbers',
    watermarkText.trim() !== '' && 'watermark',
  ].filter(Boolean);
  return stampNames.length > 0 ? `Adding ${stampNames.join(' and ')}` : 'Finishing pages';
}
