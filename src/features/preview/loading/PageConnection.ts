import type { WebViewHandle, WebViewNavigationState } from '@/adapters/views';
import type { AppError } from '@/domain/errors';
import { getSiteName, isHttpsUrl } from '@/domain/url';
import { PageClient } from '@/services/conversion/PageClient';

import { hasPdfExtension } from './navigationPolicy';
import { PageLoader } from './PageLoader';
import pageScript from '../../../../generated/page-script';

/** What the app holds for one Preview web view, across its documents. */
export class PageConnection {
  readonly pageScript = pageScript;
  readonly client = new PageClient((script) => this.webView?.injectJavaScript(script));
  readonly loader: PageLoader;
  /** Addresses that are known to serve a page, whatever their extension. */
  private readonly pageUrls: Set<string>;
  private webView: WebViewHandle | null = null;
  private webViewUrl: string;

  constructor(sourceUri: string, onNavigationError: (error: AppError) => void) {
    this.pageUrls = new Set([sourceUri]);
    this.webViewUrl = sourceUri;
    this.loader = new PageLoader({
      sourceUri,
      pageScript,
      getWebView: () => this.webView,
      onNavigationError,
    });
    this.client.subscribeToEvent('documentReady', (event) => {
      if (this.isVerifiedUrl(event.url)) this.loader.handleDocumentReady(event);
    });
  }

  readonly attachWebView = (webView: WebViewHandle | null): void => {
    this.webView = webView;
  };

  setNavigationState({ url, canGoBack }: WebViewNavigationState): void {
    this.webViewUrl = url;
    this.loader.store.setState({ canGoBack });
  }

  isPdfLink(url: string): boolean {
    return hasPdfExtension(url) && !this.pageUrls.has(url);
  }

  openAsPage(url: string): void {
    this.pageUrls.add(url);
    this.webView?.injectJavaScript(`location.assign(${JSON.stringify(url)});true;`);
  }

  /** Any script can post an event, so a page could otherwise claim the address of another site. */
  private isVerifiedUrl(url: string): boolean {
    const knownUrls = [this.webViewUrl, this.loader.store.getState().document?.url ?? ''];
    return !isHttpsUrl(url) || knownUrls.map(getSiteName).includes(getSiteName(url));
  }
}
