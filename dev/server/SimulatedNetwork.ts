import { writeFile } from 'node:fs/promises';

import type { DownloadRequest, Network, ResponseMetadata } from '@/adapters/deviceApis';

import { createNetworkError } from './networkErrors';
import { nodeNetwork } from '../node/nodeNetwork';
import { fetchFixture, isFixtureUrl } from '../sites/fixtureSites';

/** The fixture sites in front of the real network, with an airplane mode. */
export class SimulatedNetwork implements Network {
  private readonly hasInternet: boolean;
  isAirplaneModeOn = false;

  constructor(hasInternet: boolean) {
    this.hasInternet = hasInternet;
  }

  isOnline = (): Promise<boolean> => Promise.resolve(!this.isAirplaneModeOn);

  fetchMetadata = async (url: string, signal: AbortSignal): Promise<ResponseMetadata> => {
    this.assertReachable(url);
    if (!isFixtureUrl(url)) return nodeNetwork.fetchMetadata(url, signal);
    return (await this.followRedirects(url, { method: 'HEAD', signal })).metadata;
  };

  downloadFile = async (request: DownloadRequest): Promise<ResponseMetadata> => {
    const { url, signal, destinationUri, maxSizeBytes } = request;
    this.assertReachable(url);
    if (!isFixtureUrl(url)) return nodeNetwork.downloadFile(request);
    const { response, metadata } = await this.followRedirects(url, { signal });
    const body = Buffer.from(await response.arrayBuffer());
    if (body.length > maxSizeBytes)
      throw new RangeError(`body exceeds maxSizeBytes ${maxSizeBytes}`);
    await writeFile(new URL(destinationUri), body);
    return metadata;
  };

  /** Sends one request of a web view, and does not follow a redirect. */
  async sendRequest(request: Request): Promise<Response> {
    this.assertReachable(request.url);
    return isFixtureUrl(request.url)
      ? fetchFixture(request)
      : fetch(request, { redirect: 'manual' });
  }

  private assertReachable(url: string): void {
    if (this.isAirplaneModeOn) throw createNetworkError('ENETDOWN');
    if (new URL(url).protocol !== 'https:') throw createNetworkError('CLEARTEXT_NOT_PERMITTED');
    if (!this.hasInternet && !isFixtureUrl(url)) throw createNetworkError('ENOTFOUND');
  }

  private async followRedirects(
    url: string,
    options: RequestInit,
  ): Promise<{ response: Response; metadata: ResponseMetadata }> {
    const response = await this.sendRequest(new Request(url, options));
    const location = response.headers.get('location');
    if (location) return this.followRedirects(new URL(location, url).href, options);
    const metadata = {
      url,
      statusCode: response.status,
      contentType: response.headers.get('content-type'),
      contentDisposition: response.headers.get('content-disposition'),
    };
    return { response, metadata };
  }
}
