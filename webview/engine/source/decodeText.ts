import sniffHtmlEncoding from 'html-encoding-sniffer';
import isUtf8 from 'isutf8';

/** Decodes by the HTML standard's rules: a byte order mark, then a `meta` element, then the default. */
export function decodeText(bytes: Uint8Array): string {
  const defaultEncoding = isUtf8(bytes) ? 'utf-8' : 'windows-1252';
  return new TextDecoder(sniffHtmlEncoding(bytes, { defaultEncoding })).decode(bytes);
}
