import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { LayoutSettings } from '@/domain/layout';
import { getEffectiveMargins, getPaperSize } from '@/domain/pageGeometry';
import { expandStampText, formatPageNumber, type StampValues } from '@/domain/stamps';

const AVERAGE_CHARACTER_WIDTH_EM = 0.66;
const WATERMARK_LENGTH_FRACTION = 0.7;
const MAX_WATERMARK_SIZE_FRACTION = 0.2;
const TEXT_PROPS = { color: 'pageText', numberOfLines: 1, allowFontScaling: false } as const;

interface DiagramStampsProps {
  layout: LayoutSettings;
  stampValues: StampValues;
  pointsPerMm: number;
}

export function DiagramStamps({ layout, stampValues, pointsPerMm }: DiagramStampsProps): ReactNode {
  const margins = getEffectiveMargins(layout);
  const horizontalInsets = {
    left: Math.max(margins.left * pointsPerMm, 4),
    right: Math.max(margins.right * pointsPerMm, 4),
  };
  const watermarkText = layout.watermarkText.trim();
  const { widthMm, heightMm } = getPaperSize(layout);
  const watermarkFontSize = estimateWatermarkSizeMm(layout, watermarkText.length) * pointsPerMm;

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <View style={[styles.band, horizontalInsets, { top: 0, height: margins.top * pointsPerMm }]}>
        <AppText variant="small" {...TEXT_PROPS} style={[styles.stamp, styles.fill]}>
          {expandStampText(layout.headerText, stampValues)}
        </AppText>
      </View>
      <View
        style={[styles.band, horizontalInsets, { bottom: 0, height: margins.bottom * pointsPerMm }]}
      >
        <AppText variant="small" {...TEXT_PROPS} style={[styles.stamp, styles.fill]}>
          {expandStampText(layout.footerText, stampValues)}
        </AppText>
        {layout.numbering !== 'none' && (
          <AppText variant="small" {...TEXT_PROPS} style={styles.stamp}>
            {formatPageNumber(layout.numbering, 3, 12)}
          </AppText>
        )}
      </View>
      {watermarkText !== '' && (
        <AppText
          variant="title"
          align="center"
          {...TEXT_PROPS}
          style={{
            width: (widthMm + heightMm) * pointsPerMm,
            fontSize: watermarkFontSize,
            lineHeight: watermarkFontSize * 1.3,
            opacity: layout.watermarkOpacity,
            transform: [{ rotate: `${-layout.watermarkAngle}deg` }],
          }}
        >
          {watermarkText}
        </AppText>
      )}
    </View>
  );
}

function estimateWatermarkSizeMm(layout: LayoutSettings, characterCount: number): number {
  const { widthMm, heightMm } = getPaperSize(layout);
  const angleRadians = (layout.watermarkAngle * Math.PI) / 180;
  const chordLengthMm = Math.min(
    widthMm / Math.abs(Math.cos(angleRadians)),
    heightMm / Math.abs(Math.sin(angleRadians)),
  );
  return Math.min(
    (chordLengthMm * WATERMARK_LENGTH_FRACTION) / (characterCount * AVERAGE_CHARACTER_WIDTH_EM),
    Math.min(widthMm, heightMm) * MAX_WATERMARK_SIZE_FRACTION,
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  band: { position: 'absolute', minHeight: 10, flexDirection: 'row', alignItems: 'center', gap: 6 },
  stamp: { fontSize: 7.5, lineHeight: 10 },
  fill: { flex: 1 },
});
