import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/**
 * What a web view shows, which determines what it may do:
 * - `engine`: the bundled engine; scripts, no network.
 * - `remotePage`: an HTTPS page in a private session.
 * - `localPage`: one prepared file; scripts, no access to other files.
 * - `article`: one generated file; no scripts.
 */
export type WebViewContentType = 'engine' | 'remotePage' | 'localPage' | 'article';

/** A failure of the top frame. Android reports a device that is offline as `unknownHost`. */
export type WebViewLoadError =
  | { code: 'offline' | 'unknownHost' | 'connectionFailed' | 'invalidCertificate' }
  | { code: 'loadTimeout' | 'insecureUrl' }
  | { code: 'httpError'; statusCode: number };

export interface WebViewNavigationState {
  url: string;
  title: string;
  canGoBack: boolean;
}

export interface WebViewHandle {
  injectJavaScript: (script: string) => void;
  reload: () => void;
  goBack: () => void;
  stopLoading: () => void;
}

export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  contentType: WebViewContentType;
  uri: string;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  /** Runs before the page's scripts on iOS; on Android it races with them, or does not run. */
  documentStartScript?: string;
  /** Receives the argument of `window.ReactNativeWebView.postMessage`, from any frame. */
  onMessage?: (data: string) => void;
  /** Called for links and redirects; on iOS also for `uri` itself, a reload and going back. */
  onShouldStartLoad?: (request: { url: string; isTopFrame: boolean }) => boolean;
  onLoadProgress?: (fraction: number) => void;
  /** Does not mean success: Android calls it before `onLoadError` for a failed load. */
  onLoadEnd?: (url: string) => void;
  onLoadError?: (error: WebViewLoadError) => void;
  onNavigationStateChange?: (state: WebViewNavigationState) => void;
  /** The content process died; the view must be remounted. */
  onProcessTerminated?: () => void;
}

export interface PdfViewHandle {
  goToPage: (pageNumber: number) => void;
}

/** A vertically scrolling, zoomable view of a local PDF file. */
export interface PdfViewProps {
  ref?: Ref<PdfViewHandle>;
  uri: string;
  /** A verified password; remount the view to change it. */
  password?: string;
  backgroundColor: string;
  onLoad: (pageCount: number) => void;
  onPageChange: (pageNumber: number) => void;
  onLinkPress: (url: string) => void;
  onError: (error: unknown) => void;
}
