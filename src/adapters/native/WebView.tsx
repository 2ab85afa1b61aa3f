import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { Platform } from 'react-native';
import {
  WebView as NativeWebView,
  type WebViewProps as NativeWebViewProps,
} from 'react-native-webview';

import type { WebViewContentType, WebViewProps } from '../views';
import { toLoadError } from './webViewErrors';

/** The value of `'normal'`. Android's view manager casts this prop to a number, so a string crashes. */
const NORMAL_DECELERATION_RATE = 0.998;

/** Android passes no isTopFrame, and asks about a subframe only if its scheme is not HTTP(S). */
const SUBFRAME_URL_PATTERN = /^(data|blob):/i;

const COMMON_PROPS = {
  // The library passes a URL outside this list to the system browser without asking the app.
  originWhitelist: ['*'],
  // Android would load a pop-up in an invisible web view whose navigation is not filtered.
  setSupportMultipleWindows: false,
  // Android would apply the system font scale, which the printed page does not have.
  textZoom: 100,
  // An iPad's desktop mode ignores the viewport that the capture sets.
  contentMode: 'mobile',
  // iOS would rewrite telephone numbers in the page as links.
  dataDetectorTypes: ['none'],
  // Both contact servers that the user has not chosen to open.
  fraudulentWebsiteWarningEnabled: false,
  allowsLinkPreview: false,
  mediaCapturePermissionGrantType: 'deny',
  allowsInlineMediaPlayback: true,
  // iOS would restore the status bar style of the view's creation whenever a window shows or hides.
  autoManageStatusBarEnabled: false,
  // iOS would apply a rate of 0 at the start of each drag.
  decelerationRate: NORMAL_DECELERATION_RATE,
} satisfies NativeWebViewProps;

/** No view gets allowFileAccessFromFileURLs, with which its scripts could read the library. */
function getPermissionProps(contentType: WebViewContentType): NativeWebViewProps {
  const isRemote = contentType === 'remotePage';
  return {
    javaScriptEnabled: contentType !== 'article',
    allowFileAccess: !isRemote,
    // On Android, incognito deletes the cookies of every web view, including an open Preview's.
    incognito: isRemote || Platform.OS === 'ios',
  };
}

export function WebView({ ref, ...props }: WebViewProps): ReactNode {
  const nativeRef = useRef<NativeWebView>(null);
  const requestedUrlRef = useRef(props.uri);

  useImperativeHandle(
    ref,
    () => ({
      injectJavaScript: (script) => nativeRef.current?.injectJavaScript(script),
      reload: () => nativeRef.current?.reload(),
      goBack: () => nativeRef.current?.goBack(),
      stopLoading: () => nativeRef.current?.stopLoading(),
    }),
    [],
  );

  function shouldStartLoad({
    url,
    isTopFrame = !SUBFRAME_URL_PATTERN.test(url),
  }: {
    url: string;
    isTopFrame?: boolean;
  }): boolean {
    const isAllowed = props.onShouldStartLoad?.({ url, isTopFrame }) ?? true;
    if (isAllowed && isTopFrame) requestedUrlRef.current = url;
    return isAllowed;
  }

  return (
    <NativeWebView
      ref={nativeRef}
      {...COMMON_PROPS}
      {...getPermissionProps(props.contentType)}
      source={{ uri: props.uri }}
      accessibilityLabel={props.accessibilityLabel}
      containerStyle={props.style}
      injectedJavaScriptBeforeContentLoaded={props.documentStartScript}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onMessage={({ nativeEvent }) => props.onMessage?.(nativeEvent.data)}
      onLoadProgress={({ nativeEvent }) => props.onLoadProgress?.(nativeEvent.progress)}
      onLoad={({ nativeEvent }) => props.onLoadEnd?.(nativeEvent.url)}
      onError={(event) => {
        // Keeps the library from covering the page with its own error view.
        event.preventDefault();
        props.onLoadError?.(toLoadError(event.nativeEvent));
      }}
      onLoadSubResourceError={({ nativeEvent }) => {
        // Android reports the certificate error of a link or a redirect as that of a subresource.
        if (nativeEvent.url === requestedUrlRef.current)
          props.onLoadError?.(toLoadError(nativeEvent));
      }}
      onHttpError={({ nativeEvent: { statusCode } }) =>
        props.onLoadError?.({ code: 'httpError', statusCode })
      }
      onNavigationStateChange={props.onNavigationStateChange}
      onRenderProcessGone={props.onProcessTerminated}
      onContentProcessDidTerminate={props.onProcessTerminated}
    />
  );
}
