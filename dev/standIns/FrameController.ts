import type { WebViewHandle, WebViewProps } from '@/adapters/views';

import { callServer } from './callServer';
import { FRAME_NAME_PREFIX, type FrameEvent } from '../frames/frameProtocol';

const PROGRESS_FRACTIONS = { start: 0.1, commit: 0.3, interactive: 0.7, load: 1 };

/** The iframe of one document, and the prefix that it sees in place of the real one in every URL. */
interface LoadedFrame {
  element: HTMLIFrameElement;
  realPrefix: string;
  proxyPrefix: string;
}

/** An iframe ignores the viewport element, so it is resized, and scaled to fit its container. */
function applyViewportWidth({ style, parentElement }: HTMLElement, widthPx: number | null): void {
  const scale = widthPx && parentElement?.clientWidth ? parentElement.clientWidth / widthPx : 1;
  style.width = style.height = `${100 / scale}%`;
  style.transform = scale === 1 ? '' : `scale(${scale})`;
}

/** Implements a web view with one iframe per document, so the browser's history stays untouched. */
export class FrameController implements WebViewHandle {
  /** The server gives each session its own hosts, so no cookie or storage outlives the view. */
  private readonly sessionId = crypto.randomUUID();
  private props: WebViewProps;
  private container: HTMLElement | null = null;
  private frame: LoadedFrame | null = null;
  private previousUris: string[] = [];
  private currentUri = '';
  private loadCount = 0;

  constructor(props: WebViewProps) {
    this.props = props;
  }

  setProps(props: WebViewProps): void {
    this.props = props;
  }

  /** Returns the function that detaches the container. */
  attachContainer(container: HTMLElement): () => void {
    const handleMessage = ({ source, data }: MessageEvent<FrameEvent>): void => {
      if (this.frame && source === this.frame.element.contentWindow)
        this.handleEvent(this.frame, data);
    };
    this.container = container;
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }

  openUri(uri: string): void {
    const addsHistoryEntry = this.currentUri !== '' && this.currentUri !== uri;
    void this.loadUri(
      uri,
      addsHistoryEntry ? [...this.previousUris, this.currentUri] : this.previousUris,
    );
  }

  injectJavaScript = (script: string): void => {
    if (!this.frame) return;
    const { element, realPrefix, proxyPrefix } = this.frame;
    const isRemote = this.props.contentType === 'remotePage';
    element.contentWindow?.postMessage(
      isRemote ? script.replaceAll(realPrefix, proxyPrefix) : script,
      '*',
    );
  };

  reload = (): void => void this.loadUri(this.currentUri, this.previousUris);

  goBack = (): void => {
    const uri = this.previousUris.at(-1);
    if (uri) void this.loadUri(uri, this.previousUris.slice(0, -1));
  };

  stopLoading = (): void => this.injectJavaScript('window.stop()');

  private async loadUri(uri: string, previousUris: string[]): Promise<void> {
    if (this.props.onShouldStartLoad?.({ url: uri, isTopFrame: true }) === false) return;
    const loadNumber = ++this.loadCount;
    const { contentType, documentStartScript = '', accessibilityLabel } = this.props;
    this.frame = null;
    this.currentUri = uri;
    this.previousUris = previousUris;
    this.props.onLoadProgress?.(PROGRESS_FRACTIONS.start);

    const realPrefix = contentType === 'remotePage' ? `${new URL(uri).origin}/` : uri;
    const hostname = await callServer('registerFrame', this.sessionId, {
      contentType,
      uri: realPrefix,
    });
    if (loadNumber !== this.loadCount) return;

    const proxyPrefix = `http://${hostname}:${location.port}/`;
    const element = document.createElement('iframe');
    element.name = FRAME_NAME_PREFIX + documentStartScript;
    element.title = accessibilityLabel ?? contentType;
    element.dataset.contentType = contentType;
    element.sandbox.add('allow-scripts', 'allow-same-origin', 'allow-forms');
    element.style.cssText =
      'display: block; width: 100%; height: 100%; border: 0; transform-origin: 0 0';
    element.src = proxyPrefix + uri.slice(realPrefix.length);
    this.frame = { element, realPrefix, proxyPrefix };
    this.container?.replaceChildren(element);
  }

  private handleEvent({ element, realPrefix, proxyPrefix }: LoadedFrame, event: FrameEvent): void {
    const restoreUrls = (text: string): string => text.replaceAll(proxyPrefix, realPrefix);
    switch (event.type) {
      case 'message':
        return this.props.onMessage?.(restoreUrls(event.data));
      case 'navigationRequest':
        return this.openUri(restoreUrls(event.url));
      case 'redirect':
        return void this.loadUri(event.url, this.previousUris);
      case 'viewport':
        return applyViewportWidth(element, event.widthPx);
      case 'unsupportedContent':
        return this.reportDocumentState('load', this.currentUri, '');
      case 'loadError':
        // Android reports the end of a failed load before its error.
        if (event.error.code !== 'httpError') this.props.onLoadEnd?.(this.currentUri);
        return this.props.onLoadError?.(event.error);
      default:
        return this.reportDocumentState(event.type, restoreUrls(event.url), event.title);
    }
  }

  private reportDocumentState(
    stage: keyof typeof PROGRESS_FRACTIONS | 'urlChange',
    url: string,
    title: string,
  ): void {
    this.currentUri = url;
    if (stage !== 'urlChange') this.props.onLoadProgress?.(PROGRESS_FRACTIONS[stage]);
    if (stage === 'load') this.props.onLoadEnd?.(url);
    this.props.onNavigationStateChange?.({ url, title, canGoBack: this.previousUris.length > 0 });
  }
}
