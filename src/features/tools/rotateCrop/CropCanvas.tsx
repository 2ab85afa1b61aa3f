import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { StatusMessage } from '@/components/StatusMessage';
import { getUserMessage } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import type { ToolInput } from '@/services/tools/toolInput';
import { useTheme } from '@/theme/useTheme';

import { CropEditor } from './CropEditor';
import type { CropRect } from './cropGeometry';
import type { PageTransform } from './pageTransform';
import { usePageImage } from '../pages/usePageImage';

interface CropCanvasProps {
  input: ToolInput;
  pageNumber: number;
  transform: PageTransform;
  onCropChange: (rect: CropRect) => void;
}

/** Loads the page, and gives the editor all of the available space. */
export function CropCanvas({
  input,
  pageNumber,
  transform,
  onCropChange,
}: CropCanvasProps): ReactNode {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const [canvasSize, setCanvasSize] = useState<Size | null>(null);
  const query = usePageImage(input, pageNumber, Math.min(width, height));

  function renderContent(): ReactNode {
    if (query.isError) {
      return (
        <StatusMessage
          size="compact"
          title="Couldn’t show this page"
          message={getUserMessage(query.error)}
          action={
            <Button
              label="Retry"
              variant="outlined"
              size="compact"
              onPress={() => void query.refetch()}
            />
          }
        />
      );
    }
    if (!query.data || !canvasSize)
      return <ActivityIndicator aria-label="Loading page" color={colors.primary} />;
    return (
      <CropEditor
        key={`${pageNumber}:${transform.rotation}`}
        image={query.data}
        transform={transform}
        canvasSize={canvasSize}
        onCropChange={onCropChange}
      />
    );
  }

  return (
    <View style={styles.canvas} onLayout={(event) => setCanvasSize(event.nativeEvent.layout)}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
