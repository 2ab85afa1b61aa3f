import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { PageImage as RenderedPage } from '@/bridge/engine/pdfOperations';
import { FadeInView } from '@/components/FadeInView';
import { PageImage } from '@/components/PageImage';
import { fitSize, rotateSize, type Size } from '@/domain/geometry';
import { POINTS_PER_MM } from '@/domain/pageGeometry';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

import { CropFrame } from './CropFrame';
import type { CropRect } from './cropGeometry';
import { CROP_HANDLES, CropHandle } from './CropHandle';
import { CropSizeLabel } from './CropSizeLabel';
import type { PageTransform } from './pageTransform';

/** The handles' targets extend this far beyond the page, and stay inside their parent. */
const HANDLE_OVERHANG = MIN_TARGET_SIZE / 2;

/** Keeps the left handles clear of the system's back gesture at the edge of the screen. */
const SIDE_MARGIN = 48;
const SIZE_LABEL_HEIGHT = 36;

interface CropEditorProps {
  image: RenderedPage;
  transform: PageTransform;
  canvasSize: Size;
  onCropChange: (rect: CropRect) => void;
}

export function CropEditor({
  image,
  transform,
  canvasSize,
  onCropChange,
}: CropEditorProps): ReactNode {
  const { rotation, cropRect } = transform;
  const sizePt = rotateSize({ width: image.widthPt, height: image.heightPt }, rotation);
  const aspectRatio = sizePt.width / sizePt.height;
  const pageSize = useMemo(
    () =>
      fitSize(aspectRatio, {
        width: canvasSize.width - 2 * SIDE_MARGIN,
        height: Math.max(
          MIN_TARGET_SIZE,
          canvasSize.height - 2 * HANDLE_OVERHANG - SIZE_LABEL_HEIGHT,
        ),
      }),
    [aspectRatio, canvasSize],
  );

  const liveRect = useSharedValue(cropRect);
  useLayoutEffect(() => liveRect.set(cropRect), [cropRect, liveRect]);
  const control = { liveRect, pageSize, onCropChange };

  return (
    <FadeInView style={styles.centered}>
      <View style={styles.handleArea}>
        <View style={[styles.centered, pageSize]}>
          <View style={{ transform: [{ rotate: `${rotation}deg` }] }}>
            <PageImage uri={image.dataUri} {...rotateSize(pageSize, rotation)} />
          </View>
          <CropFrame control={control} />
        </View>
        {CROP_HANDLES.map((handle) => (
          <CropHandle key={handle.edges.join()} {...handle} cropRect={cropRect} control={control} />
        ))}
      </View>
      <View style={styles.sizeLabel}>
        <CropSizeLabel
          cropRect={cropRect}
          liveRect={liveRect}
          widthMm={sizePt.width / POINTS_PER_MM}
          heightMm={sizePt.height / POINTS_PER_MM}
        />
      </View>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  handleArea: { padding: HANDLE_OVERHANG },
  sizeLabel: { height: SIZE_LABEL_HEIGHT, top: -6, pointerEvents: 'none' },
});
