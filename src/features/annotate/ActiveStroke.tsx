import { Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { HIGHLIGHT_OPACITY, INK_COLORS, type PagePoint } from '@/domain/annotation';
import type { Size } from '@/domain/geometry';

import { ERASER_RADIUS } from './hitTest';
import { formatPageStrokePath } from './recordAnnotations';
import { HIGHLIGHTER_WIDTH } from './snapHighlight';
import type { ToolSettings } from './toolStore';
import type { Viewport } from './viewport';

const ERASER_OPACITY = 0.12;

/** Skia rejects a path string without commands. */
const EMPTY_PATH = 'M0 0';

interface ActiveStrokeProps {
  points: SharedValue<PagePoint[]>;
  settings: ToolSettings;
  pageSize: Size;
  viewport: SharedValue<Viewport>;
}

/** The trace of the finger, updated on the UI thread without a React render. */
export function ActiveStroke({
  points,
  settings,
  pageSize,
  viewport,
}: ActiveStrokeProps): ReactNode {
  const { tool, strokeWidth: penWidth } = settings;
  const { color, opacity } = {
    pen: { color: settings.penColor, opacity: 1 },
    highlighter: { color: settings.highlighterColor, opacity: HIGHLIGHT_OPACITY },
    note: { color: INK_COLORS.Black, opacity: 0 },
    eraser: { color: INK_COLORS.Black, opacity: ERASER_OPACITY },
  }[tool];
  const screenWidth = tool === 'eraser' ? ERASER_RADIUS * 2 : HIGHLIGHTER_WIDTH;

  const path = useDerivedValue(() => formatPageStrokePath(points.get(), pageSize) || EMPTY_PATH);
  const strokeWidth = useDerivedValue(() =>
    tool === 'pen' ? penWidth : screenWidth / viewport.get().scale,
  );

  return (
    <Path
      path={path}
      color={color}
      opacity={opacity}
      style="stroke"
      strokeWidth={strokeWidth}
      strokeCap="round"
      strokeJoin="round"
    />
  );
}
