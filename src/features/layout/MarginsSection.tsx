import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { GroupHeading } from '@/components/GroupHeading';
import { MeasurementField } from '@/components/MeasurementField';
import type { LayoutSettings } from '@/domain/layout';
import { MARGIN_SIDES } from '@/domain/layoutValidation';
import { getEffectiveMargins } from '@/domain/pageGeometry';
import { spacing } from '@/theme/metrics';

import { FormNote } from './FormNote';
import type { LayoutForm } from './useLayoutForm';

const MARGIN_FIELDS = [
  { side: 'top', label: 'Top', contentField: 'contentHeight' },
  { side: 'right', label: 'Right', contentField: 'contentWidth' },
  { side: 'bottom', label: 'Bottom', contentField: 'contentHeight' },
  { side: 'left', label: 'Left', contentField: 'contentWidth' },
] as const;

const MIN_SINGLE_ROW_WINDOW_WIDTH = 340;

export function MarginsSection({
  values,
  errors,
  lastValidLayout,
  changeValues,
}: LayoutForm): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoRows = width / fontScale < MIN_SINGLE_ROW_WINDOW_WIDTH;
  const fields = MARGIN_FIELDS.map(({ side, label, contentField }) => ({
    side,
    label,
    error: errors.find(({ field }) => field === side || field === contentField),
  }));
  const firstError = fields.find(({ error }) => error)?.error;
  const enlargementNote = describeEnlargedMargins(lastValidLayout);

  return (
    <View>
      <GroupHeading title="Margins" />
      <View style={styles.fields}>
        {fields.map(({ side, label, error }) => (
          <View key={side} style={[styles.cell, hasTwoRows && styles.wideCell]}>
            <MeasurementField
              label={label}
              aria-label={`${label} margin`}
              unit="mm"
              value={values[side]}
              isInvalid={error !== undefined}
              onChangeText={(text) => changeValues({ [side]: text })}
            />
          </View>
        ))}
      </View>
      {firstError && <FieldError message={firstError.message} />}
      {!firstError && enlargementNote !== null && <FormNote text={enlargementNote} />}
    </View>
  );
}

function describeEnlargedMargins(layout: LayoutSettings): string | null {
  const effectiveMargins = getEffectiveMargins(layout);
  const enlargedSides = MARGIN_SIDES.filter(
    (side) => effectiveMargins[side] > layout.margins[side],
  );
  const [firstSide] = enlargedSides;
  if (!firstSide) return null;
  return `${effectiveMargins[firstSide]} mm is kept at the ${enlargedSides.join(' and ')} for the header, footer or page number.`;
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexDirection: 'row', flexGrow: 1, flexBasis: '20%' },
  wideCell: { flexBasis: '40%' },
});
