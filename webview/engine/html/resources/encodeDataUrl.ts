import { fromUint8Array } from 'js-base64';

/** The media type is a server's text, so only its plain `type/subtype` goes into the URL. */
export async function encodeDataUrl(blob: Blob): Promise<string> {
  const [mediaType = 'application/octet-stream'] =
    /^(?:image|font)\/[\w.+-]+/.exec(blob.type) ?? [];
  return `data:${mediaType};base64,${fromUint8Array(new Uint8Array(await blob.arrayBuffer()))}`;
}
