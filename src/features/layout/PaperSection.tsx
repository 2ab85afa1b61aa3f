import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { GroupHeading } from '@/components/GroupHeading';
import { MeasurementField } from '@/components/MeasurementField';
import { SegmentedPicker, type SegmentOption } from '@/components/SegmentedPicker';
import { ToggleChip } from '@/components/ToggleChip';
import type { Orientation, Paper } from '@/domain/layout';
import { spacing } from '@/theme/metrics';

import type { LayoutForm } from './useLayoutForm';

const PAPERS: readonly Paper[] = ['A4', 'A3', 'A5', 'Letter', 'Legal', 'custom'];

const SIZE_FIELDS = [
  { name: 'widthMm', label: 'Width' },
  { name: 'heightMm', label: 'Height' },
] as const;

const ORIENTATION_OPTIONS: readonly SegmentOption<Orientation>[] = [
  { value: 'portrait', label: 'Portrait', icon: RectangleVertical },
  { value: 'landscape', label: 'Landscape', icon: RectangleHorizontal },
];

const MIN_SINGLE_ROW_WINDOW_WIDTH = 360;

export function PaperSection({ values, errors, changeValues }: LayoutForm): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoChipRows = width / fontScale < MIN_SINGLE_ROW_WINDOW_WIDTH;
  const sizeErrors = errors.filter(({ field }) => field === 'widthMm' || field === 'heightMm');

  return (
    <View>
      <GroupHeading title="Paper size" />
      <View style={styles.blocks}>
        <View role="radiogroup" aria-label="Paper size" style={styles.chips}>
          {PAPERS.map((paper) => (
            <ToggleChip
              key={paper}
              role="radio"
              shape="block"
              label={paper === 'custom' ? 'Custom' : paper}
              isSelected={paper === values.paper}
              onPress={() => changeValues({ paper })}
              style={[styles.chip, hasTwoChipRows && styles.wideChip]}
            />
          ))}
        </View>
        {values.paper === 'custom' && (
          <View>
            <View style={styles.fields}>
              {SIZE_FIELDS.map(({ name, label }) => (
                <MeasurementField
                  key={name}
                  label={label}
                  unit="mm"
                  value={values[name]}
                  isInvalid={sizeErrors.some(({ field }) => field === name)}
                  onChangeText={(text) => changeValues({ [name]: text })}
                />
              ))}
            </View>
            {sizeErrors.map(({ field, message }) => (
              <FieldError key={field} message={message} />
            ))}
          </View>
        )}
        <SegmentedPicker
          label="Orientation"
          options={ORIENTATION_OPTIONS}
          value={values.orientation}
          onChange={(orientation) => changeValues({ orientation })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { flexGrow: 1, paddingHorizontal: 6 },
  wideChip: { flexBasis: '30%' },
  fields: { flexDirection: 'row', gap: spacing.sm },
});
