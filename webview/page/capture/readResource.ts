import { encode, fromUint8Array } from 'js-base64';

import type { PageResults } from '@/bridge/page/pageApi';
import { MAX_RESOURCE_BYTES, RESOURCE_TIMEOUT_MS, type ResourceReference } from '@/domain/capture';
import { getDataUriPayload } from '@/domain/dataUri';

import { listElements } from './listElements';
import { readPixels } from './readPixels';
import { readRules } from './readStylesheet';
import { startTransfer } from './transfers';
import { hasTagName } from '../../dom/elements';

type ResourceResult = PageResults['fetchResource'];

// Taken before the monitors or the page's own scripts replace it.
const fetchNatively = window.fetch.bind(window);

function createResult(base64: string, contentType: string, responseUrl: string): ResourceResult {
  return { status: 'loaded', contentType, responseUrl, base64: startTransfer(base64) };
}

export async function fetchResource({ url }: ResourceReference): Promise<ResourceResult> {
  const signal = AbortSignal.timeout(RESOURCE_TIMEOUT_MS);
  try {
    const response = await fetchNatively(url, { cache: 'force-cache', signal });
    if (!response.ok || Number(response.headers.get('Content-Length')) > MAX_RESOURCE_BYTES) {
      await response.body?.cancel();
      return { status: 'failed' };
    }
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (bytes.length > MAX_RESOURCE_BYTES) return { status: 'failed' };
    const contentType = response.headers.get('Content-Type') ?? '';
    return createResult(fromUint8Array(bytes), contentType, response.url || url);
  } catch {
    // CORS, the page's content security policy and a network error all throw the same TypeError.
    return { status: signal.aborted ? 'failed' : 'blocked' };
  }
}

export function readLoadedResource({ url }: ResourceReference): ResourceResult {
  for (const element of listElements()) {
    if (hasTagName(element, 'img') && element.currentSrc === url) {
      const dataUrl = readPixels(element, element.naturalWidth, element.naturalHeight);
      if (dataUrl) return createResult(getDataUriPayload(dataUrl), 'image/png', url);
    } else if (hasTagName(element, 'link') && element.href === url && element.sheet) {
      const css = readRules(element.sheet);
      if (css) return createResult(encode(css), 'text/css; charset=utf-8', url);
    }
  }
  return { status: 'failed' };
}
