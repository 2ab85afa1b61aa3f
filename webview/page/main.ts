import type { PageApi, PageEventEmitter, PageHandlers, PageHostApi } from '@/bridge/page/pageApi';
import { connectToApp } from '@/bridge/webViewTransport';

import { captureHandlers } from './capture/handlers';
import { installMonitors } from './capture/monitor/installMonitors';
import { selectionHandlers } from './selection/handlers';

declare global {
  interface Window {
    announcePagefoldDocument?: () => void;
  }
}

const handlers: PageHandlers = { ...captureHandlers, ...selectionHandlers };

function hasContent(): boolean {
  // body is null in an SVG document, and when parsing was stopped inside the head.
  return document.body?.offsetHeight > 0 && document.body.hasChildNodes();
}

/** Connects this document to the app, and returns a function that reports it as ready. */
function installPageScript(): () => void {
  installMonitors();
  const documentId = Math.random().toString(36).slice(2);
  const pageApi: PageApi = { runOperation: (name, request) => handlers[name](request, emitEvent) };
  const channel = connectToApp<PageHostApi>(pageApi);
  const emitEvent: PageEventEmitter = (name, payload) => {
    void channel.notifyRemote('emitEvent', name, payload);
  };
  return () =>
    emitEvent('documentReady', { documentId, url: location.href, hasContent: hasContent() });
}

// The app injects this script at document start and again later, because the first can be lost.
const announceDocument = (window.announcePagefoldDocument ??= installPageScript());
if (document.readyState === 'loading') {
  document.addEventListener('readystatechange', announceDocument, { once: true });
} else {
  announceDocument();
}
