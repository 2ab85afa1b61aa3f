import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextPromptSheet } from '@/components/TextPromptSheet';
import { ToggleChip } from '@/components/ToggleChip';
import type { Label } from '@/domain/library';
import { LABEL_COLORS } from '@/theme/labelColors';
import { spacing } from '@/theme/metrics';

import { useLabels } from '../libraryQueries';

interface LabelFormSheetProps {
  isOpen: boolean;
  /** The label to edit; undefined for a new label. */
  label?: Label;
  /** An error that it throws is shown below the field. The caller closes the sheet. */
  onSave: (values: Omit<Label, 'id'>) => Promise<void>;
  onClose: () => void;
}

function getDefaultColor(labelCount: number): string {
  return (LABEL_COLORS[labelCount % LABEL_COLORS.length] ?? LABEL_COLORS[0]).color;
}

export function LabelFormSheet({ isOpen, label, onSave, onClose }: LabelFormSheetProps): ReactNode {
  const labelCount = useLabels()?.length ?? 0;
  const [pickedColor, setPickedColor] = useState<string | null>(null);
  if (!isOpen && pickedColor !== null) setPickedColor(null);
  const selectedColor = pickedColor ?? label?.color ?? getDefaultColor(labelCount);

  return (
    <TextPromptSheet
      isOpen={isOpen}
      title={label ? 'Edit label' : 'New label'}
      label="Label name"
      placeholder="Label name"
      initialValue={label?.name}
      submitLabel={label ? 'Save' : 'Create'}
      onSubmit={(name) => onSave({ name, color: selectedColor })}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Colour" style={styles.colors}>
        {LABEL_COLORS.map(({ name, color }) => (
          <ToggleChip
            key={color}
            role="radio"
            shape="block"
            label={name}
            dotColor={color}
            isSelected={color === selectedColor}
            onPress={() => setPickedColor(color)}
            style={styles.color}
          />
        ))}
      </View>
    </TextPromptSheet>
  );
}

const styles = StyleSheet.create({
  colors: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  color: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
