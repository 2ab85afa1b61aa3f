import { insertBridge, serveFrameEvent } from './frameDocuments';
import { toLoadError } from './networkErrors';
import type { SimulatedNetwork } from './SimulatedNetwork';

const FORWARDED_REQUEST_HEADERS = [
  'accept',
  'accept-language',
  'content-type',
  'cookie',
  'user-agent',
];

// A page's policy does not apply to scripts that a phone injects, but it would apply to the bridge.
const POLICY_ELEMENT_PATTERN = /<meta[^>]+http-equiv=["']?content-security-policy[^>]*>/gi;

async function createUpstreamRequest(request: Request, url: string): Promise<Request> {
  const { method, signal } = request;
  const headers = [...request.headers].filter(([name]) => FORWARDED_REQUEST_HEADERS.includes(name));
  const body = ['GET', 'HEAD'].includes(method) ? null : await request.arrayBuffer();
  return new Request(url, { method, headers, body, signal });
}

/** Keeps the content type, and the cookies in the form that a cross-site iframe may store. */
function createResponseHeaders(upstreamHeaders: Headers): Headers {
  const headers = new Headers({
    'content-type': upstreamHeaders.get('content-type') ?? 'text/html',
  });
  for (const cookie of upstreamHeaders.getSetCookie()) {
    const hostCookie = cookie.replace(/;\s*domain=[^;]*/i, '');
    headers.append('set-cookie', `${hostCookie}; SameSite=None; Secure; Partitioned`);
  }
  return headers;
}

async function serveDocument(
  upstream: Response,
  url: string,
  toProxyUrls: (text: string) => string,
): Promise<Response> {
  const headers = createResponseHeaders(upstream.headers);
  const location = upstream.headers.get('location');
  if (location)
    return serveFrameEvent({ type: 'redirect', url: new URL(location, url).href }, headers);
  if (upstream.status >= 400) {
    const error = { code: 'httpError', statusCode: upstream.status } as const;
    const html = Buffer.from(await upstream.arrayBuffer());
    headers.set('content-type', 'text/html');
    return new Response(insertBridge(html, { type: 'loadError', error }), { headers });
  }
  if (!headers.get('content-type')?.includes('html')) {
    await upstream.body?.cancel();
    return serveFrameEvent({ type: 'unsupportedContent' });
  }
  const html = Buffer.from(await upstream.arrayBuffer()).toString('latin1');
  const proxiedHtml = toProxyUrls(html).replace(POLICY_ELEMENT_PATTERN, '');
  return new Response(insertBridge(Buffer.from(proxiedHtml, 'latin1')), { headers });
}

/** Serves the site at `siteUrl` from the host of `request`. Resources of other sites load directly. */
export async function proxyRemotePage(
  network: SimulatedNetwork,
  request: Request,
  siteUrl: string,
): Promise<Response> {
  const proxyUrl = `${new URL(request.url).origin}/`;
  const url = siteUrl + request.url.slice(proxyUrl.length);
  const toProxyUrls = (text: string): string => text.replaceAll(siteUrl, proxyUrl);
  const isDocument = request.headers.get('sec-fetch-dest') === 'iframe';

  try {
    const upstream = await network.sendRequest(await createUpstreamRequest(request, url));
    if (isDocument) return await serveDocument(upstream, url, toProxyUrls);
    const headers = createResponseHeaders(upstream.headers);
    const location = upstream.headers.get('location');
    if (location) headers.set('location', toProxyUrls(location));
    return new Response(upstream.body, { status: upstream.status, headers });
  } catch (error) {
    return isDocument
      ? serveFrameEvent({ type: 'loadError', error: toLoadError(error) })
      : new Response(String(error), { status: 502 });
  }
}
