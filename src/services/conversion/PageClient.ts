import {
  PAGE_EVENT_SCHEMAS,
  PAGE_RESULT_SCHEMAS,
  type PageApi,
  type PageEventName,
  type PageEvents,
  type PageHostApi,
  type PageOperationName,
  type PageRequests,
  type PageResults,
} from '@/bridge/page/pageApi';
import type { RpcChannel } from '@/bridge/rpcChannel';
import { connectToWebView } from '@/bridge/webViewTransport';
import { AppError } from '@/domain/errors';
import { awaitWithDeadline, throwIfCancelled } from '@/domain/task';

const DEFAULT_TIMEOUT_MS = 15_000;

interface OperationOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** The app's side of the page script in one Preview web view. Nothing from the page is trusted. */
export class PageClient {
  private readonly channel: RpcChannel<PageApi>;
  private readonly eventListeners = new Set<PageHostApi['emitEvent']>();
  private documentId: string | null = null;

  constructor(injectJavaScript: (script: string) => void) {
    const hostApi: PageHostApi = {
      emitEvent: (name, payload) =>
        this.eventListeners.forEach((listener) => listener(name, payload)),
    };
    this.channel = connectToWebView<PageApi>(hostApi, injectJavaScript);
    this.subscribeToEvent('documentReady', ({ documentId }) => this.trackDocument(documentId));
  }

  async runOperation<Name extends PageOperationName>(
    name: Name,
    request: PageRequests[Name],
    { signal, timeoutMs = DEFAULT_TIMEOUT_MS }: OperationOptions = {},
  ): Promise<PageResults[Name]> {
    throwIfCancelled(signal);
    const reply = await awaitWithDeadline(this.channel.callRemote('runOperation', name, request), {
      signal,
      timeoutMs,
      timeoutCode: 'captureFailed',
    });
    const result = PAGE_RESULT_SCHEMAS[name].safeParse(reply);
    if (!result.success) {
      throw new AppError('captureFailed', `invalid result of ${name}: ${result.error.message}`);
    }
    return result.data;
  }

  /** Events with an invalid payload are dropped. Returns the unsubscribe function. */
  subscribeToEvent<Name extends PageEventName>(
    name: Name,
    listener: (payload: PageEvents[Name]) => void,
  ): () => void {
    const handleEvent: PageHostApi['emitEvent'] = (eventName, payload) => {
      if (eventName !== name) return;
      const result = PAGE_EVENT_SCHEMAS[name].safeParse(payload);
      if (result.success) listener(result.data);
    };
    this.eventListeners.add(handleEvent);
    return () => this.eventListeners.delete(handleEvent);
  }

  receiveMessage(data: string): void {
    this.channel.receiveFrame(data);
  }

  private trackDocument(documentId: string): void {
    if (this.documentId !== null && this.documentId !== documentId) {
      const message = `document ${this.documentId} was replaced during the call`;
      this.channel.rejectPendingCalls(new AppError('captureFailed', message));
    }
    this.documentId = documentId;
  }
}
