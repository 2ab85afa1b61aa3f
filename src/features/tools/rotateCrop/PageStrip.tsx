import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import Crop from 'lucide-react-native/icons/crop';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import type { ToolInput } from '@/services/tools/toolInput';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { contentColumnStyle, radii, spacing } from '@/theme/metrics';

import { isFullPage } from './cropGeometry';
import type { PageTransform } from './pageTransform';
import { PageThumbnail } from '../pages/PageThumbnail';

const THUMBNAIL_SIZE = { width: 36, height: 51 };
const THUMBNAIL_GAP = 14;
const STRIP_HEIGHT = 98;

interface PageStripProps {
  input: ToolInput;
  transforms: PageTransform[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function PageStrip({
  input,
  transforms,
  selectedIndex,
  onSelect,
}: PageStripProps): ReactNode {
  const styles = useStyles();

  function renderPage({
    item: { rotation, cropRect },
    index,
  }: ListRenderItemInfo<PageTransform>): ReactElement {
    const isCropped = !isFullPage(cropRect);
    const descriptions = [
      `Page ${index + 1}`,
      rotation !== 0 && `rotated ${rotation} degrees`,
      isCropped && 'cropped',
    ];
    return (
      <SpringPressable
        role="radio"
        aria-label={descriptions.filter(Boolean).join(', ')}
        aria-checked={index === selectedIndex}
        onPress={() => onSelect(index)}
        style={styles.cell}
      >
        <PageThumbnail
          input={input}
          pageNumber={index + 1}
          size={THUMBNAIL_SIZE}
          rotation={rotation}
          isSelected={index === selectedIndex}
        />
        {isCropped && (
          <View style={styles.cropBadge}>
            <Icon icon={Crop} size={11} color="onPrimary" />
          </View>
        )}
      </SpringPressable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Pages" style={styles.strip}>
      <FlashList
        horizontal
        data={transforms}
        renderItem={renderPage}
        showsHorizontalScrollIndicator={false}
        style={contentColumnStyle}
        contentContainerStyle={styles.listContent}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    height: STRIP_HEIGHT + 1,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  listContent: { paddingHorizontal: spacing.gutter - THUMBNAIL_GAP / 2 },
  cell: { height: STRIP_HEIGHT, paddingTop: 14, paddingHorizontal: THUMBNAIL_GAP / 2 },
  cropBadge: {
    position: 'absolute',
    top: 6,
    right: 0,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
