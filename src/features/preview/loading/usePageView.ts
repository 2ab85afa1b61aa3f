import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { WebViewLoadError, WebViewNavigationState, WebViewProps } from '@/adapters/views';
import { showErrorToast } from '@/components/toasts';
import { AppError } from '@/domain/errors';
import { useServices } from '@/runtime/RuntimeProvider';

import {
  findNavigationError,
  type NavigationRequest,
  type NavigationSource,
} from './navigationPolicy';
import { PageConnection } from './PageConnection';
import type { PageLoadState } from './PageLoader';

export interface PageView extends PageLoadState, Pick<PageConnection, 'client' | 'loader'> {
  /** Whether `loader.goBack` has a page to return to. */
  hasPreviousPage: boolean;
  webViewProps: WebViewProps;
}

/** Connects the Preview's web view: its load state, its navigation policy and its page script. */
export function usePageView(
  source: NavigationSource,
  onPdfLink: (url: string, openAsPage: () => void) => void,
): PageView {
  const { network } = useServices();
  const navigation = useNavigation();
  const [connection] = useState(() => new PageConnection(source.uri, showErrorToast));
  const { client, loader } = connection;
  const loadState = useStore(loader.store);
  const isRemote = source.contentType === 'remotePage';

  useEffect(() => {
    loader.startNavigation();
    return () => loader.dispose();
  }, [loader]);

  function handleNavigationRequest(request: NavigationRequest): boolean {
    const { url, isTopFrame } = request;
    const error = findNavigationError(source, request);
    if (!isTopFrame) return error === null;
    // A page must not replace itself, or start a download, behind the Layout screen.
    if (!navigation.isFocused()) return false;

    const currentUrl = loader.store.getState().document?.url;
    if (error) {
      // Android reports a subframe with a custom scheme as the top frame.
      const isSourceRedirect = isRemote && currentUrl === undefined && /^http:/i.test(url);
      if (isSourceRedirect) loader.handleLoadError(error);
      else loader.handleRefusedNavigation(error);
      return false;
    }
    if (isRemote && currentUrl !== undefined && connection.isPdfLink(url)) {
      onPdfLink(url, () => connection.openAsPage(url));
      return false;
    }
    return loader.handleNavigationRequest(url);
  }

  function handleNavigationState(state: WebViewNavigationState): void {
    const { url } = state;
    connection.setNavigationState(state);
    // Android proceeds with a navigation if the app does not answer within 250 ms, and its request
    // for a data: or blob: URL does not identify the top frame.
    const error =
      /^(https?|data|blob):/i.test(url) && findNavigationError(source, { url, isTopFrame: true });
    if (error) loader.abortLoad(error);
    else loader.injectPageScript();
  }

  async function handleLoadError({ code, ...parameters }: WebViewLoadError): Promise<void> {
    const message = `load of url ${loader.store.getState().url} failed with code ${code}`;
    loader.handleLoadError(new AppError(code, message, parameters));
    if (code === 'unknownHost' && !(await network.isOnline())) {
      loader.handleLoadError(new AppError('offline', message));
    }
  }

  const webViewProps: WebViewProps = {
    ref: connection.attachWebView,
    contentType: source.contentType,
    uri: source.uri,
    documentStartScript: connection.pageScript,
    onMessage: (data) => client.receiveMessage(data),
    onShouldStartLoad: handleNavigationRequest,
    onLoadProgress: (fraction) => loader.handleProgress(fraction),
    onLoadEnd: () => loader.handleLoadEnd(),
    onLoadError: (error) => void handleLoadError(error).catch(showErrorToast),
    onNavigationStateChange: handleNavigationState,
    onProcessTerminated: () =>
      loader.handleLoadError(new AppError('pageCrashed', 'the content process terminated')),
  };
  const hasLeftDocument = loadState.document !== null && loadState.document.url !== loadState.url;
  const hasPreviousPage = isRemote && (loadState.error ? hasLeftDocument : loadState.canGoBack);
  return { ...loadState, client, loader, hasPreviousPage, webViewProps };
}
