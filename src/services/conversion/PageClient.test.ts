import type { PageHostApi } from '@/bridge/page/pageApi';
import { createFakeWebView } from '@test/support/fakeWebView';

import { PageClient } from './PageClient';

const READY_EVENT = { documentId: 'first', url: 'https://example.com/', hasContent: true };

function connectPage(runOperation: () => unknown) {
  const { channel, injectJavaScript } = createFakeWebView<PageHostApi>({ runOperation }, (data) =>
    client.receiveMessage(data),
  );
  const client: PageClient = new PageClient(injectJavaScript);
  return {
    client,
    announceDocument: (payload: object) =>
      channel.callRemote('emitEvent', 'documentReady', payload),
  };
}

it('rejects a result of the wrong shape', async () => {
  const { client } = connectPage(() => [{ selector: 1 }]);
  await expect(
    client.runOperation('createSelectionRule', { action: 'hide' }),
  ).rejects.toMatchObject({ code: 'captureFailed' });
});

it('delivers only events with a valid payload', async () => {
  const { client, announceDocument } = connectPage(jest.fn());
  const listener = jest.fn();
  client.subscribeToEvent('documentReady', listener);
  await announceDocument({ documentId: 1 });
  await announceDocument(READY_EVENT);
  expect(listener.mock.calls).toEqual([[READY_EVENT]]);
});

it('fails a pending call when the page navigates', async () => {
  const { client, announceDocument } = connectPage(() => new Promise(() => undefined));
  await announceDocument(READY_EVENT);
  const result = client.runOperation('selectParent', null);
  void announceDocument({ ...READY_EVENT, documentId: 'second' });
  await expect(result).rejects.toMatchObject({ code: 'captureFailed' });
});
