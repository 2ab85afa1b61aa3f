import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';

const IMAGE_TOP = 36;
const IMAGE_BOTTOM = 94;
const FIRST_LINE_TOP = 103;
const LINE_PITCH = 8.5;
const PADDING = 6;

/** The relative width of each line of a paragraph; 0 is the gap before the next one. */
const LINE_WIDTH_FRACTIONS = [1, 0.96, 1, 0.64, 0, 1, 0.92, 1, 0.98, 0.5, 0];

interface PlaceholderContentProps {
  width: number;
  height: number;
  /** The size of one drawing unit, in points. */
  scale: number;
  hasBackgrounds: boolean;
}

/** Shapes that stand for a heading, a picture and paragraphs. */
export function PlaceholderContent({
  width,
  height,
  scale,
  hasBackgrounds,
}: PlaceholderContentProps): ReactNode {
  const { colors } = useTheme();
  const columnWidth = Math.max(0, width / scale - 2 * PADDING);
  const lineCount = Math.max(0, Math.floor((height / scale - FIRST_LINE_TOP) / LINE_PITCH));
  const hillsPath = `M0 ${IMAGE_BOTTOM}l${columnWidth * 0.3} -34 ${columnWidth * 0.22} 22 ${columnWidth * 0.16} -14L${columnWidth} ${IMAGE_BOTTOM}z`;

  return (
    <Svg width={width} height={height} viewBox={`${-PADDING} 0 ${width / scale} ${height / scale}`}>
      {hasBackgrounds && (
        <Rect
          x={-PADDING}
          width={width / scale}
          height={height / scale}
          fill={colors.pageAccentTint}
          opacity={0.25}
        />
      )}
      <Rect
        y={9}
        width={columnWidth * 0.82}
        height={7}
        rx={2}
        fill={colors.pageHeadingPlaceholder}
      />
      <Rect
        y={21}
        width={columnWidth * 0.5}
        height={7}
        rx={2}
        fill={colors.pageHeadingPlaceholder}
      />
      <Rect
        y={IMAGE_TOP}
        width={columnWidth}
        height={IMAGE_BOTTOM - IMAGE_TOP}
        rx={2}
        fill={colors.pageAccentTint}
      />
      <Path d={hillsPath} fill={colors.pageAccentMuted} />
      <Circle cx={columnWidth * 0.82} cy={IMAGE_TOP + 15} r={6} fill={colors.pageAccentMuted} />
      {Array.from({ length: lineCount }, (_, lineIndex) => (
        <Rect
          key={lineIndex}
          y={FIRST_LINE_TOP + lineIndex * LINE_PITCH}
          width={columnWidth * (LINE_WIDTH_FRACTIONS[lineIndex % LINE_WIDTH_FRACTIONS.length] ?? 0)}
          height={3}
          rx={1.5}
          fill={colors.pageTextPlaceholder}
        />
      ))}
    </Svg>
  );
}
