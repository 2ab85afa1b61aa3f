import type { PageApi, PageEventEmitter, PageHandlers, PageHostApi } from '@/bridge/page/pageApi';
import { connectToApp } from '@/bridge/webViewTransport';

import { captureHandlers } from './capture/handlers';
import { selectionHandlers } from './selection/handlers';

declare global {
  interface Window {
    announcePagefoldDocument?: () => void;
  }
}

const handlers: PageHandlers = { ...captureHandlers, ...selectionHandlers };

/** Connects this document to the app, and returns a function that reports it as ready. */
function installPageScript(): () => void {
  const documentId = Math.random().toString(36).slice(2);
  const pageApi: PageApi = { runOperation: (name, request) => handlers[name](request, emitEvent) };
  const channel = connectToApp<PageHostApi>(pageApi);
  const emitEvent: PageEventEmitter = (name, payload) => {
    void channel.notifyRemote('emitEvent', name, payload);
  };
  return () => emitEvent('documentReady', { documentId });
}

// The app injects this script at document start and again later, because the first can be lost.
const announceDocument = (window.announcePagefoldDocument ??= installPageScript());
if (document.readyState === 'loading') {
  document.addEventListener('readystatechange', announceDocument, { once: true });
} else {
  announceDocument();
}
