import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldOutline } from './FieldOutline';

interface MeasurementFieldProps {
  label: string;
  /** Defaults to `label`. */
  'aria-label'?: string;
  unit: string;
  value: string;
  onChangeText: (text: string) => void;
  isInvalid?: boolean;
}

/** Takes an equal share of the row that holds it. The caller shows one FieldError below that row. */
export function MeasurementField({
  label,
  'aria-label': accessibleLabel = label,
  unit,
  value,
  onChangeText,
  isInvalid = false,
}: MeasurementFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [valueOffset, setValueOffset] = useState(26);
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };

  return (
    <View style={styles.field}>
      <AppText
        aria-hidden
        variant="small"
        color={isInvalid ? 'danger' : 'textSecondary'}
        {...textProps}
      >
        {label}
      </AppText>
      {/* The input covers the whole field. An invisible copy of its value positions the unit. */}
      <View
        aria-hidden
        style={styles.valueRow}
        onLayout={(event) => setValueOffset(event.nativeEvent.layout.y)}
      >
        <AppText variant="control" {...textProps} style={styles.invisibleValue}>
          {value || '0'}
        </AppText>
        <AppText variant="caption" color="textSecondary" {...textProps} style={styles.unit}>
          {unit}
        </AppText>
      </View>
      <AppTextInput
        aria-label={accessibleLabel}
        accessibilityHint={unit}
        variant="control"
        inputMode="decimal"
        enterKeyHint="done"
        maxLength={6}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        selectTextOnFocus
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input, { paddingTop: valueOffset }]}
      />
      <FieldOutline borderRadius={radii.control} isFocused={isFocused} isInvalid={isInvalid} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flex: 1,
    minHeight: 56,
    gap: 2,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs, overflow: 'hidden' },
  invisibleValue: { flexShrink: 0, opacity: 0 },
  unit: { flexShrink: 1 },
  input: { paddingLeft: spacing.md, paddingBottom: spacing.sm },
}));
