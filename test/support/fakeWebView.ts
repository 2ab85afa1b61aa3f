import { runInNewContext } from 'node:vm';

import { createRpcChannel } from '@/bridge/rpcChannel';

/** A web view without a document: it serves `api`, and runs the scripts that the app injects. */
export function createFakeWebView<HostApi extends object>(
  api: object,
  postMessage: (data: string) => void,
) {
  const channel = createRpcChannel<HostApi>(api, postMessage);
  const window = { receivePagefoldFrame: channel.receiveFrame };
  return {
    channel,
    injectJavaScript: (script: string) => void runInNewContext(script, { window }),
  };
}
