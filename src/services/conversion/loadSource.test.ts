import type { DownloadRequest, Network, ResponseMetadata } from '@/adapters/deviceApis';
import { openTestServices } from '@test/support/nodeServices';

import { createJob } from './createJob';
import { loadSource } from './loadSource';

const PAGE_URL = 'https://files.example/report';
const PDF_RESPONSE = { contentType: 'application/pdf' };

async function loadUrl(
  url: string,
  response: Partial<ResponseMetadata>,
  overrides: Partial<Network> = {},
) {
  const services = await openTestServices();
  const metadata = {
    url,
    statusCode: 200,
    contentType: 'text/html',
    contentDisposition: null,
    ...response,
  };
  services.network = {
    isOnline: () => Promise.resolve(true),
    fetchMetadata: () => Promise.resolve(metadata),
    async downloadFile({ destinationUri }: DownloadRequest) {
      await services.fileSystem.writeText(destinationUri, '%PDF-1.7');
      return metadata;
    },
    ...overrides,
  };
  jest
    .spyOn(services.engine, 'runOperation')
    .mockResolvedValue({ pageCount: 2, isEncrypted: false });
  return loadSource(services, await createJob(services, { sourceType: 'url', source: url }));
}

it('fails without a connection', async () => {
  const result = loadUrl(PAGE_URL, {}, { isOnline: () => Promise.resolve(false) });
  await expect(result).rejects.toMatchObject({ code: 'offline' });
});

it('sends no GET request for a web page', async () => {
  const downloadFile = jest.fn();
  await loadUrl(PAGE_URL, {}, { downloadFile });
  expect(downloadFile).not.toHaveBeenCalled();
});

it('opens the page when the HEAD request fails', async () => {
  const overrides = { fetchMetadata: () => Promise.reject(new TypeError('fetch failed')) };
  expect(await loadUrl(PAGE_URL, {}, overrides)).toMatchObject({ type: 'page', uri: PAGE_URL });
});

it.each([
  PDF_RESPONSE,
  { contentType: 'application/octet-stream', contentDisposition: 'attachment; filename="a.PDF"' },
])('imports a PDF that is served with %j', async (response) => {
  expect(await loadUrl(PAGE_URL, response)).toMatchObject({
    type: 'pdf',
    document: { title: 'report' },
  });
});

it('imports a PDF from a server that refuses HEAD', async () => {
  const url = `${PAGE_URL}.pdf?signature=1`;
  const refusal = { url, statusCode: 403, contentType: null, contentDisposition: null };
  const overrides = { fetchMetadata: () => Promise.resolve(refusal) };
  expect(await loadUrl(url, PDF_RESPONSE, overrides)).toMatchObject({ type: 'pdf' });
});

it('refuses a PDF behind a redirect to HTTP', async () => {
  const result = loadUrl(PAGE_URL, { ...PDF_RESPONSE, url: 'http://files.example/report' });
  await expect(result).rejects.toMatchObject({ code: 'insecureUrl' });
});
