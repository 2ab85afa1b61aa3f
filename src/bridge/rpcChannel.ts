import { createBirpc, type BirpcReturn } from 'birpc';

import { AppError, isErrorCode, toAppError, type ErrorParameters } from '@/domain/errors';

import { createFrameDecoder, encodeFrames } from './frames';

/** One end of a typed RPC connection over a transport that carries only strings. */
export interface RpcChannel<RemoteApi extends object> {
  callRemote: BirpcReturn<RemoteApi, object, false>['$call'];
  /** Calls a remote function without waiting for a reply. */
  notifyRemote: BirpcReturn<RemoteApi, object, false>['$callEvent'];
  receiveFrame: (frame: string) => void;
  rejectPendingCalls: (error: AppError) => void;
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

// birpc puts a thrown value in the `e` field, and JSON would turn an Error into `{}`.
function serializeMessage(message: { e?: unknown }): string {
  if (message.e === undefined) return JSON.stringify(message);
  const error = toAppError(message.e);
  const { code, parameters } = error;
  return JSON.stringify({ ...message, e: { code, parameters, message: error.message } });
}

function deserializeError({ code, message, parameters }: Record<string, unknown>): AppError {
  const errorParameters: ErrorParameters = {};
  for (const [name, value] of Object.entries(isRecord(parameters) ? parameters : {})) {
    if (typeof value === 'string' || typeof value === 'number') errorParameters[name] = value;
  }
  return new AppError(isErrorCode(code) ? code : 'unexpected', String(message), errorParameters);
}

function deserializeMessage(text: string): object {
  const message: unknown = JSON.parse(text);
  if (!isRecord(message)) throw new SyntaxError(`RPC message has type ${typeof message}`);
  return isRecord(message.e) ? { ...message, e: deserializeError(message.e) } : message;
}

export function createRpcChannel<RemoteApi extends object>(
  localApi: object,
  sendFrame: (frame: string) => void,
): RpcChannel<RemoteApi> {
  const decodeFrame = createFrameDecoder();
  let handleMessage: ((message: string) => void) | undefined;

  const rpc = createBirpc<RemoteApi, object, false>(localApi, {
    post: (message: string) => encodeFrames(message).forEach((frame) => sendFrame(frame)),
    on: (listener) => {
      handleMessage = listener;
    },
    serialize: serializeMessage,
    deserialize: deserializeMessage,
    resolver: (name, handler) => (Object.hasOwn(localApi, name) ? handler : undefined),
    // A malformed message comes from a page's own script and is dropped.
    onGeneralError: (error) => error instanceof SyntaxError,
    proxify: false,
    // Each caller sets the deadline of its own operation.
    timeout: -1,
  });

  return {
    callRemote: rpc.$call,
    notifyRemote: rpc.$callEvent,
    receiveFrame(frame) {
      const message = decodeFrame(frame);
      if (message !== null) handleMessage?.(message);
    },
    rejectPendingCalls(error) {
      void rpc.$rejectPendingCalls(({ reject }) => reject(error));
    },
  };
}
