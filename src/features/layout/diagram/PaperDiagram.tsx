import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { formatMargins, formatPaper } from '@/domain/formatLayout';
import type { LayoutSettings } from '@/domain/layout';
import { getContentSize, getEffectiveMargins, getPaperSize } from '@/domain/pageGeometry';
import type { StampValues } from '@/domain/stamps';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';
import { durationsMs } from '@/theme/motion';

import { DiagramStamps } from './DiagramStamps';
import { DimensionLine } from './DimensionLine';
import { PlaceholderContent } from './PlaceholderContent';

const MAX_PAPER_SIDE = 252;
const MAX_WINDOW_HEIGHT_FRACTION = 0.3;
const HEIGHT_LABEL_WIDTH = 62;

/** PlaceholderContent's drawing unit on paper: one point when A4 is drawn at full size. */
const PLACEHOLDER_UNIT_MM = 297 / MAX_PAPER_SIDE;

/** Limits the number of placeholder lines on large paper. */
const MIN_PLACEHOLDER_SCALE = 0.25;

interface PaperDiagramProps {
  layout: LayoutSettings;
  stampValues: StampValues;
}

export function PaperDiagram({ layout, stampValues }: PaperDiagramProps): ReactNode {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const maxWidth = Math.min(
    MAX_PAPER_SIDE,
    windowSize.width - 2 * (HEIGHT_LABEL_WIDTH + spacing.sm),
  );
  const maxHeight = Math.min(MAX_PAPER_SIDE, windowSize.height * MAX_WINDOW_HEIGHT_FRACTION);
  const { widthMm, heightMm } = getPaperSize(layout);
  const pointsPerMm = Math.min(maxWidth / widthMm, maxHeight / heightMm);
  const contentSize = getContentSize(layout);
  const { top, right, bottom, left } = getEffectiveMargins(layout);
  const contentInsets = {
    top: top * pointsPerMm,
    right: right * pointsPerMm,
    bottom: bottom * pointsPerMm,
    left: left * pointsPerMm,
  };

  const paperSizeStyle = useAnimatedStyle(() => ({
    width: withTiming(widthMm * pointsPerMm, { duration: durationsMs.resize }),
    height: withTiming(heightMm * pointsPerMm, { duration: durationsMs.resize }),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatPaper(layout)} · ${formatMargins(layout.margins)}`}
      style={styles.band}
    >
      <View style={[styles.drawingArea, { height: maxHeight }]}>
        <Animated.View style={paperSizeStyle}>
          <View style={styles.paper}>
            <View style={[styles.contentBox, contentInsets]}>
              <PlaceholderContent
                width={contentSize.widthMm * pointsPerMm}
                height={contentSize.heightMm * pointsPerMm}
                scale={Math.max(
                  MIN_PLACEHOLDER_SCALE,
                  (PLACEHOLDER_UNIT_MM * pointsPerMm * layout.scale) / 100,
                )}
                hasBackgrounds={layout.backgrounds}
              />
            </View>
            <View style={[styles.marginOutline, contentInsets]} />
            <DiagramStamps layout={layout} stampValues={stampValues} pointsPerMm={pointsPerMm} />
          </View>
          <DimensionLine direction="row" lengthMm={widthMm} style={styles.widthLine} />
          <DimensionLine direction="column" lengthMm={heightMm} style={styles.heightLine} />
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  band: { paddingTop: 40, paddingBottom: 20, backgroundColor: colors.canvas },
  drawingArea: { alignItems: 'center', justifyContent: 'center' },
  paper: {
    flex: 1,
    borderRadius: radii.page,
    backgroundColor: colors.page,
    boxShadow: shadows.control,
    overflow: 'hidden',
  },
  contentBox: { position: 'absolute', overflow: 'hidden' },
  marginOutline: {
    position: 'absolute',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.pageAccent,
    opacity: 0.7,
  },
  widthLine: { position: 'absolute', top: -26, left: 0, right: 0 },
  heightLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: -HEIGHT_LABEL_WIDTH,
    width: HEIGHT_LABEL_WIDTH,
  },
}));
