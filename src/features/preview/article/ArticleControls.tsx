import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { SegmentedPicker, type SegmentOption } from '@/components/SegmentedPicker';
import { Stepper } from '@/components/Stepper';
import { Switch } from '@/components/Switch';
import { showErrorToast } from '@/components/toasts';
import type { ArticleOptions } from '@/domain/settings';
import { useServices } from '@/runtime/RuntimeProvider';
import { useSettings } from '@/runtime/useSettings';
import { COMPACT_MAX_FONT_SCALE, spacing } from '@/theme/metrics';

const MIN_TEXT_SIZE_PT = 9;
const MAX_TEXT_SIZE_PT = 20;

const TYPEFACE_OPTIONS: SegmentOption<ArticleOptions['typeface']>[] = [
  {
    value: 'serif',
    label: 'Serif',
    labelStyle: {
      fontFamily: Platform.select({ ios: 'Georgia', default: 'serif' }),
      fontSize: 15,
      fontWeight: '600',
    },
  },
  { value: 'sans', label: 'Sans' },
];

interface LabelledControlProps {
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function LabelledControl({ label, style, children }: LabelledControlProps): ReactNode {
  return (
    <View style={style}>
      <AppText
        aria-hidden
        variant="small"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      {children}
    </View>
  );
}

export function ArticleControls(): ReactNode {
  const { settings } = useServices();
  const options = useSettings().articleOptions;

  function updateOptions(changes: Partial<ArticleOptions>): void {
    settings.updateSettings({ articleOptions: { ...options, ...changes } }).catch(showErrorToast);
  }

  return (
    <View style={styles.row}>
      <LabelledControl label="Text size" style={styles.textSize}>
        <Stepper
          label="Text size"
          value={options.textSizePt}
          minimum={MIN_TEXT_SIZE_PT}
          maximum={MAX_TEXT_SIZE_PT}
          formatValue={(textSizePt) => `${textSizePt} pt`}
          onChange={(textSizePt) => updateOptions({ textSizePt })}
        />
      </LabelledControl>
      <LabelledControl label="Typeface" style={styles.typeface}>
        <SegmentedPicker
          label="Typeface"
          options={TYPEFACE_OPTIONS}
          value={options.typeface}
          onChange={(typeface) => updateOptions({ typeface })}
        />
      </LabelledControl>
      <LabelledControl label="Images">
        <Switch
          label="Images"
          value={options.includesImages}
          onChange={(includesImages) => updateOptions({ includesImages })}
        />
      </LabelledControl>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  textSize: { flex: 1, minWidth: 126 },
  typeface: { flex: 1 },
  label: { marginBottom: 6, paddingHorizontal: 2 },
});
