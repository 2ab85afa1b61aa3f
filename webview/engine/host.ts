import type {
  EngineApi,
  EngineHandlers,
  EngineHostApi,
  ProgressReporter,
} from '@/bridge/engine/engineApi';
import type { RpcChannel } from '@/bridge/rpcChannel';
import { throttleProgress } from '@/bridge/throttleProgress';
import { connectToApp } from '@/bridge/webViewTransport';

let hostChannel: RpcChannel<EngineHostApi> | undefined;

export function getHostChannel(): RpcChannel<EngineHostApi> {
  if (!hostChannel) throw new Error('getHostChannel was called before serveOperations');
  return hostChannel;
}

function createProgressReporter(operationId: number): ProgressReporter {
  return throttleProgress((fraction) => {
    void getHostChannel().notifyRemote('reportProgress', operationId, fraction);
  });
}

export function serveOperations(handlers: EngineHandlers): void {
  const engineApi: EngineApi = {
    runOperation: (name, request, operationId) =>
      handlers[name](request, createProgressReporter(operationId)),
  };
  hostChannel = connectToApp<EngineHostApi>(engineApi);
}
