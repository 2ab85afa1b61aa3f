import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ModalSheet } from '@/components/ModalSheet';
import { MODE_OPTIONS } from '@/components/modeOptions';
import { useAsyncAction } from '@/components/useAsyncAction';
import type { ConversionMode } from '@/domain/conversionJob';
import { useServices } from '@/runtime/RuntimeProvider';
import { useSettings } from '@/runtime/useSettings';

const MODE_DESCRIPTIONS: Record<ConversionMode, string> = {
  original: 'The page exactly as it looks',
  article: 'The content, without menus or ads',
  select: 'Only the parts you choose',
};

interface DefaultModeSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DefaultModeSheet({ isOpen, onClose }: DefaultModeSheetProps): ReactNode {
  const { settings } = useServices();
  const { defaultMode } = useSettings();
  const save = useAsyncAction(async (mode: ConversionMode) => {
    await settings.updateSettings({ defaultMode: mode });
    onClose();
  });

  return (
    <ModalSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Default mode"
      subtitle="Preview opens in this mode."
    >
      <Card role="radiogroup">
        {MODE_OPTIONS.map(({ value, label, icon }, index) => (
          <ChoiceRow
            key={value}
            icon={icon}
            title={label}
            subtitle={MODE_DESCRIPTIONS[value]}
            isSelected={value === defaultMode}
            hasSeparator={index > 0}
            onPress={() => save.run(value)}
          />
        ))}
      </Card>
    </ModalSheet>
  );
}
