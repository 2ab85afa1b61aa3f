/** Local sources get `file:` URLs under a virtual root, above which `..` cannot resolve. */
export function createSourceUrl(path: string): string {
  return new URL(`file:///${path.split('/').map(encodeURIComponent).join('/')}`).href;
}

/** Returns null if `reference` is not a valid URL. */
export function resolveReference(reference: string, baseUrl: string): URL | null {
  try {
    return new URL(reference, baseUrl);
  } catch {
    // URL.parse needs iOS 18.
    return null;
  }
}

/** Includes a protocol-relative reference, which resolves to a `file:` URL with a host. */
export function isRemoteUrl(url: URL): boolean {
  return url.host !== '' && ['http:', 'https:', 'ftp:', 'file:'].includes(url.protocol);
}

/** Whether `reference` needs nothing outside its own document. */
export function isSelfContained(reference: string): boolean {
  return /^\s*(data:|#|$)/i.test(reference);
}
