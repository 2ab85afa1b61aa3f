import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WebViewHandle } from '@/adapters/views';

import { useAdapters, useServices } from './RuntimeProvider';

/** Mounts the engine's web view. It must stay outside the navigator, which detaches covered views. */
export function EngineHost({ engineUri }: { engineUri: string }): ReactNode {
  const { WebView, resolveEngineUri } = useAdapters();
  const { engine } = useServices();
  const webViewRef = useRef<WebViewHandle>(null);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(
    () =>
      engine.subscribeToRestarts(() => {
        // Android can purge the cache that holds the file at engineUri; resolving copies it again.
        void resolveEngineUri()
          .catch((error: unknown) => console.warn('The engine file could not be restored', error))
          .then(() => setRestartCount((count) => count + 1));
      }),
    [engine, resolveEngineUri],
  );

  return (
    <View style={styles.container} aria-hidden>
      <WebView
        key={restartCount}
        ref={webViewRef}
        contentType="engine"
        uri={engineUri}
        onLoadEnd={() =>
          engine.connectWebView((script) => webViewRef.current?.injectJavaScript(script))
        }
        onMessage={(data) => engine.receiveMessage(data)}
        onProcessTerminated={() => engine.handleProcessTermination()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS throttles or never loads a web view that has no size or lies outside the window.
  container: {
    position: 'absolute',
    width: 2,
    height: 2,
    opacity: 0.01,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
