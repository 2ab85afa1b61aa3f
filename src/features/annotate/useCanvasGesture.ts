import { useEffect, useState } from 'react';
import { Gesture, type GestureTouchEvent, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type { PagePoint } from '@/domain/annotation';
import type { Point } from '@/domain/geometry';

import {
  applyPinch,
  getFitViewport,
  type TouchPair,
  type Viewport,
  type ViewportBounds,
} from './viewport';

/** In screen points. Closer samples add only the finger's jitter. */
const MIN_SAMPLE_DISTANCE = 2;

export interface Stroke {
  points: PagePoint[];
  /** The width and height of one screen point as fractions of the page, at the stroke's zoom. */
  screenUnit: PagePoint;
}

export interface StrokeHandlers {
  /** Receives each new segment. Without it, nothing leaves the UI thread until the stroke ends. */
  onStrokeSegment?: (segment: Stroke) => void;
  onStrokeEnd: (stroke: Stroke) => void;
}

interface CanvasGesture {
  gesture: PanGesture;
  viewport: SharedValue<Viewport>;
  /** The stroke under the finger; empty between strokes. */
  activePoints: SharedValue<PagePoint[]>;
}

/** One finger draws. A second finger discards the stroke, and the two pan and zoom. */
export function useCanvasGesture(
  bounds: ViewportBounds,
  { onStrokeSegment, onStrokeEnd }: StrokeHandlers,
): CanvasGesture {
  const viewport = useSharedValue(getFitViewport(bounds));
  const activePoints = useSharedValue<PagePoint[]>([]);
  const lastSample = useSharedValue<Point | null>(null);
  const lastTouchPair = useSharedValue<TouchPair | null>(null);

  const [finishedStroke, setFinishedStroke] = useState<Stroke | null>(null);

  // A finished stroke stays drawn until React has rendered its annotation, so it does not flicker.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (!lastSample.get()) activePoints.set([]);
    });
  }, [finishedStroke, activePoints, lastSample]);

  const finishStroke = (stroke: Stroke): void => {
    onStrokeEnd(stroke);
    setFinishedStroke(stroke);
  };

  const getScreenUnit = (): PagePoint => {
    'worklet';
    const { scale } = viewport.get();
    return [1 / (bounds.pageSize.width * scale), 1 / (bounds.pageSize.height * scale)];
  };

  const resetTouches = (): void => {
    'worklet';
    activePoints.set([]);
    lastSample.set(null);
    lastTouchPair.set(null);
  };

  const extendStroke = ({ x, y }: Point): void => {
    'worklet';
    const screenUnit = getScreenUnit();
    const point: PagePoint = [
      clamp((x - viewport.get().x) * screenUnit[0], 0, 1),
      clamp((y - viewport.get().y) * screenUnit[1], 0, 1),
    ];
    const points = [...activePoints.get(), point];
    activePoints.set(points);
    lastSample.set({ x, y });
    if (onStrokeSegment) scheduleOnRN(onStrokeSegment, { points: points.slice(-2), screenUnit });
  };

  const handleTouchesMove = ({ allTouches: [first, second] }: GestureTouchEvent): void => {
    'worklet';
    const [previousSample, previousPair] = [lastSample.get(), lastTouchPair.get()];
    if (first && second) {
      if (previousPair)
        viewport.set(applyPinch(viewport.get(), previousPair, [first, second], bounds));
      lastTouchPair.set([first, second]);
    } else if (first && previousSample) {
      const distance = Math.hypot(first.x - previousSample.x, first.y - previousSample.y);
      if (distance >= MIN_SAMPLE_DISTANCE) extendStroke(first);
    }
  };

  const gesture = Gesture.Pan()
    .minDistance(0)
    .onTouchesDown(({ numberOfTouches, changedTouches: [touch] }) => {
      resetTouches();
      if (numberOfTouches === 1 && touch) extendStroke(touch);
    })
    .onTouchesMove(handleTouchesMove)
    .onTouchesUp(() => {
      if (lastSample.get()) {
        scheduleOnRN(finishStroke, { points: activePoints.get(), screenUnit: getScreenUnit() });
      }
      lastSample.set(null);
      lastTouchPair.set(null);
    })
    .onTouchesCancelled(resetTouches);

  return { gesture, viewport, activePoints };
}
