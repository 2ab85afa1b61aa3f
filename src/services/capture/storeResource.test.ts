import type { DownloadRequest, ResponseMetadata } from '@/adapters/deviceApis';
import type { ConversionSourceType } from '@/domain/conversionJob';
import { AppError } from '@/domain/errors';
import { openTestServices } from '@test/support/nodeServices';

import { storeResource } from './storeResource';
import { PageClient } from '../conversion/PageClient';

const IMAGE_URL = 'https://cdn.example/photo.png';

const LOADED_RESULT = {
  status: 'loaded',
  contentType: 'image/png',
  responseUrl: IMAGE_URL,
  base64: { transferId: 1, chunkCount: 1, firstChunk: btoa('page') },
} as const;

/** By default the page may not read the resource, and the download succeeds. */
async function createScenario(responseChanges: Partial<ResponseMetadata> = {}) {
  const { fileSystem, network } = await openTestServices();
  const page = new PageClient(() => undefined);
  const runOperation = jest.spyOn(page, 'runOperation').mockResolvedValue({ status: 'blocked' });
  const downloadFile = jest.fn(async ({ url, destinationUri }: DownloadRequest) => {
    await fileSystem.writeText(destinationUri, 'download');
    return {
      url,
      statusCode: 200,
      contentType: null,
      contentDisposition: null,
      ...responseChanges,
    };
  });
  const storeImage = (url = IMAGE_URL, sourceType: ConversionSourceType = 'url') =>
    storeResource(
      { fileSystem, network: { ...network, downloadFile } },
      {
        page,
        sourceType,
        reference: { url, type: 'image' },
        fileUri: `${fileSystem.cacheDirectoryUri}image`,
        signal: undefined,
      },
    );
  return { runOperation, downloadFile, storeImage };
}

it('does not download what the page can fetch', async () => {
  const { runOperation, downloadFile, storeImage } = await createScenario();
  runOperation.mockResolvedValue(LOADED_RESULT);
  expect(await storeImage()).toMatchObject({ sizeBytes: 'page'.length });
  expect(downloadFile).not.toHaveBeenCalled();
});

it('downloads what the page may not fetch', async () => {
  const { storeImage } = await createScenario();
  expect(await storeImage()).toMatchObject({ sizeBytes: 'download'.length });
});

it.each(['file', 'code'] as const)('never downloads for a %s source', async (sourceType) => {
  const { downloadFile, storeImage } = await createScenario();
  await storeImage(IMAGE_URL, sourceType);
  expect(downloadFile).not.toHaveBeenCalled();
});

it('upgrades an http URL', async () => {
  const { downloadFile, storeImage } = await createScenario();
  await storeImage('http://cdn.example/photo.png');
  expect(downloadFile).toHaveBeenCalledWith(expect.objectContaining({ url: IMAGE_URL }));
});

it('never downloads a file URL', async () => {
  const { downloadFile, storeImage } = await createScenario();
  await storeImage('file:///photo.png');
  expect(downloadFile).not.toHaveBeenCalled();
});

it.each([{ url: 'http://cdn.example/photo.png' }, { statusCode: 404 }])(
  'discards a response with %o',
  async (response) => {
    const { storeImage } = await createScenario(response);
    expect(await storeImage()).toBeNull();
  },
);

it('reads the decoded copy from the page when the download fails', async () => {
  const { runOperation, downloadFile, storeImage } = await createScenario();
  runOperation.mockResolvedValueOnce({ status: 'blocked' }).mockResolvedValueOnce(LOADED_RESULT);
  downloadFile.mockRejectedValue(new TypeError('fetch failed'));
  expect(await storeImage()).toMatchObject({ sizeBytes: 'page'.length });
});

it.each(['cancelled', 'storageFull'] as const)('rejects with %s', async (code) => {
  const { runOperation, storeImage } = await createScenario();
  runOperation.mockRejectedValue(new AppError(code, code));
  await expect(storeImage()).rejects.toMatchObject({ code });
});
