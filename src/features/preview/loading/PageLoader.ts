import { createStore, type StoreApi } from 'zustand';

import type { WebViewHandle } from '@/adapters/views';
import type { PageEvents } from '@/bridge/page/pageApi';
import { AppError } from '@/domain/errors';
import { isHttpsUrl } from '@/domain/url';
import { LOAD_TIMEOUT_MS } from '@/services/conversion/loadSource';

import { normalizeDocumentUrl } from './navigationPolicy';

/** The document-start injection can be lost, and a hanging request suppresses the load event. */
const INJECTION_INTERVAL_MS = 750;

/** How long a document has to answer the last injection of a load. */
const ANSWER_TIMEOUT_MS = 1_500;

const INITIAL_PROGRESS = 0.1;

type LoadPhase = 'idle' | 'loading' | 'ended' | 'timedOut' | 'failed' | 'returning';

export interface PageLoadState {
  url: string;
  canGoBack: boolean;
  /** From 0 to 1. A page is usable before this reaches 1. */
  progress: number;
  isNavigating: boolean;
  /** The last usable document. Documents of one page, as after a reload, share their `pageKey`. */
  document: { id: string; url: string; pageKey: string } | null;
  error: AppError | null;
}

interface PageLoaderOptions {
  sourceUri: string;
  pageScript: string;
  getWebView: () => WebViewHandle | null;
  /** A navigation was refused or timed out, which leaves the current document in place. */
  onNavigationError: (error: AppError) => void;
}

/**
 * Decides when the Preview's page is usable. Load events differ between Android and iOS and also
 * follow failures and history API calls, so only the page script's `documentReady` counts as success.
 */
export class PageLoader {
  readonly store: StoreApi<PageLoadState>;
  private readonly options: PageLoaderOptions;
  private readonly pageKeysByUrl = new Map<string, string>();
  private phase: LoadPhase = 'idle';
  /** Explains a load that ends without a document because its redirect was refused. */
  private refusalError: AppError | null = null;
  private errorDocumentId?: string;
  private deadlineTimer?: ReturnType<typeof setTimeout>;
  private injectionTimer?: ReturnType<typeof setInterval>;

  constructor(options: PageLoaderOptions) {
    this.options = options;
    this.store = createStore<PageLoadState>(() => ({
      url: options.sourceUri,
      canGoBack: false,
      progress: INITIAL_PROGRESS,
      isNavigating: true,
      document: null,
      error: null,
    }));
  }

  /** Starts the deadline for a new document. A redirect continues the running deadline. */
  startNavigation(url = this.store.getState().url): void {
    this.store.setState({ url });
    if (this.phase === 'loading') return;
    this.enterPhase('loading');
    this.refusalError = null;
    this.store.setState({ isNavigating: true, progress: INITIAL_PROGRESS, error: null });
    this.injectionTimer = setInterval(() => this.injectPageScript(), INJECTION_INTERVAL_MS);
    this.deadlineTimer = setTimeout(() => this.handleTimeout(), LOAD_TIMEOUT_MS);
  }

  /** Takes a top-frame `url` that the navigation policy allows, and returns whether it may load. */
  handleNavigationRequest(url: string): boolean {
    const { document, isNavigating } = this.store.getState();
    const isSameDocument = normalizeDocumentUrl(url) === normalizeDocumentUrl(document?.url ?? '');
    if (isSameDocument && url.includes('#')) return true;
    // A saved page's redirect to its own HTTPS address would reload a local file endlessly.
    if (!isHttpsUrl(url) && !isNavigating) return false;
    this.startNavigation(url);
    return true;
  }

  reload(): void {
    this.enterPhase('idle');
    this.startNavigation();
    this.options.getWebView()?.reload();
  }

  goBack(): void {
    if (this.store.getState().error === null) return this.goBackInHistory();
    // A failed navigation leaves either the previous document or an error page in the web view.
    this.store.setState({ isNavigating: true, progress: INITIAL_PROGRESS, error: null });
    this.awaitAnswer('returning', () => this.goBackInHistory());
  }

  /** Accepts the document of an HTTP error response, which can be a sign-in or a bot check. */
  acceptErrorPage(): void {
    this.enterPhase('ended');
    this.injectPageScript();
  }

  injectPageScript(): void {
    this.options.getWebView()?.injectJavaScript(this.options.pageScript);
  }

  handleProgress(progress: number): void {
    this.store.setState({ progress });
    // iOS reports the end of a navigation that never commits, such as a download, only as progress.
    if (progress === 1 && this.store.getState().document) this.handleLoadEnd();
  }

  handleRefusedNavigation(error: AppError): void {
    this.refusalError = error;
    this.options.onNavigationError(error);
  }

  handleLoadEnd(): void {
    if (this.phase !== 'loading') return this.injectPageScript();
    this.awaitAnswer('ended', () =>
      this.showError(
        this.refusalError ??
          new AppError('unsupportedContent', 'the load ended without a document'),
      ),
    );
  }

  handleDocumentReady({ documentId, url, hasContent }: PageEvents['documentReady']): void {
    const previousDocument = this.store.getState().document;
    const isSameDocument = previousDocument?.id === documentId;
    if (this.phase === 'returning' && !isSameDocument) return this.goBackInHistory(documentId);
    if (this.phase === 'failed' || /^(about|chrome-error):/.test(url)) return;
    // The document that is being left answers injections until the next one commits.
    const isUnchanged = isSameDocument && previousDocument.url === url;
    if (this.phase === 'loading' && (isUnchanged || documentId === this.errorDocumentId)) return;
    if (this.phase === 'timedOut' && !hasContent) return;
    if (this.phase === 'timedOut' && isSameDocument) {
      this.options.onNavigationError(this.createTimeoutError());
    }

    const pageKey = this.resolvePageKey(normalizeDocumentUrl(url), isSameDocument);
    if (this.phase !== 'loading' && this.phase !== 'idle') this.store.setState({ progress: 1 });
    this.enterPhase('idle');
    this.store.setState({
      url,
      document: { id: documentId, url, pageKey },
      isNavigating: false,
      error: null,
    });
  }

  /** Shows `error` until the next navigation, even if the failed response has a document. */
  handleLoadError(error: AppError): void {
    this.enterPhase('failed');
    this.showError(error);
  }

  abortLoad(error: AppError): void {
    this.options.getWebView()?.stopLoading();
    this.handleLoadError(error);
  }

  dispose(): void {
    this.enterPhase('idle');
  }

  private goBackInHistory(errorDocumentId?: string): void {
    this.errorDocumentId = errorDocumentId;
    this.startNavigation();
    this.options.getWebView()?.goBack();
  }

  private handleTimeout(): void {
    // Stopping ends a parser that waits for a script, so what it has parsed becomes usable.
    this.options.getWebView()?.stopLoading();
    this.awaitAnswer('timedOut', () =>
      this.showError(this.refusalError ?? this.createTimeoutError()),
    );
  }

  /** The phase outlasts `onNoAnswer`, so the late answer of a busy page still clears the error. */
  private awaitAnswer(phase: LoadPhase, onNoAnswer: () => void): void {
    this.enterPhase(phase);
    this.deadlineTimer = setTimeout(onNoAnswer, ANSWER_TIMEOUT_MS);
    this.injectPageScript();
  }

  private resolvePageKey(url: string, isSameDocument: boolean): string {
    const previousKey = this.store.getState().document?.pageKey;
    const isOtherPage = previousKey !== undefined && !isSameDocument;
    if (isOtherPage) return this.pageKeysByUrl.get(url) ?? url;
    // A redirect of the source or a history API call gives the same page another URL.
    const pageKey = previousKey ?? this.options.sourceUri;
    this.pageKeysByUrl.set(url, pageKey);
    return pageKey;
  }

  private createTimeoutError(): AppError {
    return new AppError('loadTimeout', `no document within ${LOAD_TIMEOUT_MS} ms`);
  }

  private showError(error: AppError): void {
    this.store.setState({ error, isNavigating: false, progress: 1 });
  }

  private enterPhase(phase: LoadPhase): void {
    clearTimeout(this.deadlineTimer);
    clearInterval(this.injectionTimer);
    this.phase = phase;
  }
}
