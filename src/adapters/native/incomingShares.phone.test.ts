import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from 'expo-sharing';
import { Platform } from 'react-native';

import { nativeFileCalls } from '@test/phone/expoFileSystemMock';

import type { IncomingShare } from '../deviceApis';
import { incomingShares } from './incomingShares';

jest.mock('expo-file-system', () => jest.requireActual<object>('@test/phone/expoFileSystemMock'));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'id' }));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-sharing', () => ({
  clearSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
}));

const COPY_DIRECTORY_URI = 'file:///cache/IncomingShares/id/';
const SHARE_URL = 'pagefold://expo-sharing';
const LINK_PAYLOAD: SharePayload = {
  shareType: 'url',
  value: 'https://a.example/',
  mimeType: 'text/plain',
};

function setPayloads(payloads: SharePayload[]) {
  jest.mocked(getSharedPayloads).mockReturnValue(payloads);
}

function waitForShare(launchUrl: string | null) {
  jest.mocked(getLinkingURL).mockReturnValue(launchUrl);
  return new Promise<IncomingShare>((resolve, reject) => incomingShares.subscribe(resolve, reject));
}

function emitUrl(url: string) {
  jest.mocked(addEventListener).mock.lastCall?.[1]({ url });
}

beforeEach(() => {
  jest.resetAllMocks();
  setPayloads([]);
  jest.mocked(clearSharedPayloads).mockImplementation(() => setPayloads([]));
});

it('delivers the link that launched the app without requesting it', async () => {
  setPayloads([LINK_PAYLOAD]);
  expect(await waitForShare(SHARE_URL)).toEqual({ type: 'text', text: 'https://a.example/' });
  expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

it('delivers a link that is shared while the app runs', async () => {
  const share = waitForShare(null);
  await new Promise(setImmediate);
  setPayloads([LINK_PAYLOAD]);
  emitUrl(SHARE_URL);
  expect(await share).toEqual({ type: 'text', text: 'https://a.example/' });
});

it('prefers the link when its title is a separate payload', async () => {
  setPayloads([{ shareType: 'text', value: 'A title', mimeType: 'text/plain' }, LINK_PAYLOAD]);
  expect(await waitForShare(SHARE_URL)).toEqual({ type: 'text', text: 'https://a.example/' });
});

it('delivers a file once when two events announce it', async () => {
  const listener = jest.fn();
  setPayloads([{ shareType: 'file', value: 'file:///group/a.pdf', mimeType: 'application/pdf' }]);
  incomingShares.subscribe(listener, jest.fn());
  emitUrl(SHARE_URL);
  await new Promise(setImmediate);
  expect(listener.mock.calls).toEqual([[{ type: 'file', uri: `${COPY_DIRECTORY_URI}a.pdf` }]]);
});

it('copies an HTML file that Android types as text, under its display name', async () => {
  setPayloads([{ shareType: 'text', value: 'content://mail/42', mimeType: 'text/html' }]);
  (getResolvedSharedPayloadsAsync as jest.Mock).mockResolvedValue([
    { contentUri: 'file:/cache/shared/My%20page.html' },
  ]);
  expect(await waitForShare(SHARE_URL)).toEqual({
    type: 'file',
    uri: `${COPY_DIRECTORY_URI}My%20page.html`,
  });
});

it('treats shared text that looks like a file URI as text', async () => {
  setPayloads([{ shareType: 'text', value: 'file:///documents/a.pdf', mimeType: 'text/plain' }]);
  expect((await waitForShare(SHARE_URL)).type).toBe('text');
});

it('delivers a link that the HTTPS intent filter opened', async () => {
  expect(await waitForShare('https://a.example/')).toEqual({
    type: 'text',
    text: 'https://a.example/',
  });
});

it('clears the launch URL, so that a second subscription does not repeat it', async () => {
  await waitForShare('https://a.example/');
  expect(clearInitialURL).toHaveBeenCalled();
});

it.each([
  ['content://storage/document/primary%3ADownload%2Fa.zip', 'a.zip'],
  ['content://mail/42?account=a/b', '42'],
  ['content://mail/..%2F..', 'file'],
])('copies the opened file %s as %s', async (uri, expectedName) => {
  await waitForShare(uri);
  expect(nativeFileCalls.copy).toHaveBeenCalledWith(
    uri,
    COPY_DIRECTORY_URI + expectedName,
    expect.anything(),
  );
});

it('moves an opened file out of the Inbox on iOS only', async () => {
  await waitForShare('file:///documents/Inbox/a.pdf');
  expect(nativeFileCalls.move).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

it('reports a file that cannot be copied', async () => {
  nativeFileCalls.copy.mockRejectedValue(new Error('ENOSPC'));
  await expect(waitForShare('content://mail/42')).rejects.toThrow('ENOSPC');
});
