import { createRpcChannel, type RpcChannel } from './rpcChannel';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage: (data: string) => void };
    /** Defined by a web view bundle once it accepts calls. */
    receivePagefoldFrame?: (frame: string) => void;
  }
}

/** Opens the app's end of the channel to a web view. */
export function connectToWebView<RemoteApi extends object>(
  localApi: object,
  injectJavaScript: (script: string) => void,
): RpcChannel<RemoteApi> {
  // iOS rejects an injected script whose completion value is not serializable, hence `true`.
  return createRpcChannel<RemoteApi>(localApi, (frame) =>
    injectJavaScript(`window.receivePagefoldFrame?.(${JSON.stringify(frame)});true;`),
  );
}

/** Opens a web view's end of the channel to the app. */
export function connectToApp<RemoteApi extends object>(localApi: object): RpcChannel<RemoteApi> {
  const channel = createRpcChannel<RemoteApi>(localApi, (frame) =>
    window.ReactNativeWebView.postMessage(frame),
  );
  window.receivePagefoldFrame = channel.receiveFrame;
  return channel;
}
