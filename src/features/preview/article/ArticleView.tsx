import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/runtime/RuntimeProvider';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { ArticleSkeleton } from './ArticleSkeleton';
import type { ArticlePreview } from './useArticlePreview';
import { findNavigationError } from '../loading/navigationPolicy';
import { ProgressLine } from '../loading/ProgressLine';

/** Rendering reports no progress, so the line advances to this fraction and waits. */
const RENDERING_FRACTION = 0.8;

/** Covers the page, which keeps running underneath. */
export function ArticleView({ uri, isOutdated }: Omit<ArticlePreview, 'error'>): ReactNode {
  const styles = useStyles();
  const { WebView } = useAdapters();
  const [restartCount, setRestartCount] = useState(0);

  return (
    <View style={[StyleSheet.absoluteFill, styles.page]}>
      {uri === undefined ? (
        <ArticleSkeleton />
      ) : (
        // On iOS a web view's read access covers one file, so each file gets its own view.
        <WebView
          key={`${uri} ${restartCount}`}
          contentType="article"
          uri={uri}
          accessibilityLabel="Article"
          onShouldStartLoad={(request) =>
            findNavigationError({ uri, contentType: 'localPage' }, request) === null
          }
          onProcessTerminated={() => setRestartCount((count) => count + 1)}
        />
      )}
      {isOutdated && <ProgressLine fraction={RENDERING_FRACTION} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({ page: { backgroundColor: colors.page } }));
