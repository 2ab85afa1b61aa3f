import { installNetworkGuard } from './networkGuard';

/** A local page runs its own scripts, but reads no file and no network resource. */
const OFFLINE_POLICY = [
  "default-src data: blob: 'unsafe-inline' 'unsafe-eval'",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

export function createMetaElement(
  document: Document,
  attributes: Record<string, string>,
): HTMLMetaElement {
  const meta = document.createElement('meta');
  Object.entries(attributes).forEach(([name, value]) => meta.setAttribute(name, value));
  return meta;
}

/** A policy covers only the elements after it, so it is the first child of `head`. */
export function prependOfflinePolicy(document: Document): void {
  const guardScript = document.createElement('script');
  guardScript.textContent = `(${installNetworkGuard.toString()})();`;
  document.head.prepend(
    createMetaElement(document, {
      'http-equiv': 'Content-Security-Policy',
      content: OFFLINE_POLICY,
    }),
    createMetaElement(document, { charset: 'utf-8' }),
    createMetaElement(document, { 'http-equiv': 'X-DNS-Prefetch-Control', content: 'off' }),
    guardScript,
  );
}
