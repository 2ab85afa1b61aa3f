import { Group, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { getNoteCenter, type Annotation } from '@/domain/annotation';
import type { Size } from '@/domain/geometry';
import { NOTE_MARKER } from '@/domain/noteMarker';

import type { Viewport } from './viewport';

interface NoteMarkerProps {
  note: Annotation;
  pageSize: Size;
  viewport: SharedValue<Viewport>;
}

/** A Skia marker that moves with the page and keeps its size on screen. */
export function NoteMarker({ note, pageSize, viewport }: NoteMarkerProps): ReactNode {
  const [x, y] = getNoteCenter(note);
  const transform = useDerivedValue(() => [
    { translateX: x * pageSize.width },
    { translateY: y * pageSize.height },
    { scale: 1 / viewport.get().scale },
  ]);

  return (
    <Group transform={transform}>
      <Path path={NOTE_MARKER.backgroundPath} color={note.color} />
      <Path
        path={NOTE_MARKER.symbolPath}
        color={NOTE_MARKER.symbolColor}
        style="stroke"
        strokeWidth={NOTE_MARKER.symbolStrokeWidth}
        strokeCap="round"
        strokeJoin="round"
      />
    </Group>
  );
}
