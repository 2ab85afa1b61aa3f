import { AppError } from '@/domain/errors';
import { isHttpsUrl } from '@/domain/url';
import type { PageSource } from '@/services/conversion/loadSource';

export type NavigationSource = Pick<PageSource, 'uri' | 'contentType'>;

export interface NavigationRequest {
  url: string;
  isTopFrame: boolean;
}

/** iOS reports a file under /var by its real path, /private/var. */
export function normalizeDocumentUrl(url: string): string {
  return url.replace(/#.*/, '').replace(/^file:\/\/\/private\//, 'file:///');
}

/** Returns the reason why the Preview of `source` refuses `request`, or null if it may load. */
export function findNavigationError(
  source: NavigationSource,
  { url, isTopFrame }: NavigationRequest,
): AppError | null {
  if (!isTopFrame && /^(about|data|blob):/i.test(url)) return null;
  if (source.contentType === 'remotePage') {
    return isHttpsUrl(url) ? null : new AppError('insecureUrl', `url ${url} is not HTTPS`);
  }
  if (normalizeDocumentUrl(url) === normalizeDocumentUrl(source.uri)) return null;
  return new AppError('localNavigation', `url ${url} differs from source uri ${source.uri}`);
}

export function hasPdfExtension(url: string): boolean {
  return /^[^?#]*\.pdf(?:[?#]|$)/i.test(url);
}
