import {
  Canvas,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  Picture,
  Skia,
} from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import type { PageImage } from '@/bridge/engine/pdfOperations';
import type { Annotation } from '@/domain/annotation';
import { getDataUriPayload } from '@/domain/dataUri';
import { formatCount } from '@/domain/formatCount';
import type { Size } from '@/domain/geometry';
import { radii } from '@/theme/metrics';

import { ActiveStroke } from './ActiveStroke';
import { NoteBubble, type NoteBubbleProps } from './NoteBubble';
import { NoteMarker } from './NoteMarker';
import { recordAnnotations } from './recordAnnotations';
import { useToolStore } from './toolStore';
import { useCanvasGesture, type StrokeHandlers } from './useCanvasGesture';

// The image has enough pixels for zooming, so at rest it is reduced several times.
const IMAGE_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

interface PageCanvasProps extends StrokeHandlers {
  canvasSize: Size;
  pageImage: PageImage;
  annotations: Annotation[];
  noteBubble: NoteBubbleProps | null;
}

/** Draws one page and its annotations in PDF points, in one group that pans and zooms. */
export function PageCanvas({
  canvasSize,
  pageImage: { dataUri, widthPt, heightPt },
  annotations,
  noteBubble,
  ...strokeHandlers
}: PageCanvasProps): ReactNode {
  const settings = useToolStore();
  const pageSize = useMemo(() => ({ width: widthPt, height: heightPt }), [widthPt, heightPt]);
  const picture = useMemo(() => recordAnnotations(annotations, pageSize), [annotations, pageSize]);
  const image = useMemo(
    () => Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(getDataUriPayload(dataUri))),
    [dataUri],
  );

  const bounds = { canvasSize, pageSize };
  const { gesture, viewport, activePoints } = useCanvasGesture(bounds, strokeHandlers);
  const transform = useDerivedValue(() => {
    const { x, y, scale } = viewport.get();
    return [{ translateX: x }, { translateY: y }, { scale }];
  });
  const pageRectangle = { x: 0, y: 0, ...pageSize };
  const clip = { rect: pageRectangle, rx: radii.page, ry: radii.page };
  const geometry = { pageSize, viewport };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={`Page with ${formatCount(annotations.length, 'annotation')}`}
          style={StyleSheet.absoluteFill}
        >
          <Canvas style={canvasSize}>
            <Group transform={transform} clip={clip}>
              <Image image={image} rect={pageRectangle} fit="fill" sampling={IMAGE_SAMPLING} />
              <Picture picture={picture} />
              {annotations
                .filter(({ kind }) => kind === 'note')
                .map((note) => (
                  <NoteMarker key={note.id} note={note} {...geometry} />
                ))}
            </Group>
          </Canvas>
          {/* Skia redraws a whole canvas on any change, so the moving stroke has its own. */}
          <Canvas style={{ ...canvasSize, position: 'absolute' }}>
            <Group transform={transform} clip={clip}>
              <ActiveStroke points={activePoints} settings={settings} {...geometry} />
            </Group>
          </Canvas>
        </View>
      </GestureDetector>
      {noteBubble && (
        <NoteBubble key={noteBubble.note.id} {...noteBubble} viewport={viewport} bounds={bounds} />
      )}
    </>
  );
}
