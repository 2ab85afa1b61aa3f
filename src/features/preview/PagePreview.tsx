import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Screen } from '@/components/Screen';
import { useBackHandler } from '@/components/useBackHandler';
import { formatJobSource } from '@/domain/conversionHistory';
import type { ConversionJob, ConversionMode } from '@/domain/conversionJob';
import { isHttpsUrl } from '@/domain/url';
import { useAdapters } from '@/runtime/RuntimeProvider';
import type { PageSource } from '@/services/conversion/loadSource';

import { ArticleView } from './article/ArticleView';
import { useArticlePreview } from './article/useArticlePreview';
import { LoadFailureView } from './loading/LoadFailureView';
import { ProgressLine } from './loading/ProgressLine';
import { useJobTracking } from './loading/useJobTracking';
import { usePageView } from './loading/usePageView';
import { ModePanel } from './ModePanel';
import { PreviewFooter } from './PreviewFooter';
import { PreviewHeader } from './PreviewHeader';
import { useSelection } from './selection/useSelection';
import { TaskOverlay } from './TaskOverlay';
import { usePreviewActions } from './usePreviewActions';

interface PagePreviewProps {
  job: ConversionJob;
  source: PageSource;
  mode: ConversionMode;
  onModeChange: (mode: ConversionMode) => void;
  onRetry: () => void;
  onClose: () => void;
}

/** The Preview of a loaded source. Every other state covers its web view and never unmounts it. */
export function PagePreview({
  job,
  source,
  mode,
  onModeChange,
  onRetry,
  onClose,
}: PagePreviewProps): ReactNode {
  const { WebView } = useAdapters();
  const isFocused = useIsFocused();
  const { runningTask, openLayout, openLinkedPdf } = usePreviewActions(source);
  const page = usePageView(source, (url, openAsPage) =>
    openLinkedPdf({ ...job, source: url }, openAsPage),
  );
  const { client, loader, url, error, hasPreviousPage } = page;
  const readyDocumentId = page.isNavigating || error ? undefined : page.document?.id;

  const article = useArticlePreview(
    client,
    job.sourceType,
    mode === 'article' ? readyDocumentId : undefined,
  );
  const selection = useSelection(page, {
    isActive: mode === 'select',
    sourceUri: source.uri,
    storedRules: job.selectionRules,
  });
  const currentJob: ConversionJob = {
    ...job,
    source: job.sourceType === 'url' && isHttpsUrl(url) ? url : job.source,
    mode,
    selectionRules: selection.rules,
  };
  useJobTracking(currentJob, error);

  const cancelTask = runningTask?.cancel;
  useEffect(() => {
    if (error) cancelTask?.();
  }, [error, cancelTask]);

  useBackHandler(isFocused && hasPreviousPage && !runningTask, () => loader.goBack());

  // Above the keyboard, the footer would cover a focused field at the bottom of the page.
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const isTyping = isFocused && keyboardHeight > 0;
  // An edge-to-edge Android window does not resize for the keyboard; an iOS web view avoids it itself.
  const paddingBottom = isTyping && Platform.OS === 'android' ? keyboardHeight : 0;
  const showsControls = !error && !isTyping;
  const showsArticle = mode === 'article' && !article.error && !error;
  const isReady = mode === 'article' ? article.uri !== undefined : readyDocumentId !== undefined;

  const header = (
    <PreviewHeader
      sourceName={formatJobSource(currentJob)}
      isSecure={job.sourceType === 'url' && !error}
      modePicker={error ? undefined : { value: mode, onChange: onModeChange }}
      onBack={hasPreviousPage ? () => loader.goBack() : onClose}
      onClose={hasPreviousPage ? onClose : undefined}
      onReload={error ? undefined : () => loader.reload()}
    />
  );
  const footer = showsControls && (
    <PreviewFooter
      layout={job.layout}
      disabled={!isReady}
      onOpenLayout={() => openLayout(currentJob, client)}
    />
  );

  return (
    <>
      <View
        aria-hidden={runningTask !== null}
        collapsable={false}
        style={[styles.fill, { paddingBottom }]}
      >
        <Screen isFullWidth header={header} footer={footer}>
          <View style={styles.fill}>
            {/* Changing a flattened view's accessibility props would detach the web view. */}
            <View
              aria-hidden={showsArticle || error !== null}
              collapsable={false}
              style={styles.fill}
            >
              <WebView {...page.webViewProps} accessibilityLabel="Page" />
            </View>
            {showsArticle && <ArticleView uri={article.uri} isOutdated={article.isOutdated} />}
            {page.progress < 1 && !error && <ProgressLine fraction={page.progress} />}
            {error && (
              <LoadFailureView
                job={currentJob}
                error={error}
                onRetry={onRetry}
                onShowPage={error.code === 'httpError' ? () => loader.acceptErrorPage() : undefined}
              />
            )}
          </View>
          {showsControls && (
            <ModePanel
              mode={mode}
              selection={selection}
              articleError={article.error}
              blockedResourceCount={source.blockedResourceCount}
              onUseOriginal={() => onModeChange('original')}
            />
          )}
        </Screen>
      </View>
      {runningTask && <TaskOverlay task={runningTask} sourceName={formatJobSource(job)} />}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
