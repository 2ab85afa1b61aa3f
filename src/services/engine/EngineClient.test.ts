import type { EngineHostApi } from '@/bridge/engine/engineApi';
import { createFakeWebView } from '@test/support/fakeWebView';
import { createTestDeviceApis } from '@test/support/nodeServices';

import { EngineClient } from './EngineClient';

const SOURCE = { uri: 'file:///input.pdf' };
const NOTES = [{ pageNumber: 1, text: 'Note' }];

let engine: EngineClient;
let handleRestart: jest.Mock;

beforeEach(async () => {
  engine = new EngineClient((await createTestDeviceApis()).fileSystem);
  handleRestart = jest.fn();
  engine.subscribeToRestarts(handleRestart);
});

function connectEngine(runOperation: (name: string, request: object, id: number) => unknown) {
  const webView = createFakeWebView<EngineHostApi>({ runOperation }, (data) =>
    engine.receiveMessage(data),
  );
  engine.connectWebView(webView.injectJavaScript);
  return webView.channel;
}

function connectBusyEngine() {
  connectEngine(() => new Promise(() => undefined));
}

it('runs an operation that was requested before the engine loaded', async () => {
  const result = engine.runOperation('listNotes', SOURCE);
  connectEngine(() => NOTES);
  expect(await result).toEqual(NOTES);
});

it('passes progress to the operation that reported it', async () => {
  const channel = connectEngine((_name, _request, id): Promise<void> =>
    channel.callRemote('reportProgress', id, 0.5),
  );
  const onProgress = jest.fn();
  await engine.runOperation('listNotes', SOURCE, { onProgress });
  expect(onProgress).toHaveBeenCalledWith(0.5);
});

it('keeps the engine after an operation fails', async () => {
  connectEngine(() => Promise.reject(new Error('invalid xref')));
  await expect(engine.runOperation('listNotes', SOURCE)).rejects.toThrow('invalid xref');
  expect(handleRestart).not.toHaveBeenCalled();
});

it('restarts the engine when an operation times out', async () => {
  connectBusyEngine();
  const result = engine.runOperation('listNotes', SOURCE, { timeoutMs: 1 });
  await expect(result).rejects.toMatchObject({ code: 'operationTimeout' });
  expect(handleRestart).toHaveBeenCalledTimes(1);
});

it('completes other operations on the new engine after a cancellation', async () => {
  connectBusyEngine();
  handleRestart.mockImplementation(() => connectEngine(() => NOTES));
  const controller = new AbortController();
  const cancelledResult = engine.runOperation('listNotes', SOURCE, { signal: controller.signal });
  const otherResult = engine.runOperation('listNotes', SOURCE);
  controller.abort();
  await expect(cancelledResult).rejects.toMatchObject({ code: 'cancelled' });
  expect(await otherResult).toEqual(NOTES);
});

it('fails pending operations and restarts once when the process dies', async () => {
  connectBusyEngine();
  const result = engine.runOperation('listNotes', SOURCE);
  engine.handleProcessTermination();
  await expect(result).rejects.toMatchObject({ code: 'engineCrashed' });
  expect(handleRestart).toHaveBeenCalledTimes(1);
});
