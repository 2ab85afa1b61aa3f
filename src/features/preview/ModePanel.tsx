import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { InlineNotice } from '@/components/InlineNotice';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { ConversionMode } from '@/domain/conversionJob';
import { getUserMessage, type AppError } from '@/domain/errors';
import { formatWarning } from '@/domain/warnings';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { contentColumnStyle, spacing } from '@/theme/metrics';

import { ArticleControls } from './article/ArticleControls';
import { SelectionControls } from './selection/SelectionControls';
import type { Selection } from './selection/useSelection';

interface ModePanelProps {
  mode: ConversionMode;
  selection: Selection;
  articleError: AppError | null;
  blockedResourceCount: number;
  onUseOriginal: () => void;
}

/** The controls or the notice of the current mode, between the page and the footer. */
export function ModePanel({
  mode,
  selection,
  articleError,
  blockedResourceCount,
  onUseOriginal,
}: ModePanelProps): ReactNode {
  const styles = useStyles();
  const articleMessage = articleError ? getUserMessage(articleError) : undefined;
  useAnnouncement(articleMessage);
  if (mode === 'original' && blockedResourceCount === 0) return null;

  const blockedMessage = formatWarning({ code: 'blockedResources', value: blockedResourceCount });
  return (
    <View style={styles.panel}>
      <View style={styles.content}>
        {mode === 'original' && (
          <InlineNotice
            icon={CloudOff}
            message={`${blockedMessage} Files and code stay offline.`}
          />
        )}
        {mode === 'article' && !articleMessage && <ArticleControls />}
        {mode === 'article' && articleMessage && (
          <InlineNotice
            tone="warning"
            message={articleMessage}
            action={
              <Button
                label="Use Original"
                size="compact"
                variant="outlined"
                onPress={onUseOriginal}
              />
            }
          />
        )}
        {mode === 'select' && <SelectionControls selection={selection} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  content: {
    ...contentColumnStyle,
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
}));
