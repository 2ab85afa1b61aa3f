import sniffHtmlEncoding from 'html-encoding-sniffer';
import isUtf8 from 'isutf8';

import { AppError } from '@/domain/errors';

/** Decodes by the HTML standard's rules: a byte order mark, then a `meta` element, then the default. */
export function decodeText(bytes: Uint8Array): string {
  const defaultEncoding = isUtf8(bytes) ? 'utf-8' : 'windows-1252';
  const encoding = sniffHtmlEncoding(bytes, { defaultEncoding });
  if (encoding === 'replacement') {
    throw new AppError('unsupportedEncoding', 'the declared charset has no decoder');
  }
  return new TextDecoder(encoding).decode(bytes);
}
