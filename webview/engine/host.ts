import type {
  EngineApi,
  EngineHandlers,
  EngineHostApi,
  ProgressReporter,
} from '@/bridge/engine/engineApi';
import type { RpcChannel } from '@/bridge/rpcChannel';
import { connectToApp } from '@/bridge/webViewTransport';

/** Smaller advances are not reported, so that a loop can report on every iteration. */
const MIN_PROGRESS_STEP = 0.02;

let hostChannel: RpcChannel<EngineHostApi> | undefined;

export function getHostChannel(): RpcChannel<EngineHostApi> {
  if (!hostChannel) throw new Error('getHostChannel was called before serveOperations');
  return hostChannel;
}

function createProgressReporter(operationId: number): ProgressReporter {
  let reportedFraction = 0;
  return (fraction) => {
    if (fraction - reportedFraction < MIN_PROGRESS_STEP) return;
    reportedFraction = fraction;
    void getHostChannel().notifyRemote('reportProgress', operationId, fraction);
  };
}

export function serveOperations(handlers: EngineHandlers): void {
  const engineApi: EngineApi = {
    runOperation: (name, request, operationId) =>
      handlers[name](request, createProgressReporter(operationId)),
  };
  hostChannel = connectToApp<EngineHostApi>(engineApi);
}
