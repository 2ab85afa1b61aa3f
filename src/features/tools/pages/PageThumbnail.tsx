import ImageOff from 'lucide-react-native/icons/image-off';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { PageImage } from '@/components/PageImage';
import { PageNumber } from '@/components/PageNumber';
import { fitSize, rotateSize, type Size } from '@/domain/geometry';
import type { ToolInput } from '@/services/tools/toolInput';

import { usePageImage } from './usePageImage';

interface PageThumbnailProps {
  input: ToolInput;
  pageNumber: number;
  /** The box in which the page is centred. */
  size: Size;
  /** Clockwise degrees; a multiple of 90. */
  rotation?: number;
  isSelected: boolean;
}

export const PageThumbnail = memo(function PageThumbnail({
  input,
  pageNumber,
  size,
  rotation = 0,
  isSelected,
}: PageThumbnailProps): ReactNode {
  const { data: image, isError } = usePageImage(input, pageNumber, size.width);
  const bounds = rotateSize(size, rotation);
  const imageSize = image ? fitSize(image.widthPt / image.heightPt, bounds) : bounds;

  return (
    <View style={styles.thumbnail}>
      <View style={[styles.centered, size]}>
        <View style={{ transform: [{ rotate: `${rotation}deg` }] }}>
          <PageImage uri={image?.dataUri} {...imageSize} isSelected={isSelected} />
        </View>
        {isError && (
          <View style={[StyleSheet.absoluteFill, styles.centered]}>
            <Icon icon={ImageOff} size={16} color="borderStrong" />
          </View>
        )}
      </View>
      <PageNumber pageNumber={pageNumber} isSelected={isSelected} />
    </View>
  );
});

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', gap: 6, pointerEvents: 'none' },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
