import { fromUint8Array } from 'js-base64';

import type { BinaryResource } from './ResourceStore';

/** `contentType` is a server's text, so only its plain `type/subtype` goes into the URL. */
export function encodeDataUrl({ bytes, contentType }: BinaryResource): string {
  const [mediaType = 'application/octet-stream'] =
    /^(?:image|font)\/[\w.+-]+/.exec(contentType) ?? [];
  return `data:${mediaType};base64,${fromUint8Array(bytes)}`;
}
