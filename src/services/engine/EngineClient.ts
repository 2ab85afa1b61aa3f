import type { FileSystem } from '@/adapters/deviceApis';
import type {
  EngineApi,
  EngineOperationName,
  EngineRequest,
  EngineResult,
} from '@/bridge/engine/engineApi';
import type { RpcChannel } from '@/bridge/rpcChannel';
import { connectToWebView } from '@/bridge/webViewTransport';
import { AppError } from '@/domain/errors';
import { awaitWithDeadline, throwIfCancelled, type TaskOptions } from '@/domain/task';

import { createEngineHostApi } from './engineHostApi';

const DEFAULT_TIMEOUT_MS = 5 * 60_000;

interface OperationOptions extends TaskOptions {
  timeoutMs?: number;
}

interface PendingOperation {
  sendRequest: (channel: RpcChannel<EngineApi>) => void;
  reject: (error: AppError) => void;
  onProgress: TaskOptions['onProgress'];
}

/** The app's side of the engine. Whoever hosts the engine's web view forwards its events here. */
export class EngineClient {
  private readonly fileSystem: FileSystem;
  private readonly pendingOperations = new Map<number, PendingOperation>();
  private readonly restartListeners = new Set<() => void>();
  private channel: RpcChannel<EngineApi> | null = null;
  private nextOperationId = 1;

  constructor(fileSystem: FileSystem) {
    this.fileSystem = fileSystem;
  }

  /**
   * Runs an operation as soon as the engine is connected. A busy script cannot be interrupted, so
   * cancellation and timeouts restart the engine; other pending operations are then sent again.
   */
  async runOperation<Name extends EngineOperationName>(
    name: Name,
    request: EngineRequest<Name>,
    { signal, onProgress, timeoutMs = DEFAULT_TIMEOUT_MS }: OperationOptions = {},
  ): Promise<EngineResult<Name>> {
    throwIfCancelled(signal);
    const operationId = this.nextOperationId++;
    const completion = new Promise<unknown>((resolve, reject) => {
      const operation: PendingOperation = {
        sendRequest: (channel) =>
          void channel.callRemote('runOperation', name, request, operationId).then(resolve, reject),
        reject,
        onProgress,
      };
      this.pendingOperations.set(operationId, operation);
      if (this.channel) operation.sendRequest(this.channel);
    }).finally(() => this.pendingOperations.delete(operationId));

    try {
      const deadline = { signal, timeoutMs, timeoutCode: 'operationTimeout' } as const;
      // EngineHandlers ties each result to its name; the RPC types lose that relation.
      return (await awaitWithDeadline(completion, deadline)) as EngineResult<Name>;
    } finally {
      const isStillRunning = this.pendingOperations.delete(operationId);
      if (isStillRunning) this.restartEngine();
    }
  }

  /** Called when the engine's web view has loaded. */
  connectWebView(injectJavaScript: (script: string) => void): void {
    const hostApi = createEngineHostApi(this.fileSystem, (operationId, fraction) =>
      this.pendingOperations.get(operationId)?.onProgress?.(fraction),
    );
    const channel = connectToWebView<EngineApi>(hostApi, (script) => {
      if (this.channel === channel) injectJavaScript(script);
    });
    this.channel = channel;
    this.pendingOperations.forEach((operation) => operation.sendRequest(channel));
  }

  receiveMessage(data: string): void {
    this.channel?.receiveFrame(data);
  }

  /** Called when the engine's process has died, which fails every pending operation. */
  handleProcessTermination(): void {
    const error = new AppError('engineCrashed', 'the engine process terminated');
    this.pendingOperations.forEach((operation) => operation.reject(error));
    this.restartEngine();
  }

  /** `listener` must replace the web view. Returns the unsubscribe function. */
  subscribeToRestarts(listener: () => void): () => void {
    this.restartListeners.add(listener);
    return () => this.restartListeners.delete(listener);
  }

  private restartEngine(): void {
    this.channel = null;
    this.restartListeners.forEach((listener) => listener());
  }
}
