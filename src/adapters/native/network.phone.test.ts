import { fetch } from 'expo/fetch';
import { getNetworkStateAsync, NetworkStateType } from 'expo-network';

import { nativeFileCalls } from '@test/phone/expoFileSystemMock';

import { network } from './network';

jest.mock('expo-file-system', () => jest.requireActual<object>('@test/phone/expoFileSystemMock'));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-network', () => ({
  ...jest.requireActual<object>('expo-network'),
  getNetworkStateAsync: jest.fn(),
}));

const CHUNKS = [Uint8Array.of(1, 2), Uint8Array.of(3)];
const REQUEST = {
  url: 'https://a.example/',
  destinationUri: 'file:///cache/a.pdf',
  maxSizeBytes: 3,
  signal: new AbortController().signal,
};

function createResponse() {
  const chunks = CHUNKS.values();
  return {
    url: 'https://b.example/',
    status: 200,
    headers: new Headers({ 'content-type': 'application/pdf' }),
    body: { getReader: () => ({ read: () => Promise.resolve(chunks.next()) }) },
  };
}

function getFetchOptions() {
  return jest.mocked(fetch).mock.lastCall?.[1];
}

beforeEach(() => {
  jest.clearAllMocks();
  (fetch as jest.Mock).mockResolvedValue(createResponse());
});

it('requests metadata with HEAD and without cookies', async () => {
  await network.fetchMetadata(REQUEST.url, REQUEST.signal);
  expect(getFetchOptions()).toMatchObject({ method: 'HEAD', credentials: 'omit' });
});

it('downloads without cookies', async () => {
  await network.downloadFile(REQUEST);
  expect(getFetchOptions()?.credentials).toBe('omit');
});

it('reports the URL after redirects', async () => {
  expect(await network.downloadFile(REQUEST)).toEqual({
    url: 'https://b.example/',
    statusCode: 200,
    contentType: 'application/pdf',
    contentDisposition: null,
  });
});

it('replaces the destination with the chunks of the body', async () => {
  await network.downloadFile(REQUEST);
  expect(nativeFileCalls.write.mock.calls.map(([, content]) => content)).toEqual(['', ...CHUNKS]);
});

it('aborts the transfer of a body above maxSizeBytes', async () => {
  await expect(network.downloadFile({ ...REQUEST, maxSizeBytes: 2 })).rejects.toThrow(RangeError);
  expect(getFetchOptions()?.signal?.aborted).toBe(true);
});

it('writes nothing when shouldReadBody returns false', async () => {
  await network.downloadFile({ ...REQUEST, shouldReadBody: () => false });
  expect(nativeFileCalls.write).not.toHaveBeenCalled();
});

it('forwards the cancellation of a download', async () => {
  const controller = new AbortController();
  const download = network.downloadFile({ ...REQUEST, signal: controller.signal });
  controller.abort();
  expect(getFetchOptions()?.signal?.aborted).toBe(true);
  await download;
});

it.each([
  [NetworkStateType.NONE, false],
  [NetworkStateType.UNKNOWN, true],
])('maps the network type %s to isOnline %s', async (type, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ type, isConnected: false });
  expect(await network.isOnline()).toBe(expected);
});
