import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FooterBar } from '@/components/FooterBar';
import { formatMargins, formatPaper } from '@/domain/formatLayout';
import type { LayoutSettings } from '@/domain/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/metrics';

interface PreviewFooterProps {
  layout: LayoutSettings;
  disabled: boolean;
  onOpenLayout: () => void;
}

export function PreviewFooter({ layout, disabled, onOpenLayout }: PreviewFooterProps): ReactNode {
  return (
    <FooterBar contentStyle={styles.row}>
      <View accessible style={styles.summary}>
        <AppText variant="strong" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {formatPaper(layout)}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {formatMargins(layout.margins)}
        </AppText>
      </View>
      <Button
        label="Layout"
        trailingIcon={ArrowRight}
        disabled={disabled}
        onPress={onOpenLayout}
        style={styles.button}
      />
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  button: { width: 172, maxWidth: '54%' },
});
