import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/runtime/RuntimeProvider';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { findNavigationError } from '../loading/navigationPolicy';
import { ArticleSkeleton } from './ArticleSkeleton';

/** Covers the page, which keeps running underneath. `uri` is undefined while the article is prepared. */
export function ArticleView({ uri }: { uri: string | undefined }): ReactNode {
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
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({ page: { backgroundColor: colors.page } }));
