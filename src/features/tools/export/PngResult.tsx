import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Image from 'lucide-react-native/icons/image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { InlineNotice } from '@/components/InlineNotice';
import { PageImage } from '@/components/PageImage';
import { formatCount } from '@/domain/formatCount';
import { fitSize } from '@/domain/geometry';
import type { ExportedImage, PngExport } from '@/services/tools/exportPng';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme/metrics';

import { ExportResultScreen } from './ExportResultScreen';

interface PngResultProps {
  output: PngExport;
  requestedDpi: number;
  onBack: () => void;
}

export function PngResult({ output, requestedDpi, onBack }: PngResultProps): ReactNode {
  const { images } = output;
  const columnCount = Math.min(images.length, 2);
  const listWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const imageWidth = (listWidth - spacing.gutter) / columnCount - spacing.gutter;
  const reducedImageCount = images.filter(({ dpi }) => dpi < requestedDpi).length;

  function renderImage({
    item: { uri, pageNumber, widthPx, heightPx },
  }: ListRenderItemInfo<ExportedImage>): ReactElement {
    return (
      <View
        accessible
        role="img"
        aria-label={`Page ${pageNumber}, ${widthPx} by ${heightPx} pixels`}
        style={styles.cell}
      >
        <PageImage
          uri={uri}
          {...fitSize(widthPx / heightPx, { width: imageWidth, height: 2 * imageWidth })}
        />
        <AppText variant="label" style={styles.pageNumber}>{`Page ${pageNumber}`}</AppText>
        <AppText variant="small" color="textSecondary">{`${widthPx} × ${heightPx} px`}</AppText>
      </View>
    );
  }

  const reductionNotice = (
    <InlineNotice
      tone="warning"
      message={`${formatCount(reducedImageCount, 'page was', 'pages were')} too large for ${requestedDpi} dpi, and exported at a lower resolution.`}
      style={styles.notice}
    />
  );

  return (
    <ExportResultScreen
      output={output}
      icon={images.length === 1 ? Image : FileArchive}
      summary={formatCount(images.length, 'image')}
      onBack={onBack}
    >
      <FlashList
        data={images}
        numColumns={columnCount}
        renderItem={renderImage}
        ListHeaderComponent={reducedImageCount > 0 ? reductionNotice : null}
        contentContainerStyle={styles.listContent}
      />
    </ExportResultScreen>
  );
}

const styles = StyleSheet.create({
  listContent: { padding: spacing.gutter / 2 },
  notice: { margin: spacing.gutter / 2 },
  cell: { alignItems: 'center', paddingVertical: spacing.gutter / 2 },
  pageNumber: { marginTop: spacing.sm },
});
